import { greatest } from 'd3-array';
import { extractRegions } from '../detection/connected-regions.ts';
import { type LuminancePlane, PLANE_UNITS_PER_8_BIT_LEVEL } from '../luminance/luminance-plane.ts';
import { selectRank } from '../luminance/order-statistics.ts';
import { createSkyMask, type MaskLayout, type SkyMask } from './sky-mask.ts';

const CELLS_ON_LONG_SIDE = 96;
/** Ground and border stay below this share of the way from black to the darker parts of the sky. */
const SKY_LEVEL_SHARE = 0.4;
/** The darkest cells of a frame that is cropped to the sky are brighter than this. */
const MAX_BLACK_LEVEL = 24 * PLANE_UNITS_PER_8_BIT_LEVEL;
/** A smaller bright region is a lamp or the Moon in a black sky, not the sky itself. */
const MIN_SKY_AREA_SHARE = 0.12;

/** The second darkest of four samples in each cell, which ignores stars and thin text. */
function sampleCellLevels(plane: LuminancePlane, layout: MaskLayout): Int32Array {
  const { width, height, values } = plane;
  const size = layout.cellSizePx / plane.binFactor;
  const levels = new Int32Array(layout.columnCount * layout.rowCount);
  for (let row = 0; row < layout.rowCount; row++) {
    const upper = Math.min(Math.floor((row + 0.25) * size), height - 1) * width;
    const lower = Math.min(Math.floor((row + 0.75) * size), height - 1) * width;
    for (let column = 0; column < layout.columnCount; column++) {
      const left = Math.min(Math.floor((column + 0.25) * size), width - 1);
      const right = Math.min(Math.floor((column + 0.75) * size), width - 1);
      const a = values[upper + left];
      const b = values[upper + right];
      const c = values[lower + left];
      const d = values[lower + right];
      levels[row * layout.columnCount + column] = Math.min(
        Math.max(Math.min(a, b), Math.min(c, d)),
        Math.min(Math.max(a, b), Math.max(c, d)),
      );
    }
  }
  return levels;
}

function findSkyThreshold(levels: Int32Array, { columnCount, rowCount }: MaskLayout): number {
  const reach = Math.max(1, Math.min(columnCount, rowCount) / 4);
  const central = levels.filter(
    (_level, index) =>
      Math.abs((index % columnCount) - columnCount / 2) <= reach &&
      Math.abs(index / columnCount - rowCount / 2) <= reach,
  );
  const skyLevel = selectRank(central, central.length, central.length >> 3);
  const darkestLevel = selectRank(levels.slice(), levels.length, levels.length >> 4);
  const blackLevel = Math.min(darkestLevel, MAX_BLACK_LEVEL);
  return blackLevel + SKY_LEVEL_SHARE * (skyLevel - blackLevel);
}

/** The sky of one frame: its largest bright region, with enclosed dark cloud filled in. */
export function segmentSky(plane: LuminancePlane): SkyMask {
  const size = Math.ceil(Math.max(plane.width, plane.height) / CELLS_ON_LONG_SIDE);
  const columnCount = Math.ceil(plane.width / size);
  const rowCount = Math.ceil(plane.height / size);
  const layout = { cellSizePx: size * plane.binFactor, columnCount, rowCount };
  const levels = sampleCellLevels(plane, layout);
  const threshold = findSkyThreshold(levels, layout);
  const cells = new Uint8Array(levels.length).map((_cell, index) =>
    Number(levels[index] >= threshold),
  );

  const sky = greatest(extractRegions(cells, columnCount), ({ length }) => length) ?? [];
  if (sky.length < MIN_SKY_AREA_SHARE * cells.length) return createSkyMask(layout, cells.fill(1));
  for (const index of sky) cells[index] = 1;

  const isOnEdge = (index: number): boolean =>
    index < columnCount || index >= cells.length - columnCount || (index + 1) % columnCount < 2;
  const darkCells = cells.map((cell) => 1 - cell);
  for (const region of extractRegions(darkCells, columnCount)) {
    if (!region.some(isOnEdge)) for (const index of region) cells[index] = 1;
  }
  return createSkyMask(layout, cells);
}
