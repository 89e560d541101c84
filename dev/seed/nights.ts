import { setTimeout } from 'node:timers/promises';
import { getNightInterval, getTwilightTimes, type TimeInterval } from '@nightdome/astronomy';
import { DAY_MS, MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import { and, between, eq, gt } from 'drizzle-orm';
import { images } from '../../services/api/src/modules/images/tables.ts';
import { scheduleBuild } from '../../services/api/src/modules/nights/build-products-job.ts';
import { hasPendingImages } from '../../services/api/src/modules/nights/night-queries.ts';
import { nights } from '../../services/api/src/modules/nights/tables.ts';
import type { DevContext, SeededCamera } from '../dev-context.ts';
import { ingestSceneFrame } from '../scenes/capture-scene.ts';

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

function listFrameTimesMs(
  { server }: DevContext,
  cameraId: string,
  { startMs, endMs }: TimeInterval,
): number[] {
  return server.context.database
    .select({ takenAtMs: images.takenAtMs })
    .from(images)
    .where(and(eq(images.cameraId, cameraId), between(images.takenAtMs, startMs, endMs)))
    .all()
    .map(({ takenAtMs }) => takenAtMs);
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
  const interval = { ...darkness, endMs: Math.min(darkness.endMs, nowMs - LIVE_MARGIN_MS) };
  const existingTimesMs = new Set(listFrameTimesMs(dev, camera.row.id, interval));
  const firstStartMs = Math.ceil(interval.startMs / spacingMs) * spacingMs;
  for (const startMs of range(firstStartMs, interval.endMs, spacingMs)) {
    dev.signal.throwIfAborted();
    if (!existingTimesMs.has(startMs)) await ingestSceneFrame(dev, camera, startMs);
  }
}

/** Renders each camera's recent nights, newest first, and passes them through the real ingest path. */
export async function seedNights(dev: DevContext, cameras: SeededCamera[]): Promise<void> {
  for (const [cameraIndex, camera] of cameras.entries()) {
    for (const [ageNights, minutes] of getSpacingsMinutes(cameraIndex).entries()) {
      await seedNight(dev, camera, ageNights, minutes * MINUTE_MS);
      if (ageNights === 0) await buildCurrentNight(dev, camera.row.id);
    }
  }
}
