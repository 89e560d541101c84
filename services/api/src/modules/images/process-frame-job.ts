import { type FrameReport, MINUTE_MS, type SensorValues } from '@nightdome/contracts';
import type { FrameDetection } from '@nightdome/imaging';
import type { ServerContext } from '../../context.ts';
import { enqueueJob, type JobDefinition } from '../../jobs/job-queue.ts';
import { getDetectionToggles } from '../camera-settings/detection-toggles.ts';
import { findActiveCamera } from '../cameras/camera-queries.ts';
import type { CameraRow } from '../cameras/tables.ts';
import { recordEvent } from '../events/record-event.ts';
import type { AnalysisStream } from './frame-analysis.ts';
import { findImage, imageRows } from './image-queries.ts';
import type { ImageSkipReason } from './tables.ts';

/** A streak waits this long for the next frame, which tells a meteor from an overflight. */
const DETECTION_FLUSH_DELAY_MS = 3 * MINUTE_MS;

interface FramePayload {
  imageId: string;
  isArchive: boolean;
  report?: FrameReport;
  sensorValues?: SensorValues;
}

function markImageSkipped(
  context: ServerContext,
  imageId: string,
  skipReason: ImageSkipReason,
): void {
  const image = imageRows.updateRow(context.database, imageId, { state: 'skipped', skipReason });
  const camera = image && findActiveCamera(context, image.cameraId);
  if (camera) context.events.emit('frameSkipped', { camera, image });
}

async function recordDetections(
  context: ServerContext,
  camera: CameraRow,
  detections: FrameDetection[],
): Promise<void> {
  for (const { detection, cropJpeg } of detections) {
    await recordEvent(context, camera, detection, cropJpeg);
  }
}

export const flushDetectionsJob: JobDefinition<AnalysisStream> = {
  type: 'flush-detections',
  async run(context, stream) {
    const camera = findActiveCamera(context, stream.cameraId);
    if (!camera) return;
    const detections = await context.workers.runTask(camera.id, 'flushDetections', stream);
    await recordDetections(context, camera, detections);
  },
};

/** Each frame postpones the flush, so that it runs only once frames have stopped arriving. */
function scheduleDetectionFlush(context: ServerContext, stream: AnalysisStream): void {
  enqueueJob(context, flushDetectionsJob, stream, {
    queueKey: stream.cameraId,
    deduplicationKey: `${stream.cameraId} ${stream.isArchive}`,
    runAtMs: context.clock.getTimeMs() + DETECTION_FLUSH_DELAY_MS,
    priority: 'background',
  });
}

export const processFrameJob: JobDefinition<FramePayload> = {
  type: 'process-frame',
  async run(context, { imageId, isArchive, report, sensorValues }) {
    const pendingImage = findImage(context, imageId);
    const camera = pendingImage && findActiveCamera(context, pendingImage.cameraId);
    if (!camera) return;

    const { id: cameraId, lat, lon, elevationM, timeZone } = camera;
    const outcome = await context.workers.runTask(cameraId, 'processFrame', {
      image: pendingImage,
      site: { lat, lon, elevationM },
      timeZone,
      isArchive,
      toggles: getDetectionToggles(context, cameraId),
      report,
    });
    if (outcome.skipReason) return () => markImageSkipped(context, imageId, outcome.skipReason);
    for (const error of outcome.stepErrors) {
      context.logger.error({ err: error, cameraId, imageId }, 'A processing step failed');
    }
    await recordDetections(context, camera, outcome.detections);

    return () => {
      if (!report) scheduleDetectionFlush(context, { cameraId, isArchive });
      context.events.emit('frameProcessed', {
        camera,
        image: imageRows.updateRow(context.database, imageId, { state: 'ready' }),
        report: outcome.report,
        sensorValues: sensorValues ?? null,
      });
    };
  },
  recordExhaustion: (context, { imageId }) =>
    markImageSkipped(context, imageId, 'processingFailed'),
};
