import {
  createLensProjection,
  getCameraAxes,
  getDotProduct,
  getLensRadiusPx,
  getRadialScalePxPerRad,
  type Vector3,
} from '@nightdome/astronomy';
import { createDirectionSet, type DirectionSet } from '../direction-set.ts';
import type { SkySettings } from '../types.ts';

/** Sine of the lowest sampled altitude, which lies outside the image circle. */
const MIN_UP = -0.12;

/** The coarse pixel grid on which smooth layers are evaluated before interpolation. */
export interface SamplingGrid {
  cellPx: number;
  columnCount: number;
  rowCount: number;
  /** Direction of each node in row order; null outside the image circle. */
  nodesEnu: (Vector3 | null)[];
  /** The non-null nodes. */
  directions: DirectionSet;
  /** Node index of each entry of `directions`. */
  nodeIndices: Int32Array;
  /** Response to uniform radiance for each entry of `directions`; 1 on the optical axis. */
  flatField: Float32Array;
}

/** Fraction of a point source's light that passes the lens, by the cosine of its axis angle. */
export function getLensThroughput(axisCosine: number, vignetting: number): number {
  return Math.max(0, 1 - vignetting * (1 - axisCosine));
}

export function createSamplingGrid({ lens, vignetting, extinctionMag }: SkySettings): SamplingGrid {
  const cellPx = Math.max(2, Math.round(Math.sqrt(Math.min(lens.width, lens.height)) / 7));
  const columnCount = Math.ceil(lens.width / cellPx) + 1;
  const rowCount = Math.ceil(lens.height / cellPx) + 1;
  const projection = createLensProjection(lens);
  const opticalAxis = getCameraAxes(lens)[2];

  const nodesEnu = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const x = (index % columnCount) * cellPx;
    const direction = projection.unprojectPixel({ x, y: Math.floor(index / columnCount) * cellPx });
    return direction && direction[2] > MIN_UP ? direction : null;
  });
  const directionsEnu = nodesEnu.filter((direction) => direction !== null);
  const flatField = directionsEnu.map((direction) => {
    const axisCosine = Math.min(1, getDotProduct(direction, opticalAxis));
    const angleRad = Math.max(1e-6, Math.acos(axisCosine));
    const relativeSolidAngle =
      (lens.focalPx ** 2 * Math.sin(angleRad)) /
      (getLensRadiusPx(lens, angleRad) * getRadialScalePxPerRad(lens, angleRad));
    return getLensThroughput(axisCosine, vignetting) * relativeSolidAngle;
  });

  return {
    cellPx,
    columnCount,
    rowCount,
    nodesEnu,
    directions: createDirectionSet(directionsEnu, extinctionMag),
    nodeIndices: new Int32Array([...nodesEnu.keys()].filter((index) => nodesEnu[index])),
    flatField: new Float32Array(flatField),
  };
}
