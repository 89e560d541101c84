/**
 * Geometry of a flat cloud layer, on which wind is a uniform translation. Coordinates are in units
 * of the layer's unknown height, along the cloud grid's columns (x) and rows (y).
 */
import { RADIANS_PER_DEGREE } from '@nightdome/astronomy';
import { CLOUD_GRID_SIZE } from '@nightdome/contracts';
import { range } from 'd3-array';

/** Nearer the horizon a camera sees the sides of clouds, and haze. */
const MAX_ZENITH_ANGLE_RAD = 80 * RADIANS_PER_DEGREE;
export const PLANE_RADIUS = Math.tan(MAX_ZENITH_ANGLE_RAD);
/** Resolves half a grid cell at the zenith. */
const LOOKUP_SIZE = 256;
const LOOKUP_SCALE = LOOKUP_SIZE / (2 * PLANE_RADIUS);

export const UNKNOWN_CLOUD = -1;

/** A cloud grid at one time, with `UNKNOWN_CLOUD` where no sky is visible. */
export interface CloudSnapshot {
  timeMs: number;
  cells: Int8Array;
}

export interface PlaneVector {
  x: number;
  y: number;
}

export interface PlaneCell extends PlaneVector {
  index: number;
  /** Proportional to the cell's solid angle. */
  weight: number;
}

export const PLANE_CELLS: readonly PlaneCell[] = range(CLOUD_GRID_SIZE ** 2).flatMap((index) => {
  const xRad = Math.PI * (((index % CLOUD_GRID_SIZE) + 0.5) / CLOUD_GRID_SIZE - 0.5);
  const yRad = Math.PI * ((Math.floor(index / CLOUD_GRID_SIZE) + 0.5) / CLOUD_GRID_SIZE - 0.5);
  const zenithAngleRad = Math.hypot(xRad, yRad);
  if (zenithAngleRad > MAX_ZENITH_ANGLE_RAD) return [];
  const scale = Math.tan(zenithAngleRad) / zenithAngleRad;
  return {
    index,
    x: xRad * scale,
    y: yRad * scale,
    weight: Math.sin(zenithAngleRad) / zenithAngleRad,
  };
});

const CELL_INDEX_LOOKUP = new Uint16Array(LOOKUP_SIZE ** 2).map((_value, index) => {
  const x = ((index % LOOKUP_SIZE) + 0.5) / LOOKUP_SCALE - PLANE_RADIUS;
  const y = (Math.floor(index / LOOKUP_SIZE) + 0.5) / LOOKUP_SCALE - PLANE_RADIUS;
  const radius = Math.sqrt(x * x + y * y);
  const scale = Math.atan(radius) / radius / Math.PI;
  const row = Math.floor((y * scale + 0.5) * CLOUD_GRID_SIZE);
  return row * CLOUD_GRID_SIZE + Math.floor((x * scale + 0.5) * CLOUD_GRID_SIZE);
});

/** Cloud percentage at a point of the plane, or `UNKNOWN_CLOUD`. */
export function sampleCloud(cells: Int8Array, x: number, y: number): number {
  if (x * x + y * y >= PLANE_RADIUS * PLANE_RADIUS) return UNKNOWN_CLOUD;
  const row = ((y + PLANE_RADIUS) * LOOKUP_SCALE) | 0;
  return cells[CELL_INDEX_LOOKUP[row * LOOKUP_SIZE + (((x + PLANE_RADIUS) * LOOKUP_SCALE) | 0)]];
}

export function listVisibleCells({ cells }: CloudSnapshot): PlaneCell[] {
  return PLANE_CELLS.filter(({ index }) => cells[index] !== UNKNOWN_CLOUD);
}

/** Mean of `getValue` by solid angle; NaN for no cells. */
export function averageCells(
  planeCells: PlaneCell[],
  getValue: (cell: PlaneCell) => number,
): number {
  let weightSum = 0;
  let valueSum = 0;
  for (const cell of planeCells) {
    weightSum += cell.weight;
    valueSum += cell.weight * getValue(cell);
  }
  return valueSum / weightSum;
}
