import { clampValue } from '@nightdome/astronomy';
import { WASM_BASE64 } from '../kernels/generated/background.ts';
import { instantiateKernel, reserveScratch } from '../kernels/kernel-runtime.ts';
import type { LuminancePlane } from './luminance-plane.ts';

/** Edge of a background tile, in plane pixels. */
export const TILE_SIZE_PX = 32;
const SAMPLE_SPACE_BYTES = 256;

const kernel = instantiateKernel<{ measureTiles(...parameters: number[]): void }>(WASM_BASE64);

/** Sky level and pixel noise in plane units, for tiles of `TILE_SIZE_PX`² in row order. */
export interface BackgroundMap {
  columnCount: number;
  rowCount: number;
  /** Median. */
  levels: Float32Array;
  /** Standard deviation of one plane pixel; 0 in a clipped or perfectly flat tile. */
  noises: Float32Array;
}

export function createBackgroundMap({ width, height, values }: LuminancePlane): BackgroundMap {
  const columnCount = Math.ceil(width / TILE_SIZE_PX);
  const rowCount = Math.ceil(height / TILE_SIZE_PX);
  const mapBytes = columnCount * rowCount * Float32Array.BYTES_PER_ELEMENT;
  const [plane, levels, noises, samples] = reserveScratch(
    values.byteLength,
    mapBytes,
    mapBytes,
    SAMPLE_SPACE_BYTES,
  );
  new Uint16Array(plane.buffer, plane.byteOffset).set(values);
  kernel.measureTiles(
    plane.byteOffset,
    width,
    height,
    TILE_SIZE_PX,
    levels.byteOffset,
    noises.byteOffset,
    samples.byteOffset,
  );
  return {
    columnCount,
    rowCount,
    levels: new Float32Array(levels.slice().buffer),
    noises: new Float32Array(noises.slice().buffer),
  };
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
