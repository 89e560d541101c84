import { adjustLens, createLensProjection, normalizeDegrees } from '@nightdome/astronomy';
import {
  type Calibration,
  type CalibrationDiagnosis,
  DAY_MS,
  formatTimestamp,
  type LensModel,
  MINUTE_MS,
} from '@nightdome/contracts';
import type { Source } from '../stars/detect-sources.ts';
import { fitLens, type LensEstimate, type StarMatch } from './fit-lens.ts';
import { getRmsDeg, growSolution, type PlateSolution } from './grow-solution.ts';
import { matchStars } from './match-stars.ts';
import { addFailedSearch, type FailedSearches, isSearchDue } from './search-schedule.ts';
import { listSkyStars, type Observation, type SkyStar } from './sky-stars.ts';
import { judgeSolution, SKY_STAR_COUNT, solveBlind, type SolveResult } from './solve-blind.ts';
import type { SourceField } from './source-field.ts';

/** A known lens has no free parameter, so three or four bright stars confirm it. */
const MIN_CONFIRMATION_EVIDENCE = 12;
const REFINEMENT_INTERVAL_MS = 5 * MINUTE_MS;
/** Each refinement keeps this share of the earlier information, and less after a long pause. */
const RETAINED_INFORMATION_SHARE = 0.95;
const INFORMATION_LIFETIME_MS = 7 * DAY_MS;
/** Signs of a shifted lens: larger residuals, or bright sources that match no star. */
const MAX_RMS_GROWTH = 1.5;
const BRIGHT_SOURCE_COUNT = 20;
const MIN_EXPLAINED_SHARE = 0.4;
/** A larger shift restarts the refinement. An uncertain frame time causes smaller ones. */
const MAX_REFINABLE_SHIFT_DEG = 0.2;
const MIN_REPORTED_SHIFT_DEG = 0.75;

export interface TrackerState {
  known: { calibration: Calibration; information: number[][] } | null;
  /** False while `known` is withheld: the stars contradicted it, or have yet to confirm it. */
  isTrusted: boolean;
  /** The last search recognised stars but gave no calibration. */
  hasUnusableStars: boolean;
  diagnosis: CalibrationDiagnosis | null;
  failures: FailedSearches | null;
}

/** A frame's sky under a trusted calibration. */
export interface CalibratedSky {
  calibration: Calibration;
  stars: SkyStar[];
  /** Empty when cloud leaves too few stars to tell them from chance. */
  matches: StarMatch<Source>[];
}

interface StarFrame {
  field: SourceField<Source>;
  observation: Observation;
  stars: SkyStar[];
}

export function createTrackerState(): TrackerState {
  return {
    known: null,
    isTrusted: false,
    hasUnusableStars: false,
    diagnosis: null,
    failures: null,
  };
}

export function getTrustedCalibration({ known, isTrusted }: TrackerState): Calibration | null {
  return known && isTrusted ? known.calibration : null;
}

export function getCurrentDiagnosis(
  { diagnosis }: TrackerState,
  timeMs: number,
): CalibrationDiagnosis | null {
  const isExpired =
    diagnosis?.code === 'cameraMoved' && Math.abs(timeMs - Date.parse(diagnosis.movedAt)) > DAY_MS;
  return isExpired ? null : diagnosis;
}

function findConfirmedMatches(lens: LensModel, { stars, field }: StarFrame): StarMatch<Source>[] {
  const { matches, evidence } = matchStars(lens, stars, field);
  return evidence >= MIN_CONFIRMATION_EVIDENCE ? matches : [];
}

function isGoodFit(
  { lens, rmsDeg }: Calibration,
  matches: StarMatch<Source>[],
  { field }: StarFrame,
): boolean {
  if (matches.length === 0 || getRmsDeg(lens, matches) > MAX_RMS_GROWTH * rmsDeg) return false;
  const bright = new Set(
    field.points.slice(0, BRIGHT_SOURCE_COUNT).filter(({ isStarLike }) => isStarLike),
  );
  return (
    matches.filter(({ source }) => bright.has(source)).length >= MIN_EXPLAINED_SHARE * bright.size
  );
}

/** The part of the residuals under `lens` that `solution` removes. */
function getShiftDeg(lens: LensModel, { matches, rmsDeg }: PlateSolution): number {
  return Math.sqrt(Math.max(0, getRmsDeg(lens, matches) ** 2 - rmsDeg ** 2));
}

