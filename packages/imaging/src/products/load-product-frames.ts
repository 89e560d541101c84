import { readFile } from 'node:fs/promises';
import type { SkipReason } from '@nightdome/contracts';
import { decodeFrame } from '../frames/decode-frame.ts';
import { createDisplayFrame } from '../frames/encode-frame.ts';
import type { Frame } from '../frames/frame.ts';
import { addProductFrame } from './add-product-frame.ts';
import type { ProductFrameFile, ProductWorkspace } from './product-frame.ts';

export interface SkippedFrame {
  id: string;
  reason: SkipReason;
}

/** The display frame in `filePath`, or the reason why there is none. */
export async function loadDisplayFrame(filePath: string): Promise<Frame | SkipReason> {
  const data = await readFile(filePath).catch(() => null);
  if (data === null) return 'unreadable';
  if (data.length === 0) return 'empty';
  return decodeFrame(data).then(createDisplayFrame, () => 'corrupt' as const);
}

/** Adds `frames` in order, decoding the next while one is processed. Returns those it skipped. */
export async function addFrameFiles(
  workspace: ProductWorkspace,
  frames: ProductFrameFile[],
  onProgress?: (doneCount: number, totalCount: number) => void,
): Promise<SkippedFrame[]> {
  const skippedFrames: SkippedFrame[] = [];
  let nextLoad: Promise<Frame | SkipReason> | undefined;
  for (const [index, frame] of frames.entries()) {
    const loaded = await (nextLoad ?? loadDisplayFrame(frame.filePath));
    if (index + 1 < frames.length) nextLoad = loadDisplayFrame(frames[index + 1].filePath);
    if (typeof loaded === 'string') skippedFrames.push({ id: frame.id, reason: loaded });
    else await addProductFrame(workspace, frame, loaded);
    onProgress?.(index + 1, frames.length);
  }
  return skippedFrames;
}
