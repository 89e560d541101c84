import { createLensProjection, RADIANS_PER_DEGREE } from '@nightdome/astronomy';
import type { LensModel, PixelPoint } from '@nightdome/contracts';
import { getCovariance, type LensEstimate, type StarMatch } from './fit-lens.ts';
import { getPositionSigmaPx, linearizeLens, PARAMETER_COUNT } from './lens-parameters.ts';
import type { SkyStar } from './sky-stars.ts';
import { isInsideFrame, type SourceField } from './source-field.ts';

/** Chance that a catalog star is detected. It is low, so that a mostly cloudy sky still counts. */
const DETECTION_PROBABILITY = 0.3;
/** A flaw in the dome displaces some stars further than a smooth lens model can follow. */
const DISPLACED_STAR_SHARE = 0.2;
const DISPLACEMENT_SIGMA_RAD = 0.22 * RADIANS_PER_DEGREE;
const SEARCH_SIGMAS = 3;
/** A less certain prediction cannot single out a source. */
const MAX_SIGMA_DEG = 1.5;
const MIN_LIKELIHOOD_RATIO = 3;

/** A predicted position with its covariance in px². */
interface Prediction extends PixelPoint {
  varianceX: number;
  varianceY: number;
  covariance: number;
}

export interface Matching<Point extends PixelPoint = PixelPoint> {
  /** Brightest star first. */
  matches: StarMatch<Point>[];
  /** Natural logarithm of the odds against chance, at the most favourable limiting magnitude. */
  evidence: number;
}

/** Evidence from one star whose best source is `likelihoodRatio` times likelier than chance. */
export function getStarEvidence(likelihoodRatio: number): number {
  return Math.log(1 - DETECTION_PROBABILITY + DETECTION_PROBABILITY * likelihoodRatio);
}

function getProbabilityDensity(
  prediction: Prediction,
  addedVariance: number,
  point: PixelPoint,
): number {
  const { covariance } = prediction;
  const varianceX = prediction.varianceX + addedVariance;
  const varianceY = prediction.varianceY + addedVariance;
  const x = point.x - prediction.x;
  const y = point.y - prediction.y;
  const determinant = varianceX * varianceY - covariance * covariance;
  const distance = (varianceY * x * x - 2 * covariance * x * y + varianceX * y * y) / determinant;
  return Math.exp(-distance / 2) / (2 * Math.PI * Math.sqrt(determinant));
}

function matchPredictions<Point extends PixelPoint>(
  lens: LensModel,
  stars: SkyStar[],
  field: SourceField<Point>,
  predictStar: (star: SkyStar) => Prediction | null,
): Matching<Point> {
  const displacementVariance = (DISPLACEMENT_SIGMA_RAD * lens.focalPx) ** 2;
  const isTaken = new Uint8Array(field.points.length);
  const matches: StarMatch<Point>[] = [];
  let runningEvidence = 0;
  let evidence = 0;
  for (const star of stars) {
    const prediction = predictStar(star);
    if (!prediction || !isInsideFrame(field.size, prediction)) continue;
    const { varianceX, varianceY, covariance } = prediction;
    const sigmaPx = Math.sqrt(
      Math.max(varianceX, varianceY) + Math.abs(covariance) + displacementVariance,
    );
    let bestRank = -1;
    let bestRatio = 0;
    for (const rank of field.findRanksNear(prediction, SEARCH_SIGMAS * sigmaPx)) {
      if (isTaken[rank]) continue;
      const point = field.points[rank];
      const density =
        (1 - DISPLACED_STAR_SHARE) * getProbabilityDensity(prediction, 0, point) +
        DISPLACED_STAR_SHARE * getProbabilityDensity(prediction, displacementVariance, point);
      const ratio = density / field.densities[rank];
      if (ratio <= bestRatio) continue;
      bestRank = rank;
      bestRatio = ratio;
    }
    runningEvidence += getStarEvidence(bestRatio);
    evidence = Math.max(evidence, runningEvidence);
    if (bestRatio < MIN_LIKELIHOOD_RATIO) continue;
    isTaken[bestRank] = 1;
    matches.push({ star, source: field.points[bestRank] });
  }
  return { matches, evidence };
}

/** Pairs `stars` with the sources at which `lens` puts them. */
export function matchStars<Point extends PixelPoint>(
  lens: LensModel,
  stars: SkyStar[],
  field: SourceField<Point>,
): Matching<Point> {
  const { projectDirection } = createLensProjection(lens);
  const variance = getPositionSigmaPx(lens) ** 2;
  return matchPredictions(lens, stars, field, ({ apparentEnu }) => {
    const { x, y } = projectDirection(apparentEnu);
    return { x, y, varianceX: variance, varianceY: variance, covariance: 0 };
  });
}

/** Propagates the uncertainty of `estimate` to each star, and adds `variance` on both axes. */
export function createStarPredictor(
  estimate: LensEstimate,
  variance: number,
): (star: SkyStar) => Prediction {
  const { gradientX, gradientY, projectDirection } = linearizeLens(estimate.lens);
  const parameterCovariance = getCovariance(estimate);
  return ({ apparentEnu }) => {
    const { x, y } = projectDirection(apparentEnu);
    let varianceX = variance;
    let varianceY = variance;
    let covariance = 0;
    for (let row = 0; row < PARAMETER_COUNT; row++) {
      let productX = 0;
      let productY = 0;
      for (let column = 0; column < PARAMETER_COUNT; column++) {
        const value = parameterCovariance[row * PARAMETER_COUNT + column];
        productX += value * gradientX[column];
        productY += value * gradientY[column];
      }
      varianceX += gradientX[row] * productX;
      varianceY += gradientY[row] * productY;
      covariance += gradientX[row] * productY;
    }
    return { x, y, varianceX, varianceY, covariance };
  };
}

/** Like `matchStars`, but searches as far as the uncertainty of `estimate` moves each star. */
export function matchUncertainStars(
  estimate: LensEstimate,
  stars: SkyStar[],
  field: SourceField,
): Matching {
  const predictStar = createStarPredictor(estimate, getPositionSigmaPx(estimate.lens) ** 2);
  const maxVariance = (MAX_SIGMA_DEG * RADIANS_PER_DEGREE * estimate.lens.focalPx) ** 2;
  return matchPredictions(estimate.lens, stars, field, (star) => {
    const prediction = predictStar(star);
    return prediction.varianceX + prediction.varianceY < maxVariance ? prediction : null;
  });
}
