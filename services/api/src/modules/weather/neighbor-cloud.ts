import { convertSiteToEcef, getVectorLength, subtractVectors } from '@nightdome/astronomy';
import { MINUTE_MS, type Site } from '@nightdome/contracts';
import { median } from 'd3-array';
import { and, between, eq, inArray, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { type CameraRow, cameras } from '../cameras/tables.ts';
import { hourlyRollups } from '../readings/tables.ts';

/** Cloud travels about this far in a few hours. It exceeds the half diagonal of a 1° cell. */
const MAX_DISTANCE_KM = 100;
const MAX_LATITUDE_DIFFERENCE_DEG = 1.5;
/** Admits the hour in progress and, during its first half, the previous one. */
const MAX_HOUR_AGE_MS = 90 * MINUTE_MS;

function getDistanceKm(...sites: Pick<Site, 'lat' | 'lon'>[]): number {
  const [from, to] = sites.map(({ lat, lon }) => convertSiteToEcef({ lat, lon, elevationM: 0 }));
  return getVectorLength(subtractVectors(from, to));
}

/**
 * Median recent cloud cover of the other network cameras in the region; null without any. Their
 * positions are rounded to whole degrees and carry no weight, so an owner who varies the location
 * of `camera` cannot trilaterate them.
 */
export function findNeighborCloudPct(
  { database, clock }: ServerContext,
  camera: CameraRow,
): number | null {
  const neighborIds = database
    .select({
      id: cameras.id,
      lat: sql<number>`round(${cameras.lat})`,
      lon: sql<number>`round(${cameras.lon})`,
    })
    .from(cameras)
    .where(
      and(
        eq(cameras.inNetwork, true),
        ne(cameras.id, camera.id),
        sql`abs(${cameras.lat} - ${camera.lat}) < ${MAX_LATITUDE_DIFFERENCE_DEG}`,
      ),
    )
    .all()
    .filter((neighbor) => getDistanceKm(camera, neighbor) <= MAX_DISTANCE_KM)
    .map(({ id }) => id);
  if (neighborIds.length === 0) return null;

  const nowMs = clock.getTimeMs();
  const neighbors = database
    .select({ cloudPct: sql<number | null>`avg(${hourlyRollups.cloudPct})` })
    .from(hourlyRollups)
    .where(
      and(
        inArray(hourlyRollups.cameraId, neighborIds),
        between(hourlyRollups.startMs, nowMs - MAX_HOUR_AGE_MS, nowMs),
      ),
    )
    .groupBy(hourlyRollups.cameraId)
    .all();
  return median(neighbors, ({ cloudPct }) => cloudPct) ?? null;
}
