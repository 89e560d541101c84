import { getNightInterval, getTwilightTimes, type TimeInterval } from '@nightdome/astronomy';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { StorageContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { definePreparedQuery } from '../../database/prepared-queries.ts';
import { generateId } from '../../security/secrets.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { formatLocalDate } from '../sites/local-time.ts';
import { type NightRow, nights } from './tables.ts';

type NightTimes = Pick<NightRow, 'startMs' | 'endMs' | 'twilightKind' | 'duskMs' | 'dawnMs'>;

const MAX_CACHED_SITE_COUNT = 10_000;
const latestIntervalsBySite = new LRUCache<string, TimeInterval>({ max: MAX_CACHED_SITE_COUNT });

const getNightQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(nights)
    .where(
      and(
        eq(nights.cameraId, sql.placeholder('cameraId')),
        eq(nights.date, sql.placeholder('date')),
      ),
    )
    .prepare(),
);

/** Consecutive frames lie in the same night, so solar noon is searched for once a night. */
function getCachedNightInterval(camera: CameraRow, timeMs: number): TimeInterval {
  const siteKey = `${camera.lat} ${camera.lon} ${camera.elevationM}`;
  const cached = latestIntervalsBySite.get(siteKey);
  if (cached && timeMs >= cached.startMs && timeMs < cached.endMs) return cached;
  const interval = getNightInterval(camera, timeMs);
  latestIntervalsBySite.set(siteKey, interval);
  return interval;
}

export function getNightTimes(camera: CameraRow, interval: TimeInterval): NightTimes {
  const { kind, duskMs, dawnMs } = getTwilightTimes(camera, interval);
  return { ...interval, twilightKind: kind, duskMs, dawnMs };
}

/** The night of `camera` that contains `timeMs`, created on first use. */
export function ensureNight(
  { database }: StorageContext,
  camera: CameraRow,
  timeMs: number,
): NightRow {
  const interval = getCachedNightInterval(camera, timeMs);
  const date = formatLocalDate(interval.startMs, camera.timeZone);
  const findNight = (): NightRow | undefined =>
    getNightQuery(database).get({ cameraId: camera.id, date });
  const insertNight = (): NightRow =>
    database
      .insert(nights)
      .values({ id: generateId(), cameraId: camera.id, date, ...getNightTimes(camera, interval) })
      .returning()
      .get();
  // An import in another process may create the night between the first query and the write lock.
  return findNight() ?? runTransaction(database, () => findNight() ?? insertNight());
}
