/** A layer is the per-pixel maximum of a night's frames that have a similar sky. */
import path from 'node:path';
import { group } from 'd3-array';
import type { Frame } from '../frames/frame.ts';
import { scaleFrame, type FrameFormat, type FrameSize } from '../frames/scale-frame.ts';
import type { FrameRecord } from './frame-log.ts';
import { addToLayerFile, mergeLayerFile, mergePixels } from './layer-file.ts';
import { getLayerName } from './trail-selection.ts';

function getLayerPath(workDirectory: string, record: FrameRecord): string {
  return path.join(workDirectory, `trails-${getLayerName(record)}`);
}

export function addToTrailLayer(workDirectory: string, record: FrameRecord, frame: Frame): void {
  addToLayerFile(getLayerPath(workDirectory, record), frame.pixels);
}

function createBlackFrame({ width, height, channelCount }: FrameFormat): Frame {
  return { width, height, channelCount, pixels: new Uint8Array(width * height * channelCount) };
}

function hasSameFormat(first: FrameFormat, second: FrameFormat): boolean {
  return (['width', 'height', 'channelCount'] as const).every((key) => first[key] === second[key]);
}

function mergeFrame(trails: Frame, frame: Frame): void {
  const { pixels } = hasSameFormat(frame, trails) ? frame : scaleFrame(frame, trails);
  mergePixels(trails.pixels, pixels);
}

function mergeLayer(trails: Frame, layerPath: string, format: FrameFormat): void {
  const target = hasSameFormat(format, trails) ? trails : createBlackFrame(format);
  mergeLayerFile(target.pixels, layerPath);
  if (target !== trails) mergeFrame(trails, target);
}

/** The maximum of `records` at `size`. `loadFrame` supplies those that are in no layer. */
export async function composeStarTrails(
  workDirectory: string,
  records: FrameRecord[],
  size: FrameSize,
  loadFrame: (record: FrameRecord) => Promise<Frame>,
): Promise<Frame> {
  const hasColor = records.some(({ channelCount }) => channelCount === 3);
  const trails = createBlackFrame({ ...size, channelCount: hasColor ? 3 : 1 });
  const stackedRecords = records.filter(({ isStacked }) => isStacked);
  const layers = group(stackedRecords, (record) => getLayerPath(workDirectory, record));
  for (const [layerPath, [format]] of layers) mergeLayer(trails, layerPath, format);
  for (const record of records) {
    if (!record.isStacked) mergeFrame(trails, await loadFrame(record));
  }
  return trails;
}
