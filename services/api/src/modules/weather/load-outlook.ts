import type { TimeInterval } from '@nightdome/astronomy';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Weather } from '@nightdome/contracts';
import { eq, isNotNull, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { findLatestReading, matchHours, matchReadings } from '../readings/reading-queries.ts';
import { hourlyRollups, type ReadingRow, readings } from '../readings/tables.ts';
import { findNeighborCloudPct } from './neighbor-cloud.ts';
import { createOutlookModel, type OutlookInput, type OutlookModel } from './outlook-model.ts';
import { type NowcastRow, nowcasts } from './tables.ts';

/** A measurement describes the present for this long. */
export const MAX_CURRENT_AGE_MS = 30 * MINUTE_MS;
/** Lets a camera that runs only at night have an outlook in the afternoon. */
const MAX_MEASUREMENT_AGE_MS = DAY_MS;
/** Long enough to average over weather systems, and short enough to follow the season. */
const HISTORY_DAY_COUNT = 21;

export interface Outlook extends OutlookModel, Pick<OutlookInput, 'cloud' | 'temperature'> {
  basis: Weather['basis'];
}

export function getMeasuredMeans(
  { database }: ServerContext,
  cameraId: string,
  interval: TimeInterval,
): Pick<ReadingRow, 'cloudPct' | 'tempC'> {
  const [means] = database
    .select({
      cloudPct: sql<number | null>`avg(${readings.cloudPct})`,
      tempC: sql<number | null>`avg(${readings.tempC})`,
    })
    .from(readings)
    .where(matchReadings(cameraId, interval))
    .all();
  return means;
}

export function findNowcastRow(
  { database }: ServerContext,
  cameraId: string,
): NowcastRow | undefined {
  return database.select().from(nowcasts).where(eq(nowcasts.cameraId, cameraId)).get();
}

/** Null when the camera has measured no cloud cover for `MAX_MEASUREMENT_AGE_MS`. */
export function loadOutlook(context: ServerContext, camera: CameraRow): Outlook | null {
  const nowMs = context.clock.getTimeMs();
  const [cloudRow, temperatureRow] = [readings.cloudPct, readings.tempC].map((column) =>
    findLatestReading(context, camera.id, nowMs - MAX_MEASUREMENT_AGE_MS, isNotNull(column)),
  );
  if (!cloudRow) return null;
  const cloud = { timeMs: cloudRow.atMs, cloudPct: cloudRow.cloudPct! };
  const temperature = temperatureRow
    ? { timeMs: temperatureRow.atMs, tempC: temperatureRow.tempC! }
    : null;

  const recent = { startMs: cloud.timeMs - MAX_CURRENT_AGE_MS, endMs: cloud.timeMs + 1 };
  const recentCloudPct = getMeasuredMeans(context, camera.id, recent).cloudPct ?? cloud.cloudPct;
  const nowcastRow = findNowcastRow(context, camera.id);
  const nowcast = nowcastRow && nowcastRow.issuedAtMs >= recent.startMs ? nowcastRow.nowcast : null;
  const neighborCloudPct = findNeighborCloudPct(context, camera);
  const { startMs, cloudPct, tempC } = hourlyRollups;
  const history = context.database
    .select({ startMs, cloudPct, tempC })
    .from(hourlyRollups)
    .where(
      matchHours(camera.id, {
        startMs: nowMs - HISTORY_DAY_COUNT * DAY_MS - HOUR_MS,
        endMs: nowMs - HOUR_MS,
      }),
    )
    .all();
  const historyAgesDays = new Set(
    history.map((hour) => Math.round((nowMs - hour.startMs) / DAY_MS)),
  );
  historyAgesDays.delete(0);

  return {
    ...createOutlookModel({
      cloud,
      temperature,
      recentCloudPct,
      neighborCloudPct,
      nowcast,
      history,
    }),
    cloud,
    temperature,
    basis: {
      usesMotion: nowcast !== null,
      cloudFromAzimuthDeg:
        nowcast && nowcastRow?.isOriented ? Math.round(nowcast.fromAzimuthDeg) : null,
      historyDayCount: historyAgesDays.size,
      usesNeighbors: neighborCloudPct !== null,
    },
  };
}
