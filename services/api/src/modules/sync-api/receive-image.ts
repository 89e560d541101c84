import { hash } from 'node:crypto';
import { ApiError, MINUTE_MS, ONLINE_MAX_AGE_MS, SECOND_MS } from '@nightdome/contracts';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/open-database.ts';
import { updateCameraRow } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { ingestImage } from '../images/ingest-image.ts';
import { updateSource } from '../sources/poll-source.ts';
import { deriveSyncCaptureTime, type SyncMetadata } from './metadata.ts';
import { readSensorValues, readStationStatus } from './sensor-slots.ts';
import { findSyncApiStation, saveSyncApiStation } from './station-store.ts';

/** The signature fails once a clock is this slow, so an older frame was sent again later. */
const MAX_LIVE_FRAME_AGE_MS = 25 * MINUTE_MS;
const CLOCK_SAMPLE_COUNT = 10;
/** Processing and queueing on the camera delay an upload by up to this long. */
const MAX_UPLOAD_LATENCY_MS = 30 * SECOND_MS;

export interface SyncImage {
  metadata: SyncMetadata;
  bytes: Buffer;
  spoolPath: string;
  /** When the request began. */
  receivedAtMs: number;
}

/** Latency only lowers a lead: one positive lead proves a fast clock, but a slow one needs many. */
function estimateClockOffsetMs(clockLeadsMs: number[]): number {
  const leadMs = Math.max(...clockLeadsMs);
  const isSlow = leadMs < -MAX_UPLOAD_LATENCY_MS && clockLeadsMs.length === CLOCK_SAMPLE_COUNT;
  return leadMs > 0 || isSlow ? leadMs : 0;
}

function assertMediaMatches({ metadata, bytes }: SyncImage): void {
  const { file_size: fileSize = bytes.length, media_sha256: checksum } = metadata;
  if (fileSize !== bytes.length) {
    throw new ApiError(
      'VALIDATION_FAILED',
      `file_size is ${fileSize}, but media has ${bytes.length} bytes`,
    );
  }
  if (checksum && checksum !== hash('sha256', bytes)) {
    throw new ApiError('VALIDATION_FAILED', 'media_sha256 does not match the media');
  }
}

function recordLiveFrame(
  context: ServerContext,
  cameraId: string,
  image: SyncImage,
  leadMs: number,
): void {
  const earlierLeadsMs = findSyncApiStation(context, cameraId)?.clockLeadsMs ?? [];
  const clockLeadsMs = [...earlierLeadsMs, leadMs].slice(-CLOCK_SAMPLE_COUNT);
  saveSyncApiStation(context, cameraId, { ...readStationStatus(image.metadata), clockLeadsMs });
  updateCameraRow(context, cameraId, {
    lastSeenAtMs: image.receivedAtMs,
    clockOffsetMs: estimateClockOffsetMs(clockLeadsMs),
  });
  if (image.bytes.length === 0) return;
  // Polling pauses while pushes arrive, and resumes before the camera would turn stale.
  updateSource(context, cameraId, {
    nextPollAtMs: image.receivedAtMs + ONLINE_MAX_AGE_MS / 2,
    publishedAtMs: image.receivedAtMs,
    failureCount: 0,
    errorCode: null,
  });
}

export async function receiveSyncImage(
  context: ServerContext,
  camera: CameraRow,
  image: SyncImage,
): Promise<void> {
  const { metadata, bytes, spoolPath, receivedAtMs } = image;
  assertMediaMatches(image);
  if (metadata.createDate === null) {
    throw new ApiError('VALIDATION_FAILED', 'createDate: Expected Unix seconds');
  }
  const createDateS = Math.floor(metadata.createDate);
  const leadMs = createDateS * SECOND_MS - receivedAtMs;
  if (Math.abs(leadMs) < MAX_LIVE_FRAME_AGE_MS) {
    runTransaction(context.database, () => recordLiveFrame(context, camera.id, image, leadMs));
  }
  if (bytes.length === 0 || metadata.exclude) return;
  await ingestImage(context, camera, {
    ...deriveSyncCaptureTime(createDateS, metadata),
    bytes,
    spoolPath,
    senderKey: `syncApi ${createDateS}`,
    exposureMs: metadata.exposure ? metadata.exposure * SECOND_MS : null,
    gain: metadata.gain,
    sensorValues: readSensorValues(metadata, findSyncApiStation(context, camera.id)),
  });
}
