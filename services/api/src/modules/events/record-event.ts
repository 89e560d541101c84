import { hash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { findMeteorShower } from '@nightdome/astronomy';
import type { Detection } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { getActiveCamera } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { assertPlausibleTime } from '../images/capture-time.ts';
import { createMediaKey, getMediaPath, writeMediaFile } from '../media/media-files.ts';
import { ensureNight } from '../nights/ensure-night.ts';
import { identifyStreak } from '../overflights/identify-streak.ts';
import { listAdjacentDisplays, mergeDisplays } from './aurora-displays.ts';
import { events, type NewEventRow } from './tables.ts';

/** Derived from the detection, so that a repeated upload or job finds the same event. */
function deriveEventId(cameraId: string, { frameTakenAt, type, startPx }: Detection): string {
  const identity = [cameraId, Date.parse(frameTakenAt), type, startPx];
  return hash('sha256', JSON.stringify(identity)).slice(0, 20);
}

async function createEventRow(
  context: ServerContext,
  camera: CameraRow,
  detection: Detection,
): Promise<NewEventRow> {
  const { frameTakenAt, startAt, endAt, ...values } = detection;
  const [frameTakenAtMs, startAtMs, endAtMs] = [frameTakenAt, startAt, endAt].map(Date.parse);
  for (const timeMs of [frameTakenAtMs, startAtMs, endAtMs]) assertPlausibleTime(context, timeMs);

  const id = deriveEventId(camera.id, detection);
  const atMs = Math.round((startAtMs + endAtMs) / 2);
  const identity =
    values.track.length > 1 ? await identifyStreak(context, camera, detection) : null;
  const night = ensureNight(context, getActiveCamera(context, camera.id), frameTakenAtMs);
  return {
    ...values,
    ...identity,
    id,
    cameraId: camera.id,
    nightId: night.id,
    atMs,
    startAtMs,
    endAtMs,
    frameTakenAtMs,
    cropKey: createMediaKey(camera.id, night.date, 'events', `${id}.jpg`),
    // Found for every streak, since the owner may correct its type to meteor.
    showerName: findMeteorShower(camera, atMs, values.track)?.name,
  };
}

/**
 * Stores `detection` as an event: named after the satellite or aircraft that it matches, or merged
 * into its aurora display. Listeners then correlate fireballs and queue notifications.
 */
export async function recordEvent(
  context: ServerContext,
  camera: CameraRow,
  detection: Detection,
  cropJpeg: Uint8Array,
): Promise<void> {
  const { database, config } = context;
  const row = await createEventRow(context, camera, detection);
  await writeMediaFile(config.dataDirectory, row.cropKey, cropJpeg);

  const unusedCropKeys = runTransaction(database, () => {
    const displays = listAdjacentDisplays(context, row);
    if (displays.length > 0) return mergeDisplays(context, displays, row);
    const currentCamera = getActiveCamera(context, camera.id);
    const event = database.insert(events).values(row).onConflictDoNothing().returning().get();
    if (event) context.events.emit('eventRecorded', { camera: currentCamera, event });
    return [];
  });
  for (const key of unusedCropKeys)
    await rm(getMediaPath(config.dataDirectory, key), { force: true });
}
