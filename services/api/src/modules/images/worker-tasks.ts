import { readFileSync } from 'node:fs';
import type { DetectionToggles, FrameReport, Site } from '@nightdome/contracts';
import {
  createDisplayFrame,
  decodeFrame,
  encodeJpeg,
  type Frame,
  type FrameDetection,
  isTextPlacard,
  releasePixels,
  THUMBNAIL_SIZE_PX,
} from '@nightdome/imaging';
import { getWorkerSettings } from '../../workers/worker-settings.ts';
import { getMediaPath, writeMediaFile } from '../media/media-files.ts';
import { addFrameToNight } from '../nights/worker-tasks.ts';
import { type AnalysisResult, analyzeFrame, flushDetections } from './frame-analysis.ts';
import { getImageKeys } from './image-keys.ts';
import type { ImageRow, ImageSkipReason } from './tables.ts';

const PUBLIC_FRAME_SIZE_PX = 2048;

export interface FrameTask {
  image: ImageRow;
  site: Site;
  timeZone: string;
  isArchive: boolean;
  toggles: DetectionToggles;
  /** The analysis that the camera's board already made. */
  report?: FrameReport;
}

type FrameOutcome =
  | { skipReason: ImageSkipReason }
  | {
      skipReason: null;
      report: FrameReport | null;
      detections: FrameDetection[];
      /** Failures of the analysis or the night products, neither of which may hide the picture. */
      stepErrors: unknown[];
    };

async function getAnalysis(task: FrameTask, frame: Frame): Promise<AnalysisResult> {
  const { image, site, isArchive, toggles, report } = task;
  if (report) return { frameId: image.id, report, detections: [] };
  return analyzeFrame(
    { cameraId: image.cameraId, isArchive },
    {
      frameId: image.id,
      frame,
      site,
      takenAtMs: image.takenAtMs,
      exposureWindow: { startMs: image.windowStartMs, endMs: image.windowEndMs },
      exposureMs: image.exposureMs,
      gain: image.gain,
      toggles,
    },
  );
}

async function writeRenditions(image: ImageRow, displayFrame: Frame): Promise<void> {
  const { dataDirectory } = getWorkerSettings();
  const { displayKey, thumbnailKey } = getImageKeys(image);
  await writeMediaFile(
    dataDirectory,
    thumbnailKey,
    await encodeJpeg(displayFrame, THUMBNAIL_SIZE_PX),
  );
  if (!image.isDisplayable) {
    await writeMediaFile(dataDirectory, displayKey, await encodeJpeg(displayFrame));
  }
}

/** Decodes the frame once and feeds the analysis, the thumbnail and the night's products. */
async function processFrame(task: FrameTask): Promise<FrameOutcome> {
  const { frameKey } = getImageKeys(task.image);
  const bytes = readFileSync(getMediaPath(getWorkerSettings().dataDirectory, frameKey));
  const frame = await decodeFrame(bytes).catch(() => null);
  if (!frame) return { skipReason: 'corrupt' };
  if (!task.report && isTextPlacard(frame)) return { skipReason: 'placard' };

  const stepErrors: unknown[] = [];
  const collectError = (error: unknown): null => {
    stepErrors.push(error);
    return null;
  };
  const analysis = await getAnalysis(task, frame).catch(collectError);
  const { report = null, detections = [] } = analysis ?? {};
  const displayFrame = createDisplayFrame(frame);
  await writeRenditions(task.image, displayFrame);
  if (task.image.isNight) await addFrameToNight(task, displayFrame).catch(collectError);
  releasePixels(bytes, frame.pixels, displayFrame.pixels);
  return { skipReason: null, report, detections, stepErrors };
}

/** Whether `bytes` decode to the last pixel. */
function checkDecoding(bytes: Uint8Array): Promise<boolean> {
  return decodeFrame(Buffer.from(bytes)).then(
    () => true,
    () => false,
  );
}

async function renderPublicFrame(filePath: string): Promise<Uint8Array> {
  return encodeJpeg(createDisplayFrame(await decodeFrame(filePath)), PUBLIC_FRAME_SIZE_PX);
}

export const imageTasks = { processFrame, flushDetections, checkDecoding, renderPublicFrame };
