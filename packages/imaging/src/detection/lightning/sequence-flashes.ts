import { least, sum } from 'd3-array';
import type { FrameDetection } from '../../analysis/types.ts';
import { type ColorGrid, getCellLuminance } from '../color-grid.ts';
import { attachCrop } from '../crop.ts';
import { getFrameInterval } from '../detection-record.ts';
import type { DiffuseScene } from '../diffuse-scene.ts';
import type { FrameSummary } from '../frame-summary.ts';
import { findGlow, getMeanGain, getMeanChange } from './glow.ts';
import {
  createLightningDetection,
  isLightningGlow,
  MAX_FLASH_DURATION_MS,
} from './lightning-glow.ts';

/** A flash lights up to this many consecutive frames of a video. */
export const MAX_VIDEO_FLASH_FRAME_COUNT = 6;
/** The frames before and after a flash differ by at most this share of its gain. */
const MAX_RESIDUAL_RATIO = 0.45;

/** A glow that counts as lightning once a later frame shows the sky as it was before. */
export interface PendingFlash {
  report: FrameDetection;
  baseline: ColorGrid;
  cells: number[];
  gain: number;
  remainingFrameCount: number;
}

/** Frames without times count as video unless their exposure is too long for that. */
function isVideoFrame({ context: { input } }: DiffuseScene, previous: FrameSummary): boolean {
  const intervalMs =
    input.takenAtMs === null || previous.takenAtMs === null
      ? (input.exposureMs ?? 0)
      : input.takenAtMs - previous.takenAtMs;
  return intervalMs * MAX_VIDEO_FLASH_FRAME_COUNT <= MAX_FLASH_DURATION_MS;
}

/** `history` holds the directly preceding frames, oldest first. */
export async function findPendingFlash(
  scene: DiffuseScene,
  history: readonly FrameSummary[],
): Promise<PendingFlash | null> {
  const { context, grid, skyCells } = scene;
  const previous = history.at(-1);
  if (!previous) return null;
  const isVideo = isVideoFrame(scene, previous);
  const { grid: baseline } =
    least(isVideo ? history : [], (summary) =>
      sum(skyCells, (cell) => getCellLuminance(summary.grid, cell)),
    ) ?? previous;
  const glow = findGlow(grid, baseline, skyCells);
  if (glow === null || !isLightningGlow(scene, glow, isVideo)) return null;
  const detection = createLightningDetection(scene, glow, getFrameInterval(context.input));
  return {
    report: await attachCrop(context.input, detection),
    baseline,
    cells: glow.cells,
    gain: getMeanGain(grid, baseline, glow.cells),
    remainingFrameCount: isVideo ? MAX_VIDEO_FLASH_FRAME_COUNT : 1,
  };
}

/** Confirms the flashes whose light is gone in `grid`, and drops those that lasted too long. */
export function resolvePendingFlashes(
  flashes: readonly PendingFlash[],
  grid: ColorGrid,
): { confirmed: FrameDetection[]; pending: PendingFlash[] } {
  const confirmed: FrameDetection[] = [];
  const pending: PendingFlash[] = [];
  for (const flash of flashes) {
    if (getMeanChange(grid, flash.baseline, flash.cells) <= MAX_RESIDUAL_RATIO * flash.gain) {
      confirmed.push(flash.report);
    } else if (flash.remainingFrameCount > 1) {
      pending.push({ ...flash, remainingFrameCount: flash.remainingFrameCount - 1 });
    }
  }
  return { confirmed, pending };
}
