import { clampValue } from '@nightdome/astronomy';
import type { LuminancePlane } from './luminance-plane.ts';
import { selectRank } from './order-statistics.ts';

/** Edge of a background tile, in plane pixels. */
export const TILE_SIZE_PX = 32;
const SAMPLES_PER_AXIS = 7;
const SAMPLE_COUNT = SAMPLES_PER_AXIS ** 2;
/** Demosaicing and compression correlate the noise of closer pixels. */
const NOISE_LAG_PX = 3;
/** Differences beyond this multiple of their mean come from stars and edges. */
const NOISE_CLIP_FACTOR = 3;
/** σ of one pixel divided by the clipped mean absolute difference of two. */
const SIGMA_PER_DIFFERENCE = 0.92;

/** Sky level and pixel noise in plane units, for tiles of `TILE_SIZE_PX`² in row order. */
export interface BackgroundMap {
  columnCount: number;
  rowCount: number;
  /** Median. */
  levels: Float32Array;
  /** Standard deviation of one plane pixel; 0 in a clipped or perfectly flat tile. */
  noises: Float32Array;
}

function estimateNoise(differences: Int32Array): number {
  let sum = 0;
  for (let index = 0; index < SAMPLE_COUNT; index++) sum += differences[index];
  const limit = (NOISE_CLIP_FACTOR * sum) / SAMPLE_COUNT;
  let count = SAMPLE_COUNT;
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    if (differences[index] <= limit) continue;
    sum -= differences[index];
    count--;
  }
  return (SIGMA_PER_DIFFERENCE * sum) / count;
}

export function createBackgroundMap({ width, height, values }: LuminancePlane): BackgroundMap {
  const columnCount = Math.ceil(width / TILE_SIZE_PX);
  const rowCount = Math.ceil(height / TILE_SIZE_PX);
  const levels = new Float32Array(columnCount * rowCount);
  const noises = new Float32Array(levels.length);
  const samples = new Int32Array(SAMPLE_COUNT);
  const differences = new Int32Array(SAMPLE_COUNT);
  const columns = listSamplePositions(columnCount, width);
  const rows = listSamplePositions(rowCount, height);

  for (let tile = 0; tile < levels.length; tile++) {
    const firstColumn = (tile % columnCount) * SAMPLES_PER_AXIS;
    const firstRow = Math.floor(tile / columnCount) * SAMPLES_PER_AXIS;
    let count = 0;
    for (let row = firstRow; row < firstRow + SAMPLES_PER_AXIS; row++) {
      const rowStart = rows[row] * width;
      for (let column = firstColumn; column < firstColumn + SAMPLES_PER_AXIS; column++) {
        const x = columns[column];
        const value = values[rowStart + x];
        const neighborX = x >= NOISE_LAG_PX ? x - NOISE_LAG_PX : (x + NOISE_LAG_PX) % width;
        samples[count] = value;
        differences[count++] = Math.abs(value - values[rowStart + neighborX]);
      }
    }
    levels[tile] = selectRank(samples, SAMPLE_COUNT, SAMPLE_COUNT >> 1);
    noises[tile] = estimateNoise(differences);
  }
  return { columnCount, rowCount, levels, noises };
}

/** `SAMPLES_PER_AXIS` evenly spaced coordinates for each tile along one axis of `lengthPx`. */
function listSamplePositions(tileCount: number, lengthPx: number): Int32Array {
  return Int32Array.from({ length: tileCount * SAMPLES_PER_AXIS }, (_value, index) => {
    const start = Math.floor(index / SAMPLES_PER_AXIS) * TILE_SIZE_PX;
    const size = Math.min(TILE_SIZE_PX, lengthPx - start);
    return start + (((index % SAMPLES_PER_AXIS) + 0.5) * size) / SAMPLES_PER_AXIS;
  });
}

/** Index of the tile nearest to the plane pixel (`x`, `y`). */
export function getTileIndex(
  { columnCount, rowCount }: BackgroundMap,
  x: number,
  y: number,
): number {
  return (
    clampValue(Math.floor(y / TILE_SIZE_PX), 0, rowCount - 1) * columnCount +
    clampValue(Math.floor(x / TILE_SIZE_PX), 0, columnCount - 1)
  );
}
