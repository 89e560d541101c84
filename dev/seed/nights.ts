import { getNightInterval, getTwilightTimes, type TimeInterval } from '@nightdome/astronomy';
import { DAY_MS, MINUTE_MS } from '@nightdome/contracts';
import { and, between, eq } from 'drizzle-orm';
import { images } from '../../services/api/src/modules/images/tables.ts';
import type { DevContext, SeededCamera } from '../dev-context.ts';
import { ingestSceneFrame } from '../scenes/capture-scene.ts';
import { listFrameStarts } from '../scenes/events.ts';

/** Minutes between frames for the current night and each earlier one. Rendering is the cost. */
const FIRST_CAMERA_SPACINGS_MINUTES = [5, 4, 15, 15];
const OTHER_CAMERA_SPACINGS_MINUTES = [30, 30];
/** Leaves the most recent frames to the live stand-in. */
const LIVE_MARGIN_MS = 2 * MINUTE_MS;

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
  for (const startMs of listFrameStarts(camera.scene, interval, spacingMs)) {
    dev.signal.throwIfAborted();
    if (!existingTimesMs.has(startMs)) await ingestSceneFrame(dev, camera, startMs);
  }
}

/** Renders each camera's recent nights, newest first, and passes them through the real ingest path. */
export async function seedNights(dev: DevContext, cameras: SeededCamera[]): Promise<void> {
  for (const camera of cameras) {
    const spacingsMinutes =
      camera === cameras[0] ? FIRST_CAMERA_SPACINGS_MINUTES : OTHER_CAMERA_SPACINGS_MINUTES;
    for (const [ageNights, minutes] of spacingsMinutes.entries()) {
      await seedNight(dev, camera, ageNights, minutes * MINUTE_MS);
    }
  }
}
