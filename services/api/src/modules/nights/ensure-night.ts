import { getNightInterval, getTwilightTimes, type TimeInterval } from '@nightdome/astronomy';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { generateId } from '../../security/secrets.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { formatLocalDate } from '../sites/local-time.ts';
import { type NightRow, nights } from './tables.ts';

type NightTimes = Pick<NightRow, 'startMs' | 'endMs' | 'twilightKind' | 'duskMs' | 'dawnMs'>;

export function getNightTimes(camera: CameraRow, interval: TimeInterval): NightTimes {
  const { kind, duskMs, dawnMs } = getTwilightTimes(camera, interval);
  return { ...interval, twilightKind: kind, duskMs, dawnMs };
}

/** The night of `camera` that contains `timeMs`, created on first use. */
export function ensureNight(
  { database }: ServerContext,
  camera: CameraRow,
  timeMs: number,
): NightRow {
  const interval = getNightInterval(camera, timeMs);
  const date = formatLocalDate(interval.startMs, camera.timeZone);
  const query = database
    .select()
    .from(nights)
    .where(and(eq(nights.cameraId, camera.id), eq(nights.date, date)));
  const insertNight = (): NightRow =>
    database
      .insert(nights)
      .values({ id: generateId(), cameraId: camera.id, date, ...getNightTimes(camera, interval) })
      .returning()
      .get();
  // An import in another process may create the night between the first query and the write lock.
  return query.get() ?? runTransaction(database, () => query.get() ?? insertNight());
}
