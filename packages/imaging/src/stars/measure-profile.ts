import type { PixelPoint } from '@nightdome/contracts';
import { readLuminanceWindow, type ToneCurve } from '../luminance/tone-curve.ts';
import type { Frame } from '../frames/frame.ts';

export const MAX_WINDOW_RADIUS_PX = 24;
/** The core is what exceeds this share of the peak, which excludes noise and the halo. */
const CORE_LEVEL = 0.2;
/** (Σ core)² / Σ core² of a Gaussian with σ = 1. */
const CORE_AREA_PER_VARIANCE = 6.4;
const FWHM_PER_SIGMA = 2.3548;

const samples = new Float32Array((2 * MAX_WINDOW_RADIUS_PX + 1) ** 2);

/** Centroid, brightness and shape of a point source, in full-frame pixels and plane units. */
export interface SourceProfile extends PixelPoint {
  flux: number;
  fwhmPx: number;
  /** Brightest pixel above `background`. */
  peak: number;
  background: number;
  /** Mean of the four pixels beside the brightest one, as a share of `peak`. */
  neighborShare: number;
  /** Brightest pixel on the window's border, as a share of `peak`. Near 1 on a line or edge. */
  borderShare: number;
  /** Major axis divided by minor axis. */
  elongation: number;
}

/** `background` is the median of the four sides' means, which ignores one neighbouring star. */
function measureBorder(size: number): { background: number; maximum: number } {
  const last = size - 1;
  let top = 0;
  let right = 0;
  let bottom = 0;
  let left = 0;
  let maximum = 0;
  for (let step = 0; step < last; step++) {
    const topSample = samples[step];
    const rightSample = samples[step * size + last];
    const bottomSample = samples[last * size + step + 1];
    const leftSample = samples[(step + 1) * size];
    top += topSample;
    right += rightSample;
    bottom += bottomSample;
    left += leftSample;
    if (topSample > maximum) maximum = topSample;
    if (rightSample > maximum) maximum = rightSample;
    if (bottomSample > maximum) maximum = bottomSample;
    if (leftSample > maximum) maximum = leftSample;
  }
  const extremes = Math.min(top, right, bottom, left) + Math.max(top, right, bottom, left);
  return { background: (top + right + bottom + left - extremes) / (2 * last), maximum };
}

function findPeakIndex(radiusPx: number): number {
  const size = 2 * radiusPx + 1;
  const reach = radiusPx >> 1;
  let peakIndex = radiusPx * size + radiusPx;
  for (let row = radiusPx - reach; row <= radiusPx + reach; row++) {
    const middle = row * size + radiusPx;
    for (let index = middle - reach; index <= middle + reach; index++) {
      if (samples[index] > samples[peakIndex]) peakIndex = index;
    }
  }
  return peakIndex;
}

function getElongation(varianceX: number, varianceY: number, covariance: number): number {
  // The added variance keeps a source of two or three pixels from counting as a line.
  const mean = (varianceX + varianceY) / 2 + 0.25;
  const spread = Math.sqrt(((varianceX - varianceY) / 2) ** 2 + covariance ** 2);
  return Math.sqrt((mean + spread) / (mean - spread));
}

/** Null when the window of `radiusPx` around `center` leaves the frame or holds no source. */
export function measureProfile(
  frame: Frame,
  center: PixelPoint,
  radiusPx: number,
  toneCurve: ToneCurve,
): SourceProfile | null {
  const size = 2 * radiusPx + 1;
  const left = ((center.x + 0.5) | 0) - radiusPx;
  const top = ((center.y + 0.5) | 0) - radiusPx;
  if (left < 0 || top < 0 || left + size > frame.width || top + size > frame.height) return null;
  readLuminanceWindow(frame, left, top, size, toneCurve, samples);

  const { background, maximum: borderMaximum } = measureBorder(size);
  const peakIndex = findPeakIndex(radiusPx);
  const peak = samples[peakIndex] - background;
  const coreLevel = background + CORE_LEVEL * peak;
  let flux = 0;
  let sum = 0;
  let sumOfSquares = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  for (let y = 1 - radiusPx; y < radiusPx; y++) {
    const reach = Math.sqrt(radiusPx * (radiusPx - 1) - y * y) | 0;
    const middle = (y + radiusPx) * size + radiusPx;
    for (let x = -reach; x <= reach; x++) {
      flux += samples[middle + x] - background;
      const weight = samples[middle + x] - coreLevel;
      if (weight <= 0) continue;
      sum += weight;
      sumOfSquares += weight * weight;
      sumX += weight * x;
      sumY += weight * y;
      sumXX += weight * x * x;
      sumYY += weight * y * y;
      sumXY += weight * x * y;
    }
  }
  if (peak <= 0 || flux <= 0) return null;

  const meanX = sumX / sum;
  const meanY = sumY / sum;
  const neighborSum =
    samples[peakIndex - 1] +
    samples[peakIndex + 1] +
    samples[peakIndex - size] +
    samples[peakIndex + size];
  return {
    x: left + radiusPx + meanX,
    y: top + radiusPx + meanY,
    flux,
    fwhmPx: FWHM_PER_SIGMA * Math.sqrt((sum * sum) / sumOfSquares / CORE_AREA_PER_VARIANCE),
    peak,
    background,
    neighborShare: (neighborSum / 4 - background) / peak,
    borderShare: (borderMaximum - background) / peak,
    elongation: getElongation(
      sumXX / sum - meanX * meanX,
      sumYY / sum - meanY * meanY,
      sumXY / sum - meanX * meanY,
    ),
  };
}
