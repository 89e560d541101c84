import { hash } from 'node:crypto';
import type { Detection } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { getActiveCamera } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { assertPlausibleTime } from '../images/capture-time.ts';
import { createMediaKey, writeMediaFile } from '../media/media-files.ts';
import { ensureNight } from '../nights/ensure-night.ts';
import { identifyStreak } from '../overflights/identify-streak.ts';
import { events } from './tables.ts';

/** Derived from the detection, so that a repeated upload or job finds the same event. */
function deriveEventId(cameraId: string, { frameTakenAt, type, startPx }: Detection): string {
  const identity = [cameraId, Date.parse(frameTakenAt), type, startPx];
  return hash('sha256', JSON.stringify(identity)).slice(0, 20);
}

/** Stores `detection` as an event, named after the satellite or aircraft that it matches. */
export async function recordEvent(
  context: ServerContext,
  camera: CameraRow,
  detection: Detection,
  cropJpeg: Uint8Array,
): Promise<void> {
  const { frameTakenAt, startAt, endAt, ...values } = detection;
  const [frameTakenAtMs, startAtMs, endAtMs] = [frameTakenAt, startAt, endAt].map(Date.parse);
  for (const timeMs of [frameTakenAtMs, startAtMs, endAtMs]) assertPlausibleTime(context, timeMs);

  const id = deriveEventId(camera.id, detection);
  const identity =
    detection.track.length > 1 ? await identifyStreak(context, camera, detection) : null;
  const night = ensureNight(context, camera, frameTakenAtMs);
  const cropKey = createMediaKey(camera.id, night.date, 'events', `${id}.jpg`);
  await writeMediaFile(context.config.dataDirectory, cropKey, cropJpeg);

  runTransaction(context.database, () => {
    const currentCamera = getActiveCamera(context, camera.id);
    const event = context.database
      .insert(events)
      .values({
        ...values,
        ...identity,
        id,
        cameraId: camera.id,
        nightId: night.id,
        atMs: Math.round((startAtMs + endAtMs) / 2),
        startAtMs,
        endAtMs,
        frameTakenAtMs,
        cropKey,
      })
      .onConflictDoNothing()
      .returning()
      .get();
    if (event) context.events.emit('eventRecorded', { camera: currentCamera, event });
  });
}