/** A fit to part of the sky also removes residuals that are due to the dome, not to a shift. */
function isSameLens({ lens, rmsDeg }: Calibration, solution: PlateSolution): boolean {
  return getShiftDeg(lens, solution) <= Math.max(MAX_REFINABLE_SHIFT_DEG, MAX_RMS_GROWTH * rmsDeg);
}

function refineEstimate(
  { calibration, information }: NonNullable<TrackerState['known']>,
  solution: PlateSolution,
  timeMs: number,
): LensEstimate {
  const ageMs = Math.abs(timeMs - Date.parse(calibration.solvedAt));
  const share = RETAINED_INFORMATION_SHARE * (1 - ageMs / INFORMATION_LIFETIME_MS);
  if (share <= 0) return solution;
  const prior = {
    lens: calibration.lens,
    information: information.map((row) => row.map((value) => share * value)),
  };
  return fitLens(calibration.lens, solution.matches, prior) ?? solution;
}

function adoptSolution(state: TrackerState, solution: PlateSolution, timeMs: number): void {
  const solvedAt = formatTimestamp(timeMs);
  const shiftDeg = state.known ? getShiftDeg(state.known.calibration.lens, solution) : 0;
  const { lens, information } =
    state.known && isSameLens(state.known.calibration, solution)
      ? refineEstimate(state.known, solution, timeMs)
      : solution;
  const calibration = {
    lens: adjustLens(lens, { azimuthOffsetDeg: normalizeDegrees(lens.azimuthOffsetDeg) }),
    zenith: createLensProjection(lens).projectDirection([0, 0, 1]),
    matchedStarCount: solution.matches.length,
    rmsDeg: getRmsDeg(lens, solution.matches),
    solvedAt,
  };
  if (shiftDeg >= MIN_REPORTED_SHIFT_DEG) {
    state.diagnosis = { code: 'cameraMoved', movedAt: solvedAt, shiftDeg };
  }
  state.known = { calibration, information };
  trustCalibration(state);
}

function trustCalibration(state: TrackerState): void {
  state.isTrusted = true;
  state.hasUnusableStars = false;
  state.failures = null;
  if (state.diagnosis?.code !== 'cameraMoved') state.diagnosis = null;
}

/** Solves from the known lens where stars confirm it, and otherwise blindly if that is due. */
function solveFrame(
  state: TrackerState,
  matches: StarMatch[],
  { field, observation, stars }: StarFrame,
  maySearch: boolean,
): SolveResult | null {
  const lens = state.known?.calibration.lens;
  const solution =
    lens && matches.length > 0 ? growSolution({ lens, matches }, stars, field) : null;
  if (solution) return judgeSolution(solution, observation);

  const sourceCount = field.points.filter(({ isStarLike }) => isStarLike).length;
  if (!maySearch || !isSearchDue(state.failures, observation.timeMs, sourceCount)) return null;
  const result = solveBlind(field, observation);
  if (result.outcome !== 'solved') {
    state.failures = addFailedSearch(state.failures, observation.timeMs, sourceCount);
  }
  return result;
}

function applyResult(state: TrackerState, result: SolveResult, timeMs: number): void {
  state.hasUnusableStars = result.outcome !== 'unrecognized';
  if (result.outcome === 'solved') {
    adoptSolution(state, result.solution, timeMs);
  } else if (result.outcome === 'implausible') {
    state.isTrusted = false;
    state.diagnosis = result.diagnosis;
  } else if (result.outcome === 'underdetermined' && state.known) {
    state.isTrusted = isSameLens(state.known.calibration, result.solution);
  }
}

/** Confirms, refines, replaces or withholds the calibration in `state` by one frame's sources. */
export function trackCalibration(
  state: TrackerState,
  field: SourceField<Source>,
  observation: Observation,
): CalibratedSky | null {
  const frame = { field, observation, stars: listSkyStars(observation, SKY_STAR_COUNT) };
  const previous = state.known?.calibration;
  const matches = previous ? findConfirmedMatches(previous.lens, frame) : [];
  const isConfirmed = previous !== undefined && isGoodFit(previous, matches, frame);
  if (isConfirmed) trustCalibration(state);

  if (
    !isConfirmed ||
    Math.abs(observation.timeMs - Date.parse(previous.solvedAt)) >= REFINEMENT_INTERVAL_MS
  ) {
    const result = solveFrame(state, matches, frame, !isConfirmed);
    if (result) applyResult(state, result, observation.timeMs);
  }

  const calibration = getTrustedCalibration(state);
  if (!calibration) return null;
  return {
    calibration,
    stars: frame.stars,
    matches: calibration === previous ? matches : findConfirmedMatches(calibration.lens, frame),
  };
}
