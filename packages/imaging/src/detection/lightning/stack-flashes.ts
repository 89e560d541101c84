import type { TimeInterval } from '@nightdome/astronomy';
import type { Detection } from '@nightdome/contracts';
import { maxIndex } from 'd3-array';
import type { PeakStack } from '../../frames/frame.ts';
import { createColorGrid, getCellCenter } from '../color-grid.ts';
import { getSubframeInterval } from '../detection-record.ts';
import type { DiffuseScene } from '../diffuse-scene.ts';
import { findGlow } from './glow.ts';
import {
  createLightningDetection,
  isLightningGlow,
  MAX_FLASH_DURATION_MS,
} from './lightning-glow.ts';

const MIN_SUBFRAME_COUNT = 8;
/** Moving cloud, a lamp and aurora spread their peaks over many subframes. */
const MIN_PEAK_SHARE = 0.8;
/** Steadily rising or falling light also peaks in the first or the last subframe, but weakly. */
const MIN_OUTER_SUBFRAME_GAIN = 0.3;

/** Whether the subframes of `stack` are short and many enough to isolate a flash. */
export function canResolveFlashes({ subframeStartsMs, subframeExposureMs }: PeakStack): boolean {
  return (
    subframeStartsMs.length >= MIN_SUBFRAME_COUNT && subframeExposureMs <= MAX_FLASH_DURATION_MS
  );
}

/** The brightest flash of a stack: an area whose pixels all peak, far above their mean, at once. */
export function findStackFlash(
  scene: DiffuseScene,
  stack: PeakStack,
  fireballIntervals: readonly (TimeInterval | null)[],
): Detection | null {
  const { maximum, subframeIndices, subframeStartsMs } = stack;
  const glow = findGlow(createColorGrid(maximum), scene.grid, scene.skyCells);
  if (glow === null) return null;

  const peakCounts = subframeStartsMs.map(() => 0);
  for (const cell of glow.cells) {
    const { x, y } = getCellCenter(scene.grid, cell);
    peakCounts[subframeIndices[Math.floor(y) * maximum.width + Math.floor(x)]]++;
  }
  const index = maxIndex(peakCounts);
  // A flash may straddle the boundary between two subframes.
  const adjacentCount = Math.max(peakCounts[index - 1] ?? 0, peakCounts[index + 1] ?? 0);
  if (peakCounts[index] + adjacentCount < MIN_PEAK_SHARE * glow.cells.length) return null;
  const isOuter = index === 0 || index === peakCounts.length - 1;
  if (isOuter && glow.gain < MIN_OUTER_SUBFRAME_GAIN) return null;

  const isBrief = !isOuter && peakCounts[index] >= MIN_PEAK_SHARE * glow.cells.length;
  const interval = getSubframeInterval(stack, index, index);
  const hasFireball = fireballIntervals.some(
    (fireball) =>
      fireball === null || (fireball.startMs < interval.endMs && fireball.endMs > interval.startMs),
  );
  return !hasFireball && isLightningGlow(scene, glow, isBrief)
    ? createLightningDetection(scene, glow, interval)
    : null;
}
