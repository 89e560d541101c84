import { setTimeout } from 'node:timers/promises';
import { getNightInterval, getTwilightTimes } from '@nightdome/astronomy';
import { DAY_MS, MINUTE_MS } from '@nightdome/contracts';
import { difference, range } from 'd3-array';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { images } from '../../services/api/src/modules/images/tables.ts';
import { scheduleBuild } from '../../services/api/src/modules/nights/build-products-job.ts';
import { hasPendingImages } from '../../services/api/src/modules/nights/night-queries.ts';
import { nights } from '../../services/api/src/modules/nights/tables.ts';
import type { DevContext, SeededCamera } from '../dev-context.ts';
import { ingestSceneFrame } from '../scenes/capture-scene.ts';
import { listShowerFrameTimesMs } from '../scenes/meteor-shower.ts';

export const HISTORY_YEAR_COUNT = 3;
/** Minutes between frames for the current night and each earlier one. Rendering is the cost. */
const FIRST_CAMERA_SPACINGS_MINUTES = [3, 2, 4, 4];
const OTHER_CAMERA_SPACINGS_MINUTES = [6, 6];
/** Leaves the most recent frames to the live stand-in. */
const LIVE_MARGIN_MS = 2 * MINUTE_MS;
const PENDING_POLL_INTERVAL_MS = 200;

function getSpacingsMinutes(cameraIndex: number): number[] {
  return cameraIndex === 0 ? FIRST_CAMERA_SPACINGS_MINUTES : OTHER_CAMERA_SPACINGS_MINUTES;
}

/** The start of the oldest night that `seedNights` renders for the camera at `cameraIndex`. */
export function getRenderedHistoryStartMs(
  { row }: SeededCamera,
  cameraIndex: number,
  nowMs: number,
): number {
  const maxAgeNights = getSpacingsMinutes(cameraIndex).length - 1;
  return getNightInterval(row, nowMs - maxAgeNights * DAY_MS).startMs;
}

/** The server limits previews, so one that was built during seeding would stay incomplete. */
async function buildCurrentNight(
  { server: { context }, signal }: DevContext,
  cameraId: string,
): Promise<void> {
  const nowMs = context.clock.getTimeMs();
  const night = context.database
    .select()
    .from(nights)
    .where(and(eq(nights.cameraId, cameraId), gt(nights.endMs, nowMs)))
    .get();
  if (!night?.isOutdated) return;
  while (hasPendingImages(context, night)) {
    await setTimeout(PENDING_POLL_INTERVAL_MS, undefined, { signal });
  }
  scheduleBuild(context, night, nowMs, 'normal');
}

async function ingestMissingFrames(
  dev: DevContext,
  camera: SeededCamera,
  startTimesMs: number[],
): Promise<void> {
  const existingTimesMs = dev.server.context.database
    .select({ takenAtMs: images.takenAtMs })
    .from(images)
    .where(and(eq(images.cameraId, camera.row.id), inArray(images.takenAtMs, startTimesMs)))
    .all()
    .map(({ takenAtMs }) => takenAtMs);
  for (const startMs of difference(startTimesMs, existingTimesMs)) {
    dev.signal.throwIfAborted();
    await ingestSceneFrame(dev, camera, startMs);
  }
}

async function seedNight(
  dev: DevContext,
  camera: SeededCamera,
  ageNights: number,
  spacingMs: number,
): Promise<void> {
  const nowMs = dev.server.context.clock.getTimeMs();
  const night = getNightInterval(camera.row, nowMs - ageNights * DAY_MS);
  const { darkness } = getTwilightTimes(camera.row, night);
  if (!darkness) return;
  const firstStartMs = Math.ceil(darkness.startMs / spacingMs) * spacingMs;
  const endMs = Math.min(darkness.endMs, nowMs - LIVE_MARGIN_MS);
  await ingestMissingFrames(dev, camera, range(firstStartMs, endMs, spacingMs));
}

/** One meteor shower in each past year that has readings, for the yearly statistics. */
async function seedShowers(dev: DevContext, camera: SeededCamera): Promise<void> {
  const currentYear = new Date(dev.server.context.clock.getTimeMs()).getUTCFullYear();
  for (const year of range(currentYear - HISTORY_YEAR_COUNT, currentYear).reverse())
    await ingestMissingFrames(dev, camera, listShowerFrameTimesMs(camera.scene.site, year));
}

/** Renders each camera's past nights, newest first, and passes them through the real ingest path. */
export async function seedNights(dev: DevContext, cameras: SeededCamera[]): Promise<void> {
  for (const [cameraIndex, camera] of cameras.entries()) {
    for (const [ageNights, minutes] of getSpacingsMinutes(cameraIndex).entries()) {
      await seedNight(dev, camera, ageNights, minutes * MINUTE_MS);
      if (ageNights === 0) await buildCurrentNight(dev, camera.row.id);
    }
    await seedShowers(dev, camera);
  }
}
