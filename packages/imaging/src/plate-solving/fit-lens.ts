import { adjustLens, createLensProjection } from '@nightdome/astronomy';
import type { LensModel, PixelPoint } from '@nightdome/contracts';
import { median } from 'd3-array';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import {
  getPositionSigmaPx,
  linearizeLens,
  packLens,
  PARAMETER_COUNT,
  TYPICAL_RADIAL_TERMS,
  unpackLens,
} from './lens-parameters.ts';
import type { SkyStar } from './sky-stars.ts';
import { getSquaredDistance } from './source-field.ts';

const ITERATION_COUNT = 3;
/** A match at this multiple of the median residual has half the weight. */
const OUTLIER_SCALE = 3;

export interface StarMatch<Point extends PixelPoint = PixelPoint> {
  star: SkyStar;
  source: Point;
}

/** A Gaussian belief about a lens: its mean and the inverse covariance of its parameters. */
export interface LensEstimate {
  lens: LensModel;
  information: number[][];
}

/** What holds for any upward-looking fisheye before a star is matched. */
export function createFisheyePrior(seedLens: LensModel): LensEstimate {
  const sigmas = packLens(
    adjustLens(seedLens, {
      centerX: seedLens.width,
      centerY: seedLens.height,
      focalPx: seedLens.focalPx,
      aspectRatio: 0.015,
      azimuthOffsetDeg: 90,
      tiltEastDeg: 7,
      tiltNorthDeg: 7,
      radialTerms: [0.04, 0.008, 0.002],
    }),
  );
  return {
    lens: adjustLens(seedLens, {
      tiltEastDeg: 0,
      tiltNorthDeg: 0,
      radialTerms: TYPICAL_RADIAL_TERMS,
    }),
    information: Matrix.diag(sigmas.map((sigma) => sigma ** -2)).to2DArray(),
  };
}

export function listSquaredResiduals(lens: LensModel, matches: StarMatch[]): number[] {
  const { projectDirection } = createLensProjection(lens);
  return matches.map(({ star, source }) =>
    getSquaredDistance(projectDirection(star.apparentEnu), source),
  );
}

/** Covariance of the parameters, in row order. */
export function getCovariance({ information }: LensEstimate): Float64Array {
  const inverse = new CholeskyDecomposition(information).solve(Matrix.eye(PARAMETER_COUNT));
  return new Float64Array(inverse.to1DArray());
}

/** One Gauss-Newton step with Cauchy weights. */
function improveLens(
  lens: LensModel,
  matches: StarMatch[],
  prior: LensEstimate,
): LensEstimate | null {
  const variance = getPositionSigmaPx(lens) ** 2;
  const medianSquare = median(listSquaredResiduals(lens, matches)) ?? 0;
  const outlierSquare = OUTLIER_SCALE ** 2 * Math.max(medianSquare, 0.01);
  const parameters = packLens(lens);
  const priorOffsets = packLens(prior.lens).map((value, index) => value - parameters[index]);
  const information = prior.information.map((row) => [...row]);
  const gradient = information.map((row) =>
    row.reduce((total, value, index) => total + value * priorOffsets[index], 0),
  );

  const { gradientX, gradientY, projectDirection } = linearizeLens(lens);
  for (const { star, source } of matches) {
    const predicted = projectDirection(star.apparentEnu);
    const weight = 1 / variance / (1 + getSquaredDistance(source, predicted) / outlierSquare);
    for (let row = 0; row < PARAMETER_COUNT; row++) {
      const weightedX = weight * gradientX[row];
      const weightedY = weight * gradientY[row];
      gradient[row] += weightedX * (source.x - predicted.x) + weightedY * (source.y - predicted.y);
      const values = information[row];
      for (let column = 0; column <= row; column++) {
        values[column] += weightedX * gradientX[column] + weightedY * gradientY[column];
      }
    }
  }
  for (let row = 0; row < PARAMETER_COUNT; row++) {
    for (let column = 0; column < row; column++)
      information[column][row] = information[row][column];
  }

  if (!gradient.every(Number.isFinite)) return null;
  const decomposition = new CholeskyDecomposition(information);
  if (!decomposition.isPositiveDefinite()) return null;
  const step = decomposition.solve(Matrix.columnVector(gradient));
  const improved = parameters.map((value, index) => value + step.get(index, 0));
  return { lens: unpackLens(lens, improved), information };
}

/** The most probable lens near `initialLens`, given `matches` and `prior`; null on divergence. */
export function fitLens(
  initialLens: LensModel,
  matches: StarMatch[],
  prior: LensEstimate,
): LensEstimate | null {
  let estimate: LensEstimate | null = { lens: initialLens, information: prior.information };
  for (let iteration = 0; estimate && iteration < ITERATION_COUNT; iteration++) {
    estimate = improveLens(estimate.lens, matches, prior);
  }
  return estimate;
}
