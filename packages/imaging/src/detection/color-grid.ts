import type { PixelPoint } from '@nightdome/contracts';
import type { Frame } from '../frames/frame.ts';
import { PLANE_UNITS_PER_8_BIT_LEVEL } from '../luminance/luminance-plane.ts';

/** About 3° of sky for each cell, which resolves an auroral arc. */
const TARGET_CELL_COUNT = 4096;
const SAMPLES_PER_AXIS = 4;

/** Mean colours of square cells in row order, from 0 to 255. A monochrome frame is grey. */
export interface ColorGrid {
  cellSizePx: number;
  columnCount: number;
  red: Float32Array;
  green: Float32Array;
  blue: Float32Array;
}

export function getCellCenter({ cellSizePx, columnCount }: ColorGrid, cell: number): PixelPoint {
  return {
    x: ((cell % columnCount) + 0.5) * cellSizePx,
    y: (Math.floor(cell / columnCount) + 0.5) * cellSizePx,
  };
}

export function getCellIndex({ cellSizePx, columnCount }: ColorGrid, { x, y }: PixelPoint): number {
  return (
    Math.floor(y / cellSizePx) * columnCount + Math.min(columnCount - 1, Math.floor(x / cellSizePx))
  );
}

export function getCellLuminance({ red, green, blue }: ColorGrid, cell: number): number {
  return (red[cell] + 2 * green[cell] + blue[cell]) / 4;
}

export function createColorGrid({ width, height, channelCount, pixels }: Frame): ColorGrid {
  const cellSizePx = Math.min(
    width,
    height,
    Math.ceil(Math.sqrt((width * height) / TARGET_CELL_COUNT)),
  );
  const columnCount = Math.floor(width / cellSizePx);
  const cellCount = columnCount * Math.floor(height / cellSizePx);
  const [red, green, blue] = [0, 1, 2].map(() => new Float32Array(cellCount));
  const sampleOffsets = Int32Array.from({ length: SAMPLES_PER_AXIS ** 2 }, (_value, index) => {
    const x = Math.floor((((index % SAMPLES_PER_AXIS) + 0.5) * cellSizePx) / SAMPLES_PER_AXIS);
    const y = Math.floor(
      ((Math.floor(index / SAMPLES_PER_AXIS) + 0.5) * cellSizePx) / SAMPLES_PER_AXIS,
    );
    return (y * width + x) * channelCount;
  });
  const channelStep = channelCount === 3 ? 1 : 0;
  const divisor =
    sampleOffsets.length * (pixels.BYTES_PER_ELEMENT === 1 ? 1 : PLANE_UNITS_PER_8_BIT_LEVEL);
  for (let cell = 0; cell < cellCount; cell++) {
    const corner =
      (Math.floor(cell / columnCount) * width + (cell % columnCount)) * cellSizePx * channelCount;
    let redSum = 0;
    let greenSum = 0;
    let blueSum = 0;
    for (let index = 0; index < sampleOffsets.length; index++) {
      const offset = corner + sampleOffsets[index];
      redSum += pixels[offset];
      greenSum += pixels[offset + channelStep];
      blueSum += pixels[offset + 2 * channelStep];
    }
    red[cell] = redSum / divisor;
    green[cell] = greenSum / divisor;
    blue[cell] = blueSum / divisor;
  }
  return { cellSizePx, columnCount, red, green, blue };
}
