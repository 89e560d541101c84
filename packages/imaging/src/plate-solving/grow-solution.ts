import { getRadialScalePxPerRad, RADIANS_PER_DEGREE } from '@nightdome/astronomy';
import type { LensModel } from '@nightdome/contracts';
import { mean, quantile } from 'd3-array';
import type { Source } from '../stars/detect-sources.ts';
import { getCompleteness } from './completeness.ts';
import type { Seed } from './find-seeds.ts';
import {
  createFisheyePrior,
  fitLens,
  type LensEstimate,
  listSquaredResiduals,
  type StarMatch,
} from './fit-lens.ts';
import { convertPixelsToDegrees, getPositionSigmaPx } from './lens-parameters.ts';
import { createStarPredictor, matchStars, matchUncertainStars } from './match-stars.ts';
import type { SkyStar } from './sky-stars.ts';
import { isInsideFrame, type SourceField } from './source-field.ts';

const GROWTH_STAR_COUNT = 300;
const MAX_GROWTH_STEP_COUNT = 10;
/** A seed that has less evidence after its first fit is a coincidence. */
const MIN_GROWTH_EVIDENCE = 12;
/** About a dozen bright stars. The fit alone explains five, and a search tries a million seeds. */
const MIN_SOLUTION_EVIDENCE = 55;
const MIN_ASSESSED_ALTITUDE_SINE = Math.sin(20 * RADIANS_PER_DEGREE);

/** A lens under which the sources are the catalog's stars beyond reasonable doubt. */
export interface PlateSolution extends LensEstimate {
  matches: StarMatch[];
  evidence: number;
  rmsDeg: number;
  /** Predicted error that nine tenths of the sky in the frame stay below. */
  uncertaintyDeg: number;
  /** See `getCompleteness`. */
  completeness: number;
}

export function getRmsDeg(lens: LensModel, matches: StarMatch[]): number {
  return convertPixelsToDegrees(lens, Math.sqrt(mean(listSquaredResiduals(lens, matches)) ?? 0));
}

function isPhysicalLens(lens: LensModel, seedLens: LensModel): boolean {
  return (
    Math.abs(lens.focalPx / seedLens.focalPx - 1) < 0.4 &&
    Math.abs(lens.aspectRatio - 1) < 0.2 &&
    getRadialScalePxPerRad(lens, 75 * RADIANS_PER_DEGREE) > 0
  );
}

function getUncertaintyDeg(estimate: LensEstimate, stars: SkyStar[]): number {
  const variances = stars

    .map(createStarPredictor(estimate, 0))
    .filter((prediction) => isInsideFrame(estimate.lens, prediction))
    .map(({ varianceX, varianceY }) => varianceX + varianceY);
  return convertPixelsToDegrees(estimate.lens, Math.sqrt(quantile(variances, 0.9) ?? Infinity));
}

/**
 * Alternates fitting and matching. Each fit narrows the predictions around the matched region, so
 * the region grows outwards without matching stars that the lens cannot yet locate.
 */
export function growSolution(
  seed: Seed,
  stars: SkyStar[],
  field: SourceField<Source>,
): PlateSolution | null {
  const prior = createFisheyePrior(seed.lens);
  const brightStars = stars.slice(0, GROWTH_STAR_COUNT);
  let estimate = fitLens(seed.lens, seed.matches, prior);
  let previousEvidence = 0;
  for (let step = 0; step < MAX_GROWTH_STEP_COUNT; step++) {
    if (!estimate || !isPhysicalLens(estimate.lens, seed.lens)) return null;
    const { matches, evidence } = matchUncertainStars(estimate, brightStars, field);
    if (evidence < MIN_GROWTH_EVIDENCE) return null;
    if (evidence < previousEvidence + 1) break;
    previousEvidence = evidence;
    estimate = fitLens(estimate.lens, matches, prior);
  }
  if (!estimate || previousEvidence < MIN_SOLUTION_EVIDENCE / 2) return null;

  estimate = fitLens(estimate.lens, matchUncertainStars(estimate, stars, field).matches, prior);
  if (!estimate || !isPhysicalLens(estimate.lens, seed.lens)) return null;
  const { matches, evidence } = matchStars(estimate.lens, stars, field);
  if (evidence < MIN_SOLUTION_EVIDENCE) return null;
  const highStars = brightStars.filter(
    ({ apparentEnu }) => apparentEnu[2] > MIN_ASSESSED_ALTITUDE_SINE,
  );
  const completeness = getCompleteness(estimate.lens, highStars, matches, field);
  const rmsDeg = getRmsDeg(estimate.lens, matches);
  // A lens that fits worse than expected also extrapolates worse.
  const expectedRmsDeg = convertPixelsToDegrees(estimate.lens, getPositionSigmaPx(estimate.lens));
  const uncertaintyDeg =
    getUncertaintyDeg(estimate, highStars) * Math.max(1, rmsDeg / expectedRmsDeg);
  return {
    ...estimate,
    matches,
    evidence,
    rmsDeg,
    completeness,
    uncertaintyDeg,
  };
}
