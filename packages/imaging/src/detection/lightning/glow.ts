import { greatest, mean, sum } from 'd3-array';
import { linearizeLevel } from '../../luminance/tone-curve.ts';
import { PLANE_UNITS_PER_8_BIT_LEVEL } from '../../luminance/luminance-plane.ts';
import { type ColorGrid, getCellLuminance } from '../color-grid.ts';
import { extractRegions } from '../connected-regions.ts';
import { getQuantile } from '../series.ts';

/** Added to each level (of 255) so that noise in a black sky gives no large ratio. */
const DARK_LEVEL = 8;
/** The least brightened part of the sky shows the change of exposure. */
const EXPOSURE_QUANTILE = 0.15;
/** Gains are natural logarithms of level ratios. */
const MIN_CELL_GAIN = 0.05;
const MIN_AREA_FRACTION = 0.04;
/** Moving cloud darkens some cells as it brightens others; a flash only adds light. */
const MAX_DARKENING_RATIO = 0.25;

/** A connected part of the sky that is brighter in one image than in another. */
export interface Glow {
  cells: number[];
  peakCell: number;
  /** Mean gain of `cells` beyond the gain that the whole sky shares. */
  gain: number;
  /** Blue divided by red of the added light. */
  blueRatio: number;
  /** Green of the added light divided by the larger of its red and blue. */
  greenRatio: number;
}

function getCellGain(grid: ColorGrid, baseline: ColorGrid, cell: number): number {
  return Math.log(
    (getCellLuminance(grid, cell) + DARK_LEVEL) / (getCellLuminance(baseline, cell) + DARK_LEVEL),
  );
}

export function getMeanGain(
  grid: ColorGrid,
  baseline: ColorGrid,
  cells: readonly number[],
): number {
  return mean(cells, (cell) => getCellGain(grid, baseline, cell)) ?? 0;
}

/** Mean absolute gain, in which brightening and darkening do not cancel. */
export function getMeanChange(
  grid: ColorGrid,
  baseline: ColorGrid,
  cells: readonly number[],
): number {
  return mean(cells, (cell) => Math.abs(getCellGain(grid, baseline, cell))) ?? 0;
}

function sumAddedLight(
  levels: Float32Array,
  baselineLevels: Float32Array,
  cells: readonly number[],
): number {
  const getLight = (level: number): number =>
    linearizeLevel(level * PLANE_UNITS_PER_8_BIT_LEVEL, 'srgb');
  return sum(cells, (cell) => getLight(levels[cell]) - getLight(baselineLevels[cell]));
}

/** The limits of `findGlow` for all brightened cells together, which most frames already fail. */
function mayHoldGlow(gains: readonly number[], minCellCount: number): boolean {
  let litCount = 0;
  let brightening = 0;
  let darkening = 0;
  for (const gain of gains) {
    if (gain < 0) darkening -= gain;
    if (gain < MIN_CELL_GAIN) continue;
    litCount++;
    brightening += gain;
  }
  return litCount >= minCellCount && darkening <= MAX_DARKENING_RATIO * brightening;
}

/** The largest area that has gained light since `baseline`, apart from a change of exposure. */
export function findGlow(
  grid: ColorGrid,
  baseline: ColorGrid,
  skyCells: readonly number[],
): Glow | null {
  const gains = skyCells.map((cell) => getCellGain(grid, baseline, cell));
  const minCellCount = Math.max(1, MIN_AREA_FRACTION * skyCells.length);
  if (!mayHoldGlow(gains, minCellCount)) return null;

  const skyGain = getQuantile(gains, EXPOSURE_QUANTILE);
  const isLit = new Uint8Array(grid.green.length);
  skyCells.forEach((cell, index) => {
    if (gains[index] >= Math.max(0, skyGain) + MIN_CELL_GAIN) isLit[cell] = 1;
  });
  const cells = greatest(extractRegions(isLit, grid.columnCount), (region) => region.length) ?? [];
  if (cells.length < minCellCount) return null;

  const gain = getMeanGain(grid, baseline, cells) - Math.max(0, skyGain);
  const darkening = sum(gains, (cellGain) => Math.max(0, Math.max(0, skyGain) - cellGain));
  if (darkening > MAX_DARKENING_RATIO * gain * cells.length) return null;
  const [red, green, blue] = (['red', 'green', 'blue'] as const).map((channel) =>
    Math.max(1, sumAddedLight(grid[channel], baseline[channel], cells)),
  );
  return {
    cells,
    peakCell:
      greatest(cells, (cell) => getCellLuminance(grid, cell) - getCellLuminance(baseline, cell)) ??
      cells[0],
    gain,
    blueRatio: blue / red,
    greenRatio: green / Math.max(red, blue),
  };
}
