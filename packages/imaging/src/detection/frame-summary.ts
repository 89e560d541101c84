import { MINUTE_MS } from '@nightdome/contracts';
import type { FrameContext } from '../analysis/frame-context.ts';
import { type ColorGrid, createColorGrid, getCellLuminance } from './color-grid.ts';

/** Twice the longest interval at which cameras are commonly polled. */
const MAX_NEIGHBOR_INTERVAL_MS = 10 * MINUTE_MS;
/** Moving cloud leaves consecutive frames far more alike than this. */
const MIN_NEIGHBOR_CORRELATION = 0.8;

/** What the detectors of diffuse light keep of a frame. */
export interface FrameSummary {
  width: number;
  height: number;
  takenAtMs: number | null;
  grid: ColorGrid;
}

export function summarizeFrame({ input: { frame, takenAtMs } }: FrameContext): FrameSummary {
  return { width: frame.width, height: frame.height, takenAtMs, grid: createColorGrid(frame) };
}

function getLuminanceCorrelation(first: ColorGrid, second: ColorGrid): number {
  const count = first.green.length;
  let [sumA, sumB, sumAa, sumAb, sumBb] = [0, 0, 0, 0, 0];
  for (let cell = 0; cell < count; cell++) {
    // The logarithm keeps a flash or a fireball from dominating the sums.
    const a = Math.log1p(getCellLuminance(first, cell));
    const b = Math.log1p(getCellLuminance(second, cell));
    sumA += a;
    sumB += b;
    sumAa += a * a;
    sumAb += a * b;
    sumBb += b * b;
  }
  return (
    (count * sumAb - sumA * sumB) /
    Math.sqrt((count * sumAa - sumA ** 2) * (count * sumBb - sumB ** 2))
  );
}

/** Whether `current` directly follows `previous`: by their times or, without, by their pixels. */
export function isNeighborFrame(previous: FrameSummary, current: FrameSummary): boolean {
  if (previous.width !== current.width || previous.height !== current.height) return false;
  if (previous.takenAtMs === null || current.takenAtMs === null) {
    return getLuminanceCorrelation(previous.grid, current.grid) >= MIN_NEIGHBOR_CORRELATION;
  }
  const intervalMs = current.takenAtMs - previous.takenAtMs;
  return intervalMs >= 0 && intervalMs <= MAX_NEIGHBOR_INTERVAL_MS;
}
