import { createLensProjection, RADIANS_PER_DEGREE, type Vector3 } from '@nightdome/astronomy';
import {
  CLOUD_GRID_SIZE,
  type CloudGrid,
  type LensModel,
  type PixelPoint,
} from '@nightdome/contracts';
import { isInsideFrame } from '../plate-solving/source-field.ts';
import { isSkyPixel, type SkyMask } from '../sky-mask/sky-mask.ts';

interface GridPoint {
  cellIndex: number;
  direction: Vector3;
  /** Proportional to the solid angle that the point stands for. */
  weight: number;
}

/** A point of the cloud grid at its position in the frame. */
export interface SkySample extends GridPoint, PixelPoint {}

export interface CloudCover {
  /** Share of the visible sky's solid angle. */
  cloudPct: number;
  cells: CloudGrid['cells'];
}

const gridPointsByDensity = new Map<number, GridPoint[]>();

function createGridPoints(pointsPerCellSide: number): GridPoint[] {
  const size = CLOUD_GRID_SIZE * pointsPerCellSide;
  const points: GridPoint[] = [];
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const eastRad = Math.PI * (0.5 - (column + 0.5) / size);
      const northRad = Math.PI * (0.5 - (row + 0.5) / size);
      const zenithAngleRad = Math.hypot(eastRad, northRad);
      const weight = Math.sin(zenithAngleRad) / zenithAngleRad;
      points.push({
        cellIndex:
          Math.floor(row / pointsPerCellSide) * CLOUD_GRID_SIZE +
          Math.floor(column / pointsPerCellSide),
        direction: [eastRad * weight, northRad * weight, Math.cos(zenithAngleRad)],
        weight,
      });
    }
  }
  return points;
}

/** The grid's points that lie above `minAltitudeDeg` and in the sky mask. */
export function listSkySamples(
  lens: LensModel,
  mask: SkyMask,
  pointsPerCellSide: number,
  minAltitudeDeg: number,
): SkySample[] {
  const points = gridPointsByDensity.get(pointsPerCellSide) ?? createGridPoints(pointsPerCellSide);
  gridPointsByDensity.set(pointsPerCellSide, points);
  const { projectDirection } = createLensProjection(lens);
  const minAltitudeSine = Math.sin(minAltitudeDeg * RADIANS_PER_DEGREE);
  const samples: SkySample[] = [];
  for (const { cellIndex, direction, weight } of points) {
    if (direction[2] < minAltitudeSine) continue;
    const pixel = projectDirection(direction);
    if (isInsideFrame(lens, pixel) && isSkyPixel(mask, pixel.x, pixel.y)) {
      samples.push({ cellIndex, direction, weight, x: pixel.x, y: pixel.y });
    }
  }
  return samples;
}

/** Averages `cloudShares` (0 to 1 for each sample, or null if unknown); null if none is known. */
export function summarizeCloud(
  samples: SkySample[],
  cloudShares: (number | null)[],
): CloudCover | null {
  const weights = new Float64Array(CLOUD_GRID_SIZE ** 2);
  const cloudWeights = new Float64Array(weights.length);
  let totalWeight = 0;
  let totalCloudWeight = 0;
  samples.forEach(({ cellIndex, weight }, index) => {
    const share = cloudShares[index];
    if (share === null) return;
    weights[cellIndex] += weight;
    cloudWeights[cellIndex] += weight * share;
    totalWeight += weight;
    totalCloudWeight += weight * share;
  });
  if (totalWeight === 0) return null;
  return {
    cloudPct: Math.round((1000 * totalCloudWeight) / totalWeight) / 10,
    cells: Array.from(weights, (weight, index) =>
      weight === 0 ? null : Math.round((100 * cloudWeights[index]) / weight),
    ),
  };
}
