import type { PathPoint, Site, TrackPoint } from '@nightdome/contracts';
import { clampValue, DEGREES_PER_RADIAN } from '../math/angles.ts';
import { convertSiteToEcef, getEnuAxes } from '../math/geodesy.ts';
import {
  addVectors,
  applyMatrix,
  getCrossProduct,
  getDotProduct,
  getSeparationDeg,
  getVectorLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  transposeMatrix,
  type Vector3,
} from '../math/vectors.ts';
import { convertHorizontalToEnu } from '../sky/directions.ts';
import type { TimeInterval } from '../sky/night.ts';

/** Allowed error of the camera's clock and of the object's predicted time. */
const STREAK_TIME_TOLERANCE_MS = 10_000;
/** A longer exposure window holds too many paths to tell them apart. */
const MAX_WINDOW_MS = 15 * 60_000;
/** A meteor is about ten times as fast as a satellite; subframe timing is better than this ratio. */
const MAX_SPEED_RATIO = 2.5;
/** Blur and subframe boundaries lengthen a streak by up to this angle. */
const LENGTH_TOLERANCE_DEG = 1.5;

/** A detected streak: its centre line in either order, and the window that contains it. */
export interface ObservedStreak extends TimeInterval {
  track: readonly TrackPoint[];
}

export interface StreakFit {
  lengthDeg: number;
  /** Largest angle between a point of the streak and the path. */
  maxSeparationDeg: number;
  /** Absolute mean of the signed cross-track offsets of the streak's two ends. */
  shiftDeg: number;
  /** Absolute difference of those offsets; 0 for a streak parallel to the path. */
  skewDeg: number;
}

interface ClosestApproach {
  offsetMs: number;
  separationDeg: number;
  crossTrackDeg: number;
  isEclipsed: boolean;
}

/** The time that a path must cover to be fitted to `streak`; null if no path can be fitted. */
export function getStreakSearchInterval({ startMs, endMs }: TimeInterval): TimeInterval | null {
  if (endMs < startMs || endMs - startMs > MAX_WINDOW_MS) return null;
  return { startMs: startMs - STREAK_TIME_TOLERANCE_MS, endMs: endMs + STREAK_TIME_TOLERANCE_MS };
}

/** The fraction in [0, 1] at which `start + fraction * step` is nearest in angle to `direction`. */
function findClosestFraction(direction: Vector3, start: Vector3, step: Vector3): number {
  const alongStart = getDotProduct(direction, start);
  const alongStep = getDotProduct(direction, step);
  const overlap = getDotProduct(start, step);
  const numerator = alongStep * getDotProduct(start, start) - alongStart * overlap;
  const denominator = alongStart * getDotProduct(step, step) - alongStep * overlap;
  return denominator === 0 ? 0 : clampValue(numerator / denominator, 0, 1);
}

function findClosestApproach(
  direction: Vector3,
  points: readonly PathPoint[],
  sightLinesKm: readonly Vector3[],
): ClosestApproach {
  let best = { index: 1, fraction: 0, cosine: -Infinity, sightLineKm: sightLinesKm[0] };
  for (let index = 1; index < points.length; index++) {
    const start = sightLinesKm[index - 1];
    const step = subtractVectors(sightLinesKm[index], start);
    const fraction = findClosestFraction(direction, start, step);
    const sightLineKm = addVectors(start, scaleVector(step, fraction));
    const cosine = getDotProduct(direction, sightLineKm) / getVectorLength(sightLineKm);
    if (cosine > best.cosine) best = { index, fraction, cosine, sightLineKm };
  }
  const from = points[best.index - 1];
  const to = points[best.index];
  const pole = getCrossProduct(sightLinesKm[best.index - 1], sightLinesKm[best.index]);
  return {
    offsetMs: from.offsetMs + best.fraction * (to.offsetMs - from.offsetMs),
    separationDeg: getSeparationDeg(direction, best.sightLineKm),
    crossTrackDeg: getDotProduct(direction, normalizeVector(pole)) * DEGREES_PER_RADIAN,
    // The segment that crosses the shadow's edge counts as sunlit, which covers the penumbra.
    isEclipsed: from.isEclipsed && to.isEclipsed,
  };
}

/** Whether the timed points of `track` agree with the object in time, direction and speed. */
function isTimingConsistent(track: readonly TrackPoint[], approaches: ClosestApproach[]): boolean {
  const timings = track.flatMap(({ offsetMs }, index) =>
    offsetMs === null ? [] : [{ observedMs: offsetMs, predictedMs: approaches[index].offsetMs }],
  );
  const isOnTime = timings.every(
    ({ observedMs, predictedMs }) => Math.abs(observedMs - predictedMs) <= STREAK_TIME_TOLERANCE_MS,
  );
  if (!isOnTime || timings.length < 2) return isOnTime;
  const [first, last] = [timings[0], timings[timings.length - 1]];
  const speedRatio = (last.predictedMs - first.predictedMs) / (last.observedMs - first.observedMs);
  return speedRatio > 1 / MAX_SPEED_RATIO && speedRatio < MAX_SPEED_RATIO;
}

/**
 * The returned function fits a path, with offsets from `streak.startMs`, to `streak`. It gives null
 * unless every point lies within `toleranceDeg` of the sunlit path and the object moves fast enough
 * to draw the streak within its window.
 */
export function createStreakFitter(
  streak: ObservedStreak,
  site: Site,
  toleranceDeg: number,
): (points: readonly PathPoint[]) => StreakFit | null {
  const siteEcefKm = convertSiteToEcef(site);
  const ecefFromEnu = transposeMatrix(getEnuAxes(site));
  const directions = streak.track.map((point) =>
    applyMatrix(ecefFromEnu, convertHorizontalToEnu(point)),
  );

  return (points) => {
    if (points.length < 2 || directions.length < 2) return null;
    const sightLinesKm = points.map((point) => subtractVectors(point.positionEcefKm, siteEcefKm));
    const approaches: ClosestApproach[] = [];
    for (const direction of directions) {
      const approach = findClosestApproach(direction, points, sightLinesKm);
      if (approach.separationDeg > toleranceDeg || approach.isEclipsed) return null;
      approaches.push(approach);
    }

    const [first, last] = [approaches[0], approaches[approaches.length - 1]];
    const lengthDeg = getSeparationDeg(directions[0], directions[directions.length - 1]);
    const speedDegMs = lengthDeg / Math.abs(last.offsetMs - first.offsetMs);
    const maxLengthDeg = speedDegMs * (streak.endMs - streak.startMs) + LENGTH_TOLERANCE_DEG;
    if (lengthDeg > maxLengthDeg || !isTimingConsistent(streak.track, approaches)) return null;
    return {
      lengthDeg,
      maxSeparationDeg: Math.max(...approaches.map(({ separationDeg }) => separationDeg)),
      shiftDeg: Math.abs(first.crossTrackDeg + last.crossTrackDeg) / 2,
      skewDeg: Math.abs(first.crossTrackDeg - last.crossTrackDeg),
    };
  };
}
