import { mkdirSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { TimeInterval } from '@nightdome/astronomy';
import type { TimelapseFailure, TrailExclusionReason } from '@nightdome/contracts';
import { sort } from 'd3-array';
import { createFramePipeline, encodeJpeg } from '../frames/encode-frame.ts';
import type { Frame } from '../frames/frame.ts';
import { createFileAtomically } from './file-access.ts';
import {
  getCommonestSize,
  readFrameRecords,
  readKeogramColumns,
  type FrameRecord,
} from './frame-log.ts';
import { getFrameSpans } from './frame-timeline.ts';
import { composeKeogram, encodeKeogram, encodeKeogramThumbnail } from './keogram.ts';
import {
  addFrameFiles,
  createFrameLoader,
  DecodeLimitError,
  FrameFileError,
  type FrameFileSet,
  type SkippedFrame,
} from './load-product-frames.ts';
import type { ProductWorkspace } from './product-frame.ts';
import { getFramesPerSecond, Timelapse } from './timelapse.ts';
import { composeStarTrails } from './trail-layers.ts';
import { selectTrailFrames } from './trail-selection.ts';
import { getVideoSize, VideoEncoderError } from './video-encoder.ts';

const STAR_TRAILS_THUMBNAIL_SIZE_PX = 1080;

export interface ProductPaths {
  keogram: string;
  startrails: string;
  timelapse: string;
  keogramThumbnail?: string;
  startrailsThumbnail?: string;
}

export interface NightProductsRequest extends FrameFileSet {
  /** Files to write, in directories that exist. Each appears complete or not at all. */
  outputPaths: ProductPaths;
  /** IANA zone of the keogram's time marks. */
  timeZone: string;
  /** Earlier failures of the encoder for this night. Each reduces the video's size. */
  encoderFailureCount: number;
}

export interface NightProducts {
  /** The frames of the timelapse, each with the span that it occupies in the keogram. */
  frames: Array<TimeInterval & { id: string }>;
  /** The times at the keogram's edges. */
  axis: TimeInterval;
  framesPerSecond: number;
  aspectRatio: number;
  trailExclusions: Array<{ id: string; reason: TrailExclusionReason }>;
  /** Set if the timelapse was not written. */
  timelapseError: { code: TimelapseFailure; message: string } | null;
}

export interface NightProductsResult {
  /** Null if no frame is usable. */
  products: NightProducts | null;
  skippedFrames: SkippedFrame[];
}

function writeJpeg(outputPath: string, jpeg: Buffer): Promise<void> {
  return createFileAtomically(outputPath, (temporaryPath) => writeFile(temporaryPath, jpeg));
}

async function writeKeogram(
  keogram: Frame,
  axis: TimeInterval,
  { outputPaths, timeZone }: NightProductsRequest,
): Promise<void> {
  await writeJpeg(outputPaths.keogram, await encodeKeogram(keogram, axis, timeZone));
  if (!outputPaths.keogramThumbnail) return;
  await writeJpeg(outputPaths.keogramThumbnail, await encodeKeogramThumbnail(keogram));
}

async function writeStarTrails(trails: Frame, outputPaths: ProductPaths): Promise<void> {
  // Chroma subsampling would drain the colour from trails one pixel wide.
  const jpeg = await createFramePipeline(trails)
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  await writeJpeg(outputPaths.startrails, jpeg);
  if (!outputPaths.startrailsThumbnail) return;
  const thumbnail = await encodeJpeg(trails, STAR_TRAILS_THUMBNAIL_SIZE_PX);
  await writeJpeg(outputPaths.startrailsThumbnail, thumbnail);
}

async function writeTimelapse(
  workspace: ProductWorkspace,
  request: NightProductsRequest,
  records: FrameRecord[],
): Promise<NightProducts['timelapseError']> {
  const size = getVideoSize(getCommonestSize(records), request.encoderFailureCount);
  const timelapse = new Timelapse(workspace);
  try {
    await timelapse.writeVideo(
      records,
      size,
      request.outputPaths.timelapse,
      createFrameLoader(request),
    );
    return null;
  } catch (error) {
    if (error instanceof VideoEncoderError) return { code: error.code, message: error.message };
    throw error;
  }
}

async function writeProducts(
  workspace: ProductWorkspace,
  request: NightProductsRequest,
  records: FrameRecord[],
): Promise<NightProducts> {
  const { workDirectory } = workspace;
  const timelapseError = await writeTimelapse(workspace, request, records);

  const spans = getFrameSpans(records.map(({ takenAtMs }) => takenAtMs));
  const axis = { startMs: spans[0].startMs, endMs: spans[spans.length - 1].endMs };
  const columns = readKeogramColumns(workDirectory);
  await writeKeogram(composeKeogram(columns, records, spans, axis), axis, request);

  const size = getCommonestSize(records);
  const selection = selectTrailFrames(records);
  const loadFrame = createFrameLoader({ frames: request.frames });
  const trails = await composeStarTrails(workDirectory, selection.records, size, loadFrame);
  await writeStarTrails(trails, request.outputPaths);

  return {
    frames: records.map(({ id }, index) => ({ id, ...spans[index] })),
    axis,
    framesPerSecond: getFramesPerSecond(records.length),
    aspectRatio: size.width / size.height,
    trailExclusions: Array.from(selection.exclusions, ([id, reason]) => ({ id, reason })),
    timelapseError,
  };
}

/**
 * Writes the three products of `request.frames`, at any time and repeatedly. Frames that
 * `addProductFrame` has added are not decoded again, so the cost hardly grows with the night.
 * Returns null after `request.maxDecodeCount` decodes; the next call continues from there.
 */
export async function buildNightProducts(
  workspace: ProductWorkspace,
  request: NightProductsRequest,
): Promise<NightProductsResult | null> {
  const { workDirectory } = workspace;
  mkdirSync(workDirectory, { recursive: true });
  const addedIds = new Set(readFrameRecords(workDirectory).map(({ id }) => id));
  const requestedIds = new Set(request.frames.map(({ id }) => id));
  const missingFrames = sort(
    request.frames.filter(({ id }) => !addedIds.has(id)),
    ({ takenAtMs }) => takenAtMs,
  );
  try {
    const skippedFrames = await addFrameFiles(workspace, { ...request, frames: missingFrames });
    const records = readFrameRecords(workDirectory).filter(({ id }) => requestedIds.has(id));
    const products = records.length > 0 ? await writeProducts(workspace, request, records) : null;
    return { products, skippedFrames };
  } catch (error) {
    if (error instanceof DecodeLimitError) return null;
    if (!(error instanceof FrameFileError) || addedIds.size === 0) throw error;
    // A build from the files alone skips every unusable one.
    rmSync(workDirectory, { recursive: true });
    return buildNightProducts(workspace, request);
  }
}
