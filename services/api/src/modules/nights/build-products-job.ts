import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type SkipReason } from '@nightdome/contracts';
import type { NightProducts, ProductFrameFile } from '@nightdome/imaging';
import { and, eq } from 'drizzle-orm';
import type { ServerContext, StorageContext } from '../../context.ts';
import { enqueueJob, type JobDefinition, type JobOptions } from '../../jobs/job-queue.ts';
import { findActiveCamera } from '../cameras/camera-queries.ts';
import { getImageKeys } from '../images/image-keys.ts';
import { images } from '../images/tables.ts';
import { getMediaPath } from '../media/media-files.ts';
import { removeOldProducts, removeWorkDirectory } from './night-files.ts';
import {
  findNight,
  getProductInterval,
  hasPendingImages,
  isNightInProgress,
  updateNight,
} from './night-queries.ts';
import { type NightSummary, summarizeNight } from './night-report.ts';
import { scheduleWorkRemoval } from './retention.ts';
import { nightDetails, type NightRow } from './tables.ts';

/** A build after dawn waits this long for a further frame. */
export const BUILD_DEBOUNCE_MS = 2 * SECOND_MS;
/** The daily retries give the operator a week to install ffmpeg. */
const TIMELAPSE_RETRY_DELAYS_MS = [
  15 * SECOND_MS,
  2 * MINUTE_MS,
  HOUR_MS,
  6 * HOUR_MS,
  ...Array<number>(7).fill(DAY_MS),
];
const EXHAUSTED_BUILD_RETRY_DELAY_MS = DAY_MS;
/** Cameras share worker threads, so a rebuild from the frames runs as many short jobs. */
const MAX_DECODES_PER_JOB = 60;

/** Sets the time of the night's one waiting build. Call it inside a transaction. */
export function scheduleBuild(
  context: StorageContext,
  night: NightRow,
  runAtMs: number,
  priority: JobOptions['priority'] = 'background',
): NightRow {
  const options = { queueKey: night.cameraId, deduplicationKey: night.id, runAtMs, priority };
  enqueueJob(context, buildProductsJob, { nightId: night.id }, options);
  return updateNight(context, night.id, { buildDueAtMs: runAtMs });
}

function listNightFrames(
  { config, database }: ServerContext,
  nightId: string,
): { frames: ProductFrameFile[]; skippedImages: Array<{ reason: SkipReason }> } {
  const rows = database
    .select()
    .from(images)
    .where(and(eq(images.nightId, nightId), eq(images.isNight, true)))
    .all();
  return {
    frames: rows
      .filter(({ state }) => state === 'ready')
      .map((image) => ({
        id: image.id,
        takenAtMs: image.takenAtMs,
        filePath: getMediaPath(config.dataDirectory, getImageKeys(image).frameKey),
      })),
    skippedImages: rows.flatMap(({ skipReason }) => (skipReason ? [{ reason: skipReason }] : [])),
  };
}

function recordBuild(
  context: ServerContext,
  night: NightRow,
  productVersion: number | null,
  timelapseError: NightProducts['timelapseError'],
  { coveragePct, ...details }: NightSummary,
): NightRow {
  context.database
    .insert(nightDetails)
    .values({ nightId: night.id, ...details })
    .onConflictDoUpdate({ target: nightDetails.nightId, set: details })
    .run();
  return updateNight(context, night.id, {
    isOutdated: false,
    buildDueAtMs: null,
    builtAtMs: context.clock.getTimeMs(),
    productVersion,
    coveragePct,
    timelapseFailure: timelapseError?.code ?? null,
    encoderFailureCount:
      night.encoderFailureCount + Number(timelapseError?.code === 'encoderFailed'),
  });
}

function finalizeOrRetry(context: ServerContext, night: NightRow): void {
  const { timelapseFailure, failedBuildCount } = night;
  updateNight(context, night.id, { failedBuildCount: timelapseFailure ? failedBuildCount + 1 : 0 });
  const retryDelayMs = timelapseFailure && TIMELAPSE_RETRY_DELAYS_MS.at(failedBuildCount);
  if (retryDelayMs) scheduleBuild(context, night, context.clock.getTimeMs() + retryDelayMs);
  else scheduleWorkRemoval(context, night);
}

/** Publishes a new version of the products. The database names it only once its files are complete. */
export const buildProductsJob: JobDefinition<{ nightId: string }> = {
  type: 'build-night-products',
  async run(context, { nightId }, failureCount) {
    const { clock, config, logger, workers } = context;
    const night = findNight(context, nightId);
    const camera = night && findActiveCamera(context, night.cameraId);
    if (!camera || night.isPurged) return;

    const isFinal = !isNightInProgress(context, night);
    if (isFinal && hasPendingImages(context, night)) {
      return () => void scheduleBuild(context, night, clock.getTimeMs() + BUILD_DEBOUNCE_MS);
    }
    // A repeated failure may come from damaged working state, which the frames can recreate.
    if (failureCount > 1) await removeWorkDirectory(config.dataDirectory, night);

    const darkness = getProductInterval(night);
    const period = { ...darkness, endMs: Math.min(darkness.endMs, clock.getTimeMs()) };
    const { frames, skippedImages } = listNightFrames(context, nightId);
    const version = (night.productVersion ?? 0) + 1;
    const { lat, lon, elevationM, timeZone } = camera;
    const result = await workers.runTask(camera.id, 'buildProducts', {
      night,
      site: { lat, lon, elevationM },
      version,
      frames,
      timeZone,
      encoderFailureCount: night.encoderFailureCount,
      maxDecodeCount: MAX_DECODES_PER_JOB,
    });
    if (!result) return () => void scheduleBuild(context, night, clock.getTimeMs());

    const { products, skippedFrames } = result;
    const timelapseError = products?.timelapseError ?? null;
    if (timelapseError) {
      // The signal that stops the server also reaches ffmpeg, which is no failure of the encoder.
      context.shutdownSignal.throwIfAborted();
      logger.error({ nightId }, `No timelapse: ${timelapseError.message}`);
    }
    // Someone may still be playing the previous version.
    await removeOldProducts(config.dataDirectory, night, [night.productVersion, version]);

    const summary = summarizeNight(products, [...skippedImages, ...skippedFrames], period);
    return () => {
      const builtNight = recordBuild(context, night, products && version, timelapseError, summary);
      if (isFinal) finalizeOrRetry(context, builtNight);
      else scheduleBuild(context, builtNight, getProductInterval(builtNight).endMs);
    };
  },
  // An unfinalized night keeps its frames, so its build is never abandoned.
  recordExhaustion(context, { nightId }) {
    const night = findNight(context, nightId);
    if (night)
      scheduleBuild(context, night, context.clock.getTimeMs() + EXHAUSTED_BUILD_RETRY_DELAY_MS);
  },
};
