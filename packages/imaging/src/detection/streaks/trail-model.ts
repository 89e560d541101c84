import { clampValue } from '@nightdome/astronomy';
import { maxIndex, sum } from 'd3-array';
import { applyMeanFilter, applyMedianFilter } from '../series.ts';
import { getCurveLengthPx } from './curve.ts';
import type { Streak } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';
import { sampleTrailStrip, type TrailStrip } from './trail-strip.ts';

const ITERATION_COUNT = 5;
/** Area of a Gaussian divided by its height and σ. */
const WIDTH_PER_SIGMA = 2.5;
const MIN_SIGMA_PX = 0.5;
const MAX_SIGMA_PX = 4;
const MAX_SIGMA_STEP_PX = 0.4;
const MAX_OFFSET_STEP_PX = 1;
const MAX_SLOPE_STEP = 0.1;
/** Real optics differ from a Gaussian by about this fraction of the amplitude. */
const PROFILE_TOLERANCE = 0.1;
/** A pixel this many σ above the model has half weight, because it is probably a star. */
const STAR_SIGMA = 2.5;
/** Smaller errors are chance, and must not raise `quality`. */
const MIN_PROFILE_ERROR = 0.015;
const MIN_RESIDUAL_SIGMA = 0.5;
const MIN_DISTINCT_QUALITY = 450;

/** A straight trail of constant Gaussian width and smooth brightness, fitted with stars clipped. */
export interface TrailModel {
  /** Amplitude at each of the streak's sections, without stars. */
  lightCurve: number[];
  /** `lightCurve`, smoothed. */
  envelope: number[];
  peak: number;
  widthPx: number;
  /** Signal-to-noise ratio of the matched filter, were the pixels independent. */
  matchedSigma: number;
  /**
   * Elongation divided by the misfit. Stars in a row leave holes in the model, and cloud has
   * neither a Gaussian profile nor a constant width.
   */
  quality: number;
}

/** Whether the model fits better than for any scratch or smear on a dome. */
export function isDistinctTrail(model: TrailModel | null): boolean {
  return model !== null && model.quality >= MIN_DISTINCT_QUALITY;
}

interface CrossProfile {
  /** Position of the centre in the strip's middle row, and its change for each row. */
  centerColumn: number;
  slope: number;
  sigmaPx: number;
}

interface TrailEstimate {
  profile: CrossProfile;
  /** The unit-height Gaussian of each row. */
  kernels: number[][];
  lightCurve: number[];
  envelope: number[];
}

function applyMatchedFilter(
  rows: readonly number[][],
  profile: CrossProfile,
  filterRadiusPx: number,
): TrailEstimate {
  const kernels: number[][] = [];
  const lightCurve = rows.map((row, index) => {
    const center = profile.centerColumn + profile.slope * (index - rows.length / 2);
    const kernel: number[] = [];
    let product = 0;
    let norm = Number.EPSILON;
    for (let column = 0; column < row.length; column++) {
      const distance = (column - center) / profile.sigmaPx;
      const value = Math.abs(distance) > 5 ? 0 : Math.exp(-0.5 * distance * distance);
      kernel.push(value);
      product += value * row[column];
      norm += value * value;
    }
    kernels.push(kernel);
    return product / norm;
  });
  const smoothed = applyMeanFilter(applyMedianFilter(lightCurve, filterRadiusPx), 1);
  return { profile, kernels, lightCurve, envelope: smoothed.map((value) => Math.max(0, value)) };
}

