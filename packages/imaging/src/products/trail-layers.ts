/**
 * A layer is the per-pixel maximum of its frames, as a raw file updated in place. The maximum is
 * idempotent and commutative, so an interrupted, repeated or late frame needs no journal.
 */
import { constants, readSync, writeSync } from 'node:fs';
import path from 'node:path';
import { group } from 'd3-array';
import type { Frame } from '../frames/frame.ts';
import { scaleFrame, type FrameFormat, type FrameSize } from '../frames/scale-frame.ts';
import { reserveScratch } from '../kernels/kernel-runtime.ts';
import { withOpenFile } from './file-access.ts';
import type { FrameRecord } from './frame-log.ts';
import { productKernel } from './product-kernel.ts';
import { getLayerName } from './trail-selection.ts';

/** Two chunks fit in the L2 cache. */
const CHUNK_BYTES = 128 * 1024;

function getLayerPath(workDirectory: string, record: FrameRecord): string {
  return path.join(workDirectory, `trails-${getLayerName(record)}.raw`);
}

/** Passes to `storeChunk` the maximum of each chunk of `pixels` and what `loadChunk` provides. */
function combineChunks(
  pixels: Frame['pixels'],
  loadChunk: (chunk: Uint8Array, offset: number) => void,
  storeChunk: (chunk: Uint8Array, offset: number) => void,
): void {
  const [target, source] = reserveScratch(CHUNK_BYTES, CHUNK_BYTES);
  for (let offset = 0; offset < pixels.length; offset += CHUNK_BYTES) {
    const chunk = target.subarray(0, pixels.length - offset);
    loadChunk(chunk, offset);
    source.set(pixels.subarray(offset, offset + chunk.length));
    productKernel.accumulateMaximum(chunk.byteOffset, source.byteOffset, chunk.length);
    storeChunk(chunk, offset);
  }
}

/** Bytes past the end of the file are black. */
function readChunk(descriptor: number, chunk: Uint8Array, position: number): void {
  chunk.fill(0, readSync(descriptor, chunk, { position }));
}

export function addToTrailLayer(workDirectory: string, record: FrameRecord, frame: Frame): void {
  const flags = constants.O_RDWR | constants.O_CREAT;
  withOpenFile(getLayerPath(workDirectory, record), flags, (descriptor) =>
    combineChunks(
      frame.pixels,
      (chunk, offset) => readChunk(descriptor, chunk, offset),
      (chunk, offset) => writeSync(descriptor, chunk, 0, chunk.length, offset),
    ),
  );
}

function createBlackFrame({ width, height, channelCount }: FrameFormat): Frame {
  return { width, height, channelCount, pixels: new Uint8Array(width * height * channelCount) };
}

function hasSameFormat(first: FrameFormat, second: FrameFormat): boolean {
  return (['width', 'height', 'channelCount'] as const).every((key) => first[key] === second[key]);
}

function mergeFrame(trails: Frame, frame: Frame): void {
  const { pixels } = hasSameFormat(frame, trails) ? frame : scaleFrame(frame, trails);
  combineChunks(
    trails.pixels,
    (chunk, offset) => chunk.set(pixels.subarray(offset, offset + chunk.length)),
    (chunk, offset) => trails.pixels.set(chunk, offset),
  );
}

function mergeLayer(trails: Frame, layerPath: string, format: FrameFormat): void {
  const target = hasSameFormat(format, trails) ? trails : createBlackFrame(format);
  withOpenFile(layerPath, 'r', (descriptor) =>
    combineChunks(
      target.pixels,
      (chunk, offset) => readChunk(descriptor, chunk, offset),
      (chunk, offset) => target.pixels.set(chunk, offset),
    ),
  );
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
