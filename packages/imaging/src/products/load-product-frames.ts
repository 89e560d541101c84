import { readFile } from 'node:fs/promises';
import type { SkipReason } from '@nightdome/contracts';
import { decodeFrame } from '../frames/decode-frame.ts';
import { createDisplayFrame } from '../frames/encode-frame.ts';
import type { Frame } from '../frames/frame.ts';
import { releasePixels } from '../frames/release-pixels.ts';
import { addProductFrame } from './add-product-frame.ts';
import type { ProductFrame, ProductFrameFile, ProductWorkspace } from './product-frame.ts';

export interface SkippedFrame {
  id: string;
  reason: SkipReason;
}

/** The display frame in `filePath`, or the reason why there is none. */
async function loadDisplayFrame(filePath: string): Promise<Frame | SkipReason> {
  const data = await readFile(filePath).catch(() => null);
  if (data === null) return 'unreadable';
  if (data.length === 0) return 'empty';
  return decodeFrame(data)
    .then(createDisplayFrame, () => 'corrupt' as const)
    .finally(() => releasePixels(data));
}

/** The file of a frame that is already in the working state has become unusable. */
export class FrameFileError extends Error {}

/** A build has used its `maxDecodeCount`. The working state keeps its progress. */
export class DecodeLimitError extends Error {}

export interface FrameFileSet {
  frames: ProductFrameFile[];
  /** Bounds the duration of one call when many frames have to be decoded. */
  maxDecodeCount?: number;
  onProgress?: (doneCount: number, totalCount: number) => void;
}

/** Adds `frames` in order, decoding the next while one is processed. Returns those it skipped. */
export async function addFrameFiles(
  workspace: ProductWorkspace,
  { frames, maxDecodeCount = Infinity, onProgress }: FrameFileSet,
): Promise<SkippedFrame[]> {
  const skippedFrames: SkippedFrame[] = [];
  let nextLoad: Promise<Frame | SkipReason> | undefined;
  for (const [index, frame] of frames.entries()) {
    if (index - skippedFrames.length >= maxDecodeCount) throw new DecodeLimitError();
    const loaded = await (nextLoad ?? loadDisplayFrame(frame.filePath));
    if (index + 1 < frames.length) nextLoad = loadDisplayFrame(frames[index + 1].filePath);
    if (typeof loaded === 'string') {
      skippedFrames.push({ id: frame.id, reason: loaded });
    } else {
      await addProductFrame(workspace, frame, loaded);
      releasePixels(loaded.pixels);
    }
    onProgress?.(index + 1, frames.length);
  }
  return skippedFrames;
}

/** A function that decodes one of `frames` again. */
export function createFrameLoader({
  frames,
  maxDecodeCount = Infinity,
}: FrameFileSet): (frame: ProductFrame) => Promise<Frame> {
  const filePathsById = Object.fromEntries(frames.map(({ id, filePath }) => [id, filePath]));
  let decodeCount = 0;
  return async ({ id }) => {
    if (++decodeCount > maxDecodeCount) throw new DecodeLimitError();
    const loaded = await loadDisplayFrame(filePathsById[id]);
    if (typeof loaded === 'string') throw new FrameFileError(`File of frame ${id} is ${loaded}`);
    return loaded;
  };
}
