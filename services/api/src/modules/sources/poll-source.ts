import { hash } from 'node:crypto';
import { ApiError, MINUTE_MS, SECOND_MS } from '@nightdome/contracts';
import { inspectImage } from '@nightdome/imaging';
import type { ServerContext } from '../../context.ts';
import { defineRowQueries } from '../../database/prepared-queries.ts';
import { updateCameraRow } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { findImage } from '../images/image-queries.ts';
import { ingestImage } from '../images/ingest-image.ts';
import type { FetchedImage } from './fetch-image.ts';
import { fetchSource } from './fetch-source.ts';
import { derivePolledCaptureTime } from './polled-capture-time.ts';
import { type ImageSourceRow, imageSources } from './tables.ts';

const POLL_TIMEOUT_MS = 45 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

const sourceRows = defineRowQueries(imageSources, imageSources.cameraId);

export function updateSource(
  { database }: ServerContext,
  cameraId: string,
  changes: Partial<ImageSourceRow>,
): void {
  sourceRows.updateRow(database, cameraId, changes);
}

export function findSource(
  { database }: ServerContext,
  cameraId: string,
): ImageSourceRow | undefined {
  return sourceRows.findRow(database, cameraId);
}

/** A picture read while it was being written is followed by its complete form, of the same time. */
function getPreviousPublicationMs(context: ServerContext, source: ImageSourceRow): number | null {
  const previousImage = source.imageId ? findImage(context, source.imageId) : undefined;
  return previousImage?.skipReason === 'corrupt'
    ? previousImage.windowStartMs
    : source.publishedAtMs;
}

/** Ingests `fetched` when its bytes are new, and returns the changes to the source's row. */
async function ingestFetchedImage(
  context: ServerContext,
  camera: CameraRow,
  source: ImageSourceRow,
  { bytes, clockOffsetMs, ...validators }: FetchedImage,
): Promise<Partial<ImageSourceRow>> {
  const contentHash = hash('sha256', bytes, 'base64url');
  if (contentHash === source.contentHash) return validators;

  const { exifTime, exposureMs } = await inspectImage(bytes);
  const { publishedAtMs, ...captureTime } = derivePolledCaptureTime({
    kind: camera.kind,
    timeZone: camera.timeZone,
    fetchedAtMs: context.clock.getTimeMs(),
    lastModified: validators.lastModified,
    previousPublishedAtMs: getPreviousPublicationMs(context, source),
    exifTime,
    exposureMs,
  });
  if (clockOffsetMs !== camera.clockOffsetMs)
    updateCameraRow(context, camera.id, { clockOffsetMs });
  const { image } = await ingestImage(context, camera, { bytes, ...captureTime });
  // The same placard returns every morning. Its bytes are known, but the change is a sign of life.
  if (image.skipReason === 'placard') {
    updateCameraRow(context, camera.id, { lastSeenAtMs: context.clock.getTimeMs() });
  }
  return { ...validators, contentHash, publishedAtMs, imageId: image.id };
}

/** Each camera has its own phase, so polls that were due together, as after a restart, spread out. */
function getNextPollMs(cameraId: string, afterMs: number, intervalMs: number): number {
  const phaseMs = hash('sha256', cameraId, 'buffer').readUInt32BE();
  return afterMs + intervalMs - ((afterMs + phaseMs) % intervalMs);
}

/** Polls once, or takes the `prefetched` picture, and schedules the next poll with backoff. */
export async function pollSource(
  context: ServerContext,
  camera: CameraRow,
  source: ImageSourceRow,
  prefetched?: FetchedImage,
): Promise<void> {
  const { config, clock, logger, shutdownSignal } = context;
  const startMs = clock.getTimeMs();
  const intervalMs = config.pollIntervalS * SECOND_MS;
  try {
    const fetched =
      prefetched ??
      (await fetchSource(context, camera, { timeoutMs: POLL_TIMEOUT_MS, validators: source }));
    updateSource(context, camera.id, {
      ...(fetched && (await ingestFetchedImage(context, camera, source, fetched))),
      nextPollAtMs: getNextPollMs(camera.id, startMs, intervalMs),
      failureCount: 0,
      errorCode: null,
    });
  } catch (error) {
    if (shutdownSignal.aborted) return;
    logger.info({ err: error, cameraId: camera.id }, 'Poll failed');
    const backoffMs = Math.min(intervalMs * 2 ** source.failureCount, MAX_BACKOFF_MS);
    updateSource(context, camera.id, {
      nextPollAtMs: clock.getTimeMs() + Math.max(backoffMs, intervalMs),
      failureCount: source.failureCount + 1,
      errorCode: error instanceof ApiError ? error.code : 'INTERNAL_ERROR',
    });
  }
}
