import { type FireballSolution, SECOND_MS, type UnsolvedReason } from '@nightdome/contracts';
import { max, median, min } from 'd3-array';
import { DEGREES_PER_RADIAN } from '../math/angles.ts';
import { getDotProduct, scaleVector } from '../math/vectors.ts';
import type { WindLevel } from './atmosphere.ts';
import {
  type Consensus,
  CURATED_MATCHING_RULES,
  findConsensus,
  getConvergenceDeg,
  MIN_CONVERGENCE_DEG,
} from './consensus.ts';
import { describeSolution, getHeightSigmaKm } from './describe-solution.ts';
import { getFreeFallAcceleration } from './earth.ts';
import { addScaledVector } from './line.ts';
import { fitMotion, type MotionFit } from './motion-fit.ts';
import type { MeteorObservation } from './observation.ts';
import { fitPath, getResidualRmsRad, type Path, type PathFit } from './path-fit.ts';
import { createStation, type Station } from './station.ts';

/** A solution whose heights are less certain than this says nothing about the meteor. */
const MAX_HEIGHT_SIGMA_KM = 5;
/** From a decelerated re-entry to beyond the fastest solar orbit. Other speeds mean wrong times. */
const PLAUSIBLE_SPEEDS_KM_S = { min: 4, max: 85 };
const MAX_SPEED_RELATIVE_SIGMA = 0.25;

export interface TrajectoryMember<Observation> {
  observation: Observation;
  residualDeg: number | null;
  /** Correction to add to the observation's times to reach the median clock. */
  clockOffsetS: number | null;
}

/** Has either a `solution` or the `reason` for its absence. */
export interface TrajectoryResult<Observation = MeteorObservation> {
  timeMs: number;
  /** With a solution, only the observations that agree with it. */
  members: TrajectoryMember<Observation>[];
  solution: FireballSolution | null;
  reason: UnsolvedReason | null;
}

/** The middle of the interval that is common to all `observations`. */
function estimateTimeMs(observations: MeteorObservation[]): number {
  const latestStartMs = max(observations, ({ startMs }) => startMs) ?? NaN;
  const earliestEndMs = min(observations, ({ endMs }) => endMs) ?? NaN;
  return Math.round((latestStartMs + earliestEndMs) / 2);
}

export function createUnsolvedResult<Observation extends MeteorObservation>(
  observations: Observation[],
  reason: UnsolvedReason,
): TrajectoryResult<Observation> {
  return {
    timeMs: estimateTimeMs(observations),
    members: observations.map((observation) => ({
      observation,
      residualDeg: null,
      clockOffsetS: null,
    })),
    solution: null,
    reason,
  };
}

function fitPlausibleMotion(fit: PathFit): MotionFit | null {
  const motion = fitMotion(fit);
  if (!motion) return null;
  const { speedKmS, sigmaKmS } = motion.initial;
  const isPlausible =
    speedKmS >= PLAUSIBLE_SPEEDS_KM_S.min &&
    speedKmS <= PLAUSIBLE_SPEEDS_KM_S.max &&
    sigmaKmS <= MAX_SPEED_RELATIVE_SIGMA * speedKmS;
  return isPlausible ? motion : null;
}

/** Gives `path` the curvature that gravity and the Earth's rotation cause at `speedKmS`. */
function bendPath({ origin, direction }: Path, speedKmS: number): Path {
  const acceleration = getFreeFallAcceleration(origin, scaleVector(direction, speedKmS));
  const lateral = addScaledVector(acceleration, direction, -getDotProduct(acceleration, direction));
  return { origin, direction, curvature: scaleVector(lateral, 1 / speedKmS ** 2) };
}

/** Fits a straight path, then refits it with the curvature that its speed implies. */
function fitBentPath({ line, stations }: Consensus<Station>): PathFit | null {
  const straightFit = fitPath(stations, { ...line, curvature: [0, 0, 0] });
  const motion = straightFit && fitPlausibleMotion(straightFit);
  return motion
    ? fitPath(stations, bendPath(straightFit.path, motion.initial.speedKmS))
    : straightFit;
}

export function solveConsensus<Observation extends MeteorObservation>(
  consensus: Consensus<Station<Observation>>,
  windProfile: WindLevel[] | null,
): TrajectoryResult<Observation> {
  const observations = consensus.stations.map(({ observation }) => observation);
  const fit = fitBentPath(consensus);
  const isDetermined =
    fit &&
    fit.last.distanceKm > 0 &&
    [fit.first, fit.last].every((sample) => getHeightSigmaKm(fit, sample) <= MAX_HEIGHT_SIGMA_KM);
  if (!isDetermined) return createUnsolvedResult(observations, 'poorGeometry');

  const motion = fitPlausibleMotion(fit);
  const timeMs = Math.round(
    median(motion?.startTimesMs.values() ?? []) ?? estimateTimeMs(observations),
  );
  const members = consensus.stations.map((station, index) => {
    const startTimeMs = motion?.startTimesMs.get(station);
    return {
      observation: station.observation,
      residualDeg: getResidualRmsRad(fit.samples[index]) * DEGREES_PER_RADIAN,
      clockOffsetS: startTimeMs === undefined ? null : Math.round(timeMs - startTimeMs) / SECOND_MS,
    };
  });
  return {
    timeMs,
    members,
    solution: describeSolution(fit, motion, timeMs, windProfile),
    reason: null,
  };
}

/** Solves `observations` (at least one) that are known to be of one meteor, omitting any outliers. */
export function solveTrajectory<Observation extends MeteorObservation>(
  observations: Observation[],
  windProfile: WindLevel[] | null = null,
): TrajectoryResult<Observation> {
  const stations = observations.flatMap((observation) => createStation(observation) ?? []);
  if (stations.length < 2) return createUnsolvedResult(observations, 'singleCamera');
  const consensus = findConsensus(stations, CURATED_MATCHING_RULES);
  if (consensus) return solveConsensus(consensus, windProfile);
  const hasParallax = stations.some((a) =>
    stations.some((b) => getConvergenceDeg(a, b) >= MIN_CONVERGENCE_DEG),
  );
  return createUnsolvedResult(observations, hasParallax ? 'inconsistentTracks' : 'poorGeometry');
}
