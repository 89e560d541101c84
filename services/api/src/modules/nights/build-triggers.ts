import { DAY_MS, MINUTE_MS, SECOND_MS } from '@nightdome/contracts';
import { and, eq, gt } from 'drizzle-orm';
import type { StorageContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import type { CameraRow } from '../cameras/tables.ts';
import type { ImageRow } from '../images/tables.ts';
import { ignoreFullDisk } from '../media/disk-space.ts';
import { getNightIntervalOfDate } from '../sites/local-time.ts';
import { BUILD_DEBOUNCE_MS, scheduleBuild } from './build-products-job.ts';
import { getNightTimes } from './ensure-night.ts';
import { findNight, getProductInterval, isNightInProgress, updateNight } from './night-queries.ts';
import { type NightRow, nights } from './tables.ts';

/** Bounds the cost of a backlog that arrives slowly after dawn. */
const MIN_REBUILD_INTERVAL_MS = 15 * SECOND_MS;
const MIN_PREVIEW_INTERVAL_MS = 2 * MINUTE_MS;

/** Counts a processed or skipped `image` and schedules the build that will include it. */
export function recordNightImage(context: StorageContext, image: ImageRow): void {
  const night = findNight(context, image.nightId);
  if (!night) return;
  const changesProducts = image.isNight && !night.isPurged;
  updateNight(context, night.id, {
    imageCount: night.imageCount + Number(image.state === 'ready'),
    hasPurgeableFiles: true,
    isOutdated: night.isOutdated || changesProducts,
  });
  if (!changesProducts) return;

  if (!isNightInProgress(context, night)) {
    const earliestMs = (night.builtAtMs ?? 0) + MIN_REBUILD_INTERVAL_MS;
    scheduleBuild(
      context,
      night,
      Math.max(earliestMs, context.clock.getTimeMs() + BUILD_DEBOUNCE_MS),
    );
  } else if (night.buildDueAtMs === null) {
    scheduleBuild(context, night, getProductInterval(night).endMs);
  }
}

/** A night in progress is built only when someone reads it, so unwatched cameras cost nothing. */
export function requestPreview(context: StorageContext, night: NightRow): NightRow {
  const nowMs = context.clock.getTimeMs();
  const isDue =
    night.isOutdated &&
    isNightInProgress(context, night) &&
    night.buildDueAtMs === getProductInterval(night).endMs &&
    nowMs - (night.builtAtMs ?? 0) >= MIN_PREVIEW_INTERVAL_MS;
  if (!isDue) return night;
  const schedulePreview = (): NightRow => scheduleBuild(context, night, nowMs, 'normal');
  return ignoreFullDisk(() => runTransaction(context.database, schedulePreview)) ?? night;
}

/** Gives the nights that are current at the old or the new location of `camera` the new times. */
export function relocateCurrentNights(context: StorageContext, camera: CameraRow): void {
  const nowMs = context.clock.getTimeMs();
  const recentNights = context.database
    .select()
    .from(nights)
    .where(and(eq(nights.cameraId, camera.id), gt(nights.endMs, nowMs - DAY_MS)))
    .all();
  for (const { id, date, endMs } of recentNights) {
    const interval = getNightIntervalOfDate(camera, camera.timeZone, date);
    if (Math.max(endMs, interval.endMs) <= nowMs) continue;
    const night = updateNight(context, id, getNightTimes(camera, interval));
    if (night.buildDueAtMs !== null) scheduleBuild(context, night, getProductInterval(night).endMs);
  }
}
