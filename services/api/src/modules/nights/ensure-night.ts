import { getNightInterval } from '@nightdome/astronomy';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { generateId } from '../../security/secrets.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { formatLocalDate } from '../sites/local-time.ts';
import { type NightRow, nights } from './tables.ts';

/** The night of `camera` that contains `timeMs`, created on first use. */
export function ensureNight(
  { database }: ServerContext,
  camera: CameraRow,
  timeMs: number,
): NightRow {
  const interval = getNightInterval(camera, timeMs);
  const date = formatLocalDate(interval.startMs, camera.timeZone);
  return (
    database
      .select()
      .from(nights)
      .where(and(eq(nights.cameraId, camera.id), eq(nights.date, date)))
      .get() ??
    database
      .insert(nights)
      .values({ id: generateId(), cameraId: camera.id, date, ...interval })
      .returning()
      .get()
  );
}
