import type { Detection } from '@nightdome/contracts';
import { bisect, mean } from 'd3-array';
import { getCellCenter, getCellIndex } from './color-grid.ts';
import { extractRegions } from './connected-regions.ts';
import { getCropBox } from './crop.ts';
import { createDetection, getFrameInterval } from './detection-record.ts';
import type { DiffuseScene } from './diffuse-scene.ts';
import { getQuantile } from './series.ts';

/** With the Sun higher, twilight turns the sky purple and cloud pink. */
const MAX_SUN_ALTITUDE_DEG = -8;
/** Lower limits of the altitude bands. Airglow and lens shading tint a whole band alike. */
const BAND_ALTITUDES_DEG = [2, 15, 35];
/** The colour of a band without aurora, as long as a quarter of it is free. */
const REFERENCE_QUANTILE = 0.25;
/** Added to each level (of 255) so that noise in a black sky has no hue. */
const DARK_LEVELS = { 1: 6, 2: 0.5 } as Record<number, number>;

const MIN_STAR_COUNT = 3;
/** Smaller cells do not average out colour noise. */
const MIN_CELL_SIZE_PX = 3;

/** An oxygen emission line. Excesses are natural logarithms of ratios between channels. */
interface EmissionLine {
  channel: 'green' | 'red';
  getRatio(red: number, green: number, blue: number): number;
  minExcess: number;
  /** Above the reference of the cell's altitude band. */
  minRelativeExcess: number;
  minAreaFraction: number;
  /** Star density in the emission over that of the whole sky. Aurora, unlike cloud, hides none. */
  minStarDensityRatio: number;
}

const EMISSION_LINES: EmissionLine[] = [
  {
    channel: 'green',
    getRatio: (red, green, blue) => green / Math.max(red, blue),
    minExcess: 0.18,
    minRelativeExcess: 0.18,
    minAreaFraction: 0.003,
    minStarDensityRatio: 0,
  },
  {
    channel: 'red',
    // Sodium lamps and twilight are orange: their green exceeds their blue, which cancels the red.
    getRatio: (red, green, blue) => (red * Math.min(green, blue)) / (green * green),
    minExcess: 0.25,
    minRelativeExcess: 0.25,
    minAreaFraction: 0.02,
    minStarDensityRatio: 0.3,
  },
];

function groupCellsByAltitude({ geometry, grid, skyCells }: DiffuseScene): number[][] {
  const bands = BAND_ALTITUDES_DEG.map((): number[] => []);
  for (const cell of skyCells) {
    bands[bisect(BAND_ALTITUDES_DEG, geometry.getAltitudeDeg(getCellCenter(grid, cell))) - 1]?.push(
      cell,
    );
  }
  return bands;
}

/** The excess of `line` in each sky cell; null when too few reach its minimum to form a region. */
function measureExcesses(
  { context, grid, skyCells }: DiffuseScene,
  line: EmissionLine,
): Float64Array | null {
  const { red, green, blue } = grid;
  const darkLevel = DARK_LEVELS[context.input.frame.pixels.BYTES_PER_ELEMENT];
  const minRatio = Math.exp(line.minExcess);
  const ratios = new Float64Array(green.length);
  let coloredCount = 0;
  for (const cell of skyCells) {
    ratios[cell] = line.getRatio(
      red[cell] + darkLevel,
      green[cell] + darkLevel,
      blue[cell] + darkLevel,
    );
    if (ratios[cell] >= minRatio) coloredCount++;
  }
  return coloredCount < line.minAreaFraction * skyCells.length ? null : ratios.map(Math.log);
}

/** For each cell that has the colour of `line` and added light, its excess over its band; else 0. */
function measureEmission(
  scene: DiffuseScene,
  line: EmissionLine,
  cellExcesses: Float64Array,
): Float32Array {
  const levels = scene.grid[line.channel];
  const emission = new Float32Array(levels.length);
  for (const cells of groupCellsByAltitude(scene)) {
    const excesses = cells.map((cell) => cellExcesses[cell]);
    if (excesses.every((excess) => excess < line.minExcess)) continue;
    const referenceExcess = getQuantile(excesses, REFERENCE_QUANTILE);
    const referenceLevel = getQuantile(
      cells.map((cell) => levels[cell]),
      REFERENCE_QUANTILE,
    );
    const minExcess = Math.max(line.minExcess, referenceExcess + line.minRelativeExcess);
    cells.forEach((cell, index) => {
      if (excesses[index] >= minExcess && levels[cell] > referenceLevel)
        emission[cell] = excesses[index] - referenceExcess;
    });
  }
  return emission;
}

function getStarDensityRatio(
  { context: { stars }, grid, skyCells }: DiffuseScene,
  cells: readonly number[],
): number {
  const cellSet = new Set(cells);
  const starCount = stars.filter((star) => cellSet.has(getCellIndex(grid, star))).length;
  return starCount < MIN_STAR_COUNT
    ? 0
    : (starCount / cells.length) * (skyCells.length / stars.length);
}

/** Reports the frame when a part of its sky shines in the green or the red line of oxygen. */
export function detectAurora(scene: DiffuseScene): Detection | null {
  const { context, grid, skyCells } = scene;
  const { input, sun, isDark } = context;
  if (!isDark || (sun !== null && sun.altitudeDeg > MAX_SUN_ALTITUDE_DEG)) return null;
  if (input.frame.channelCount === 1 || grid.cellSizePx < MIN_CELL_SIZE_PX) return null;

  const litCells = EMISSION_LINES.flatMap((line) => {
    const excesses = measureExcesses(scene, line);
    if (!excesses) return [];
    const emission = measureEmission(scene, line, excesses);
    const regions = extractRegions(new Uint8Array(emission.map(Math.sign)), grid.columnCount);
    return regions
      .filter((cells) => cells.length >= line.minAreaFraction * skyCells.length)
      .filter((cells) => getStarDensityRatio(scene, cells) >= line.minStarDensityRatio)
      .flatMap((cells) =>
        cells.map((cell) => ({ ...getCellCenter(grid, cell), excess: emission[cell] })),
      );
  });
  const meanExcess = mean(litCells, ({ excess }) => excess);
  if (meanExcess === undefined) return null;
  const confidence = Math.min(0.95, 0.4 + meanExcess);
  return createDetection(
    input,
    { type: 'aurora', confidence },
    getFrameInterval(input),
    getCropBox(input.frame, litCells),
  );
}
