import { FIREBALL_PAIRING_WINDOW_MS, MINUTE_MS } from '@nightdome/contracts';
import { extent, greatest, sort } from 'd3-array';
import { RADIANS_PER_DEGREE } from '../math/angles.ts';
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getSeparationDeg,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../math/vectors.ts';
import {
  addScaledVector,
  findApproach,
  getLineHeightKm,
  getViewPlaneNormal,
  type Line,
} from './line.ts';
import type { Station } from './station.ts';

/** Below this angle between two cameras' planes, height errors reach many kilometres. */
export const MIN_CONVERGENCE_DEG = 7;
/** Closer cameras have no parallax: any angle between their planes is measurement error. */
const MIN_BASELINE_KM = 3;
/** Allows for a poor calibration and for the error of a line from only two cameras. */
export const MAX_MISS_RAD = 1 * RADIANS_PER_DEGREE;
/** Heights between which meteors emit light. */
export const LUMINOUS_HEIGHTS_KM = { min: 8, max: 180 };
/** Only an Earth-grazing meteor climbs, and by less than this fraction of its path. */
const MAX_CLIMB_GRADIENT = 0.15;
const MAX_HYPOTHESIS_COUNT = 40;

/** How much evidence two observations need to count as one meteor. */
export interface MatchingRules {
  maxTimeGapMs: number;
  /** Shared part of two stretches of the path, relative to the shorter; negative for a gap. */
  minOverlapFraction: number;
  /** The same for a further station, which also has to lie on the path. */
  minSupporterOverlapFraction: number;
  /** Lowest plausible height of the highest observed point. */
  minStartHeightKm: number;
  /** The two stretches that propose a path must agree in speed or, without timing, in length. */
  maxLengthRatio: number;
  maxSpeedRatio: number;
}

/** For detections that nothing but their time and geometry connects. */
export const NETWORK_MATCHING_RULES: MatchingRules = {
  maxTimeGapMs: FIREBALL_PAIRING_WINDOW_MS,
  minOverlapFraction: 0.6,
  minSupporterOverlapFraction: -0.5,
  minStartHeightKm: 45,
  maxLengthRatio: 3,
  maxSpeedRatio: 1.4,
};

/** For records that a person selected, from free-running clocks and narrow fields of view. */
export const CURATED_MATCHING_RULES: MatchingRules = {
  maxTimeGapMs: 5 * MINUTE_MS,
  minOverlapFraction: -5,
  minSupporterOverlapFraction: -Infinity,
  minStartHeightKm: 20,
  maxLengthRatio: Infinity,
  maxSpeedRatio: Infinity,
};

interface Span {
  startKm: number;
  endKm: number;
}

/** The stretch of a line that one station saw. */
interface Segment extends Span {
  topHeightKm: number;
}

interface Hypothesis {
  line: Line;
  pair: [Station, Station];
  span: Span;
}

export interface Consensus<Member extends Station> {
  /** Approximate path, directed along the motion. */
  line: Line;
  stations: Member[];
}

export function areSimultaneous(a: Station, b: Station, rules: MatchingRules): boolean {
  const gapMs =
    Math.max(a.observation.startMs, b.observation.startMs) -
    Math.min(a.observation.endMs, b.observation.endMs);
  return gapMs <= rules.maxTimeGapMs;
}

/** Angle between the planes of `a` and `b`, from 0° to 90°; 0° without a baseline. */
export function getConvergenceDeg(a: Station, b: Station): number {
  if (Math.hypot(...subtractVectors(a.positionEcef, b.positionEcef)) < MIN_BASELINE_KM) return 0;
  const angleDeg = getSeparationDeg(a.planeNormal, b.planeNormal);
  return Math.min(angleDeg, 180 - angleDeg);
}

function getEndDistancesKm(line: Line, { positionEcef, endDirections }: Station): number[] {
  return endDirections.map((direction) => {
    const { distanceKm, rangeKm } = findApproach(line, positionEcef, direction);
    return rangeKm > 0 ? distanceKm : NaN;
  });
}

/** The line common to both planes, directed by timing or else downwards. */
function intersectPlanes(a: Station, b: Station): Line {
  const middle = addVectors(...a.endDirections);
  const baseline = subtractVectors(b.positionEcef, a.positionEcef);
  const factor = getDotProduct(baseline, b.planeNormal) / getDotProduct(middle, b.planeNormal);
  const origin = addScaledVector(a.positionEcef, middle, factor);
  const direction = normalizeVector(getCrossProduct(a.planeNormal, b.planeNormal));
  const timedStation = [a, b].find(({ isTimed }) => isTimed);
  const ends = timedStation && getEndDistancesKm({ origin, direction }, timedStation);
  const isReversed = ends ? ends[1] < ends[0] : getDotProduct(direction, origin) > 0;
  return { origin, direction: scaleVector(direction, isReversed ? -1 : 1) };
}

