import { DAY_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../../context.ts';
import { runTransaction } from '../../../database/open-database.ts';
import type { CameraRow } from '../../cameras/tables.ts';
import { ensureNight } from '../ensure-night.ts';
import { updateNight } from '../night-queries.ts';

/** Inserts image rows without files for the current and earlier nights, and returns the nights' ids. */
export function insertArchiveRows(
  context: ServerContext,
  camera: CameraRow,
  nightCount: number,
  imageCount: number,
): string[] {
  const insertNight = (ageNights: number): string => {
    const night = ensureNight(context, camera, context.clock.getTimeMs() - ageNights * DAY_MS);
    context.database.run(sql`
      with recursive times(time_ms) as (
        select cast(${night.startMs} as integer)
        union all select time_ms + cast(${DAY_MS / imageCount} as integer) from times limit ${imageCount})
      insert into images (id, camera_id, night_id, night_date, state, content_hash, taken_at_ms,
        time_source, window_start_ms, window_end_ms, is_night, width, height, file_extension,
        is_displayable, received_at_ms)
      select ${camera.id} || time_ms, ${camera.id}, ${night.id}, ${night.date}, 'ready', time_ms,
        time_ms, 'agent', time_ms, time_ms, true, 2028, 1520, 'jpg', true, time_ms from times`);
    return updateNight(context, night.id, { imageCount }).id;
  };
  return runTransaction(context.database, () => range(nightCount).map(insertNight));
}