/** One reweighted Gauss–Newton step. Writes the strip without its stars to `clippedRows`. */
function refineProfile(
  { rows, noise }: TrailStrip,
  { profile: { centerColumn, slope, sigmaPx }, kernels, envelope }: TrailEstimate,
  clippedRows: number[][],
): CrossProfile {
  const shiftNorms = [Number.EPSILON, 0, Number.EPSILON];
  const shiftProducts = [0, 0];
  let widthNorm = Number.EPSILON;
  let widthProduct = 0;
  for (let index = 0; index < rows.length; index++) {
    const position = index - rows.length / 2;
    let shiftNorm = 0;
    let shiftProduct = 0;
    for (let column = 0; column < rows[index].length; column++) {
      const expected = envelope[index] * kernels[index][column];
      const residual = rows[index][column] - expected;
      const variance = noise * noise + PROFILE_TOLERANCE ** 2 * envelope[index] * expected;
      const excess = residual > 0 ? (residual * residual) / (STAR_SIGMA ** 2 * variance) : 0;
      const weight = 1 / (1 + excess * excess);
      clippedRows[index][column] = expected + weight * residual;
      const distance = (column - centerColumn - slope * position) / sigmaPx;
      const shiftDerivative = (expected * distance) / sigmaPx;
      // Subtracting 0.5 removes the part that a change of amplitude absorbs.
      const widthDerivative = (expected * (distance * distance - 0.5)) / sigmaPx;
      shiftNorm += weight * shiftDerivative * shiftDerivative;
      shiftProduct += weight * shiftDerivative * residual;
      widthNorm += weight * widthDerivative * widthDerivative;
      widthProduct += weight * widthDerivative * residual;
    }
    shiftNorms[0] += shiftNorm;
    shiftNorms[1] += shiftNorm * position;
    shiftNorms[2] += shiftNorm * position * position;
    shiftProducts[0] += shiftProduct;
    shiftProducts[1] += shiftProduct * position;
  }
  const determinant = Math.max(Number.EPSILON, shiftNorms[0] * shiftNorms[2] - shiftNorms[1] ** 2);
  const limitStep = (step: number, limit: number): number => clampValue(step, -limit, limit);
  const offsetStepPx =
    (shiftProducts[0] * shiftNorms[2] - shiftProducts[1] * shiftNorms[1]) / determinant;
  const slopeStep =
    (shiftProducts[1] * shiftNorms[0] - shiftProducts[0] * shiftNorms[1]) / determinant;
  const sigmaStepPx = limitStep(widthProduct / widthNorm, MAX_SIGMA_STEP_PX);
  return {
    centerColumn: centerColumn + limitStep(offsetStepPx, MAX_OFFSET_STEP_PX),
    slope: slope + limitStep(slopeStep, MAX_SLOPE_STEP),
    sigmaPx: clampValue(sigmaPx + sigmaStepPx, MIN_SIGMA_PX, MAX_SIGMA_PX),
  };
}

/** The error of the mean cross profile, weighted by the depth of the holes in the trail. */
function measureMisfit(
  clippedRows: readonly number[][],
  noise: number,
  { kernels, envelope }: TrailEstimate,
): number {
  const profileResiduals = clippedRows[0].map(() => 0);
  let deficitSum = 0;
  let weightSum = 0;
  for (let index = 0; index < clippedRows.length; index++) {
    for (let column = 0; column < profileResiduals.length; column++) {
      const residual = clippedRows[index][column] - envelope[index] * kernels[index][column];
      const weight = envelope[index] * Math.sqrt(kernels[index][column]);
      profileResiduals[column] += envelope[index] * residual;
      weightSum += weight;
      if (residual < 0) deficitSum += weight * residual * residual;
    }
  }
  const profileError =
    Math.hypot(...profileResiduals) /
    Math.sqrt(profileResiduals.length) /
    sum(envelope, (value) => value ** 2);
  const residualSigma = Math.sqrt(deficitSum / weightSum) / noise;
  return (
    Math.max(MIN_PROFILE_ERROR, profileError) * Math.max(MIN_RESIDUAL_SIGMA, residualSigma) ** 1.5
  );
}

/** Effective length of the light that no dip separates from the peak of `envelope`. */
function measureUnbrokenLengthPx(envelope: readonly number[]): number {
  const levels = [...envelope];
  const peakIndex = maxIndex(levels);
  for (let index = peakIndex + 1; index < levels.length; index++)
    levels[index] = Math.min(levels[index], levels[index - 1]);
  for (let index = peakIndex - 1; index >= 0; index--)
    levels[index] = Math.min(levels[index], levels[index + 1]);
  return sum(levels, (level) => level ** 2) ** 2 / sum(levels, (level) => level ** 4);
}

/** Null when the fit leaves no light in the trail. */
export function fitTrailModel(scene: StreakScene, streak: Streak): TrailModel | null {
  const { starWidthPx } = scene;
  const strip = sampleTrailStrip(scene, streak);
  const filterRadiusPx = Math.round(
    clampValue(getCurveLengthPx(streak.curve) / 5, 1.5 * starWidthPx, 4 * starWidthPx),
  );
  const clippedRows = strip.rows.map((row) => row.slice());
  const sigmaPx = clampValue(streak.widthPx / WIDTH_PER_SIGMA, MIN_SIGMA_PX, MAX_SIGMA_PX / 2);
  const initialProfile = { centerColumn: strip.radiusPx, slope: 0, sigmaPx };
  let estimate = applyMatchedFilter(clippedRows, initialProfile, filterRadiusPx);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const profile = refineProfile(strip, estimate, clippedRows);
    estimate = applyMatchedFilter(clippedRows, profile, filterRadiusPx);
  }
  const { lightCurve, envelope, profile } = estimate;
  const energy = sum(envelope, (value) => value ** 2);
  if (energy === 0) return null;
  const widthPx = WIDTH_PER_SIGMA * profile.sigmaPx;
  return {
    lightCurve,
    envelope,
    peak: Math.max(...envelope),
    widthPx,
    matchedSigma: Math.sqrt(energy * profile.sigmaPx * Math.sqrt(Math.PI)) / strip.noise,
    quality:
      measureUnbrokenLengthPx(envelope) /
      widthPx /
      measureMisfit(clippedRows, strip.noise, estimate),
  };
}