/** Returns null unless the track of `station` can be a meteor that moves along `line`. */
function findSegment(line: Line, station: Station): Segment | null {
  const normal = getViewPlaneNormal(line, station.positionEcef);
  const isOnLine = station.endDirections.every(
    (direction) => Math.abs(getDotProduct(direction, normal)) <= MAX_MISS_RAD,
  );
  const [firstKm, lastKm] = getEndDistancesKm(line, station);
  if (!isOnLine || (station.isTimed && lastKm < firstKm)) return null;

  const startKm = Math.min(firstKm, lastKm);
  const endKm = Math.max(firstKm, lastKm);
  const heightsKm = [getLineHeightKm(line, startKm), getLineHeightKm(line, endKm)];
  const isPlausible =
    heightsKm.every((km) => km >= LUMINOUS_HEIGHTS_KM.min && km <= LUMINOUS_HEIGHTS_KM.max) &&
    heightsKm[1] - heightsKm[0] <= MAX_CLIMB_GRADIENT * (endKm - startKm);
  return isPlausible ? { startKm, endKm, topHeightKm: Math.max(...heightsKm) } : null;
}

function getOverlapFraction(a: Span, b: Span): number {
  const sharedKm = Math.min(a.endKm, b.endKm) - Math.max(a.startKm, b.startKm);
  return sharedKm / Math.min(a.endKm - a.startKm, b.endKm - b.startKm);
}

/** Mean speed between the timed points of `station` within `span`; NaN with fewer than two. */
function getMeanSpeedKmMs(line: Line, station: Station, { startKm, endKm }: Span): number {
  const samples = station.sightLines.flatMap(({ directionEcef, timeMs }) => {
    const { distanceKm } = findApproach(line, station.positionEcef, directionEcef);
    return timeMs !== null && distanceKm >= startKm && distanceKm <= endKm
      ? [{ distanceKm, timeMs }]
      : [];
  });
  const [firstKm = NaN, lastKm = NaN] = extent(samples, ({ distanceKm }) => distanceKm);
  const [firstMs = NaN, lastMs = NaN] = extent(samples, ({ timeMs }) => timeMs);
  return (lastKm - firstKm) / (lastMs - firstMs);
}

function exceedsRatio([a, b]: number[], maxRatio: number): boolean {
  return Math.max(a / b, b / a) > maxRatio;
}

/** Two planes always intersect, so a pair must also agree in what it saw along the line. */
function createHypothesis(pair: [Station, Station], rules: MatchingRules): Hypothesis | null {
  const line = intersectPlanes(...pair);
  const [a, b] = pair.map((station) => findSegment(line, station));
  if (!a || !b || getOverlapFraction(a, b) < rules.minOverlapFraction) return null;
  if (Math.max(a.topHeightKm, b.topHeightKm) < rules.minStartHeightKm) return null;
  const shared = { startKm: Math.max(a.startKm, b.startKm), endKm: Math.min(a.endKm, b.endKm) };
  const lengthsKm = [a, b].map(({ startKm, endKm }) => endKm - startKm);
  const speeds = pair.map((station) => getMeanSpeedKmMs(line, station, shared));
  const isMismatch = speeds.every(Number.isFinite)
    ? exceedsRatio(speeds, rules.maxSpeedRatio)
    : exceedsRatio(lengthsKm, rules.maxLengthRatio);
  if (isMismatch) return null;
  const span = { startKm: Math.min(a.startKm, b.startKm), endKm: Math.max(a.endKm, b.endKm) };
  return { line, pair, span };
}

/** Pairs that can be triangulated, the best-conditioned first. */
function rankPairs(stations: Station[], rules: MatchingRules): [Station, Station][] {
  const candidates = stations.flatMap((a, index) =>
    stations.slice(index + 1).flatMap((b) => {
      const convergenceDeg = areSimultaneous(a, b, rules) ? getConvergenceDeg(a, b) : 0;
      const planeErrorRad = Math.hypot(a.noiseRad / a.arcRad, b.noiseRad / b.arcRad);
      const errorRad = planeErrorRad / Math.sin(convergenceDeg * RADIANS_PER_DEGREE);
      return convergenceDeg >= MIN_CONVERGENCE_DEG ? [{ a, b, errorRad }] : [];
    }),
  );
  return sort(candidates, ({ errorRad }) => errorRad).map(({ a, b }) => [a, b]);
}

function isSupporter(station: Station, hypothesis: Hypothesis, rules: MatchingRules): boolean {
  if (!hypothesis.pair.some((member) => areSimultaneous(member, station, rules))) return false;
  const segment = findSegment(hypothesis.line, station);
  return (
    !!segment && getOverlapFraction(segment, hypothesis.span) >= rules.minSupporterOverlapFraction
  );
}

/**
 * The largest set of `stations` that agree on one plausible path. Each well-conditioned pair
 * proposes the intersection of its planes, and the other stations vote on it.
 */
export function findConsensus<Member extends Station>(
  stations: Member[],
  rules: MatchingRules,
): Consensus<Member> | null {
  const candidates: Consensus<Member>[] = [];
  for (const pair of rankPairs(stations, rules)) {
    const hypothesis = createHypothesis(pair, rules);
    if (!hypothesis) continue;
    const supporters = stations.filter((station) => isSupporter(station, hypothesis, rules));
    candidates.push({ line: hypothesis.line, stations: supporters });
    if (supporters.length === stations.length || candidates.length === MAX_HYPOTHESIS_COUNT) break;
  }
  return greatest(candidates, (candidate) => candidate.stations.length) ?? null;
}
