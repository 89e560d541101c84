import { WASM_BASE64 } from '../kernels/generated/peaks.ts';
import { instantiateKernel, reserveScratch } from '../kernels/kernel-runtime.ts';
import { TILE_SIZE_PX } from '../luminance/background-map.ts';
import type { LuminancePlane } from '../luminance/luminance-plane.ts';

/** With the ring's own noise, about 5σ: a few false peaks in a million pixels. */
const THRESHOLD_PER_ROUGHNESS = 4.6;
const PEAK_CAPACITY = 0xffff;
const MIN_PLANE_SIZE_PX = 2 * TILE_SIZE_PX;

/** A local maximum of the smoothed plane, in plane pixels. */
export interface Peak {
  x: number;
  y: number;
  /** Height above its surroundings, in plane units. */
  contrast: number;
}

export interface PeakSearch {
  /** Highest contrast first. */
  peaks: Peak[];
  /** The lowest detectable contrast in each background tile. */
  thresholds: Uint16Array;
}

const kernel = instantiateKernel<{
  smoothPlane(plane: number, width: number, height: number): void;
  computeThresholds(...parameters: number[]): void;
  findPeaks(...parameters: number[]): number;
}>(WASM_BASE64);

export function findPeaks(
  { width, height, values }: LuminancePlane,
  minContrast: number,
  maxPeakCount: number,
): PeakSearch {
  const tileCount = Math.ceil(width / TILE_SIZE_PX) * Math.ceil(height / TILE_SIZE_PX);
  if (Math.min(width, height) < MIN_PLANE_SIZE_PX) {
    return { peaks: [], thresholds: new Uint16Array(tileCount) };
  }
  const regions = reserveScratch(2 * width * (height + 2), 2 * tileCount, 6 * PEAK_CAPACITY);
  const [smoothed, thresholds, records] = regions.map(
    ({ buffer, byteOffset, length }) => new Uint16Array(buffer, byteOffset, length / 2),
  );
  smoothed.set(values, 2 * width);
  kernel.smoothPlane(smoothed.byteOffset + 4 * width, width, height);
  const layout = [smoothed.byteOffset, width, height, TILE_SIZE_PX];
  kernel.computeThresholds(...layout, THRESHOLD_PER_ROUGHNESS, minContrast, thresholds.byteOffset);
  const count = kernel.findPeaks(
    ...layout,
    thresholds.byteOffset,
    records.byteOffset,
    PEAK_CAPACITY,
  );

  // Contrast in the high half and record index in the low half sort without a comparator.
  const sortKeys = new Uint32Array(count).map(
    (_key, index) => (records[3 * index + 2] << 16) | index,
  );
  const peaks = Array.from(sortKeys.sort().reverse().subarray(0, maxPeakCount), (key) => {
    const offset = 3 * (key & 0xffff);
    return { x: records[offset], y: records[offset + 1], contrast: records[offset + 2] };
  });
  return { peaks, thresholds: thresholds.slice() };
}
