import { hash, subtle } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { CIVIL_TWILIGHT_ALTITUDE_DEG, getSunAltitudeDeg } from '@nightdome/astronomy';
import type { FrameReport, SensorValues } from '@nightdome/contracts';
import { inspectImage } from '@nightdome/imaging';
import { and, eq, sql } from 'drizzle-orm';
import type { StorageContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { definePreparedQuery } from '../../database/prepared-queries.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import { findActiveCamera, getActiveCamera, updateCameraRow } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { assertDiskSpace } from '../media/disk-space.ts';
import { getMediaPath, publishMediaFile, writeMediaFile } from '../media/media-files.ts';
import { ensureNight } from '../nights/ensure-night.ts';
import { assertPlausibleTime, type CaptureTime } from './capture-time.ts';
import { getImageKeys } from './image-keys.ts';
import { findImage, imageRows } from './image-queries.ts';
import { processFrameJob } from './process-frame-job.ts';
import { type ImageRow, images, type ImageSkipReason } from './tables.ts';

export interface IncomingImage extends CaptureTime {
  bytes: Buffer;
  /** A temporary file that holds `bytes`. A new frame is moved from there, not written again. */
  spoolPath?: string;
  /** The sender's own name for the frame. Without it, equal bytes mean the same frame. */
  senderKey?: string;
  /** Defaults to the EXIF value. */
  exposureMs?: number | null;
  gain?: number | null;
  /** The analysis from the camera's board; without it the server analyses the frame. */
  report?: FrameReport;
  sensorValues?: SensorValues;
  /** An archive frame is processed after live ones and does not count as a sign of life. */
  isArchive?: boolean;
}

export interface IngestResult {
  image: ImageRow;
  isDuplicate: boolean;
}

type ImagePlacement = Omit<
  typeof images.$inferInsert,
  'state' | 'contentHash' | 'width' | 'height' | 'fileExtension' | 'isDisplayable'
>;

const getSameContentQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(images)
    .where(
      and(
        eq(images.cameraId, sql.placeholder('cameraId')),
        eq(images.contentHash, sql.placeholder('contentHash')),
      ),
    )
    .prepare(),
);

/** The id follows from `identity`, so a retry after a crash overwrites its own orphaned file. */
function createPlacement(
  context: StorageContext,
  camera: CameraRow,
  identity: string,
  { takenAtMs, timeSource, window }: CaptureTime,
): ImagePlacement {
  assertPlausibleTime(context, takenAtMs);
  const night = ensureNight(context, camera, takenAtMs);
  return {
    id: hash('sha256', `${camera.id} ${identity}`).slice(0, 24),
    cameraId: camera.id,
    nightId: night.id,
    nightDate: night.date,
    takenAtMs: Math.floor(takenAtMs),
    timeSource,
    windowStartMs: Math.floor(window.startMs),
    windowEndMs: Math.ceil(window.endMs),
    isNight: getSunAltitudeDeg(camera, takenAtMs) < CIVIL_TWILIGHT_ALTITUDE_DEG,
    receivedAtMs: context.clock.getTimeMs(),
  };
}

/** Equal bytes mean the same frame, unless one sender gave them two names. */
function findSameContent(
  { database }: StorageContext,
  cameraId: string,
  contentHash: string,
  { senderKey, timeSource }: IncomingImage,
): ImageRow | undefined {
  const image = getSameContentQuery(database).get({ cameraId, contentHash });
  return senderKey && image?.senderKey && image.timeSource === timeSource ? undefined : image;
}

/**
 * The one entry for frames from every source. It validates the header, stores the file, and then
 * writes the row and its job in one transaction. Repeating a call changes nothing.
 */
export async function ingestImage(
  context: StorageContext,
  camera: CameraRow,
  incoming: IncomingImage,
): Promise<IngestResult> {
  const { config, database, clock } = context;
  const { bytes, spoolPath, senderKey, gain, report, sensorValues, isArchive = false } = incoming;
  const [inspection, digest] = await Promise.all([
    inspectImage(bytes),
    subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>),
    assertDiskSpace(config),
  ]);
  const contentHash = Buffer.from(digest, 0, 18).toString('base64url');
  const values = {
    ...inspection,
    ...createPlacement(
      context,
      getActiveCamera(context, camera.id),
      senderKey ?? contentHash,
      incoming,
    ),
    state: 'pending' as const,
    exposureMs: incoming.exposureMs ?? inspection.exposureMs,
    gain,
    senderKey,
    contentHash,
  };
  const findDuplicate = (): IngestResult | undefined => {
    const image =
      findImage(context, values.id) ?? findSameContent(context, camera.id, contentHash, incoming);
    return image && { image, isDuplicate: true };
  };
  const insertImage = (): IngestResult => {
    getActiveCamera(context, camera.id);
    if (!isArchive) updateCameraRow(context, camera.id, { lastSeenAtMs: clock.getTimeMs() });
    enqueueJob(
      context,
      processFrameJob,
      { imageId: values.id, report, sensorValues, isArchive },
      { queueKey: camera.id, priority: isArchive ? 'background' : 'normal' },
    );
    return { image: imageRows.insertRow(database, values), isDuplicate: false };
  };

  const duplicate = findDuplicate();
  if (duplicate) return duplicate;
  const { frameKey } = getImageKeys(values);
  if (spoolPath) await publishMediaFile(config.dataDirectory, frameKey, spoolPath);
  else await writeMediaFile(config.dataDirectory, frameKey, bytes);
  try {
    return runTransaction(database, () => findDuplicate() ?? insertImage());
  } catch (error) {
    // A camera deleted during the write may already have been purged, without this file.
    if (!findActiveCamera(context, camera.id)) {
      await rm(getMediaPath(config.dataDirectory, camera.id), { recursive: true, force: true });
    }
    throw error;
  }
}

/** Lists a file that `ingestImage` refused among its night's skipped frames. Safe to repeat. */
export function recordSkippedImage(
  context: StorageContext,
  camera: CameraRow,
  captureTime: CaptureTime,
  skipReason: ImageSkipReason,
): void {
  runTransaction(context.database, () => {
    const image = context.database
      .insert(images)
      .values({
        ...createPlacement(context, camera, `skipped ${captureTime.takenAtMs}`, captureTime),
        state: 'skipped',
        skipReason,
        contentHash: '',
        width: 0,
        height: 0,
        fileExtension: '',
        isDisplayable: false,
      })
      .onConflictDoNothing()
      .returning()
      .get();
    if (image) context.events.emit('frameSkipped', { camera, image });
  });
}
