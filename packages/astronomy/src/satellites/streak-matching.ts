import {
  MAX_FRESH_ELEMENTS_AGE_MS,
  SECOND_MS,
  type Site,
  type TrackPoint,
} from '@nightdome/contracts';
import { least, sum } from 'd3-array';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../math/angles.ts';
import type { TimeInterval } from '../sky/night.ts';
import { createSunEphemeris } from './illumination.ts';
import { observeSatellites, type SatelliteObservation } from './overhead.ts';
import { filterByElementAge, type Satellite } from './satellite-catalog.ts';
import { sampleOrbitPath } from './satellite-paths.ts';
import { createStreakFitter, getStreakSearchInterval, type StreakFit } from './streak-fit.ts';

const SATELLITE_TOLERANCE_DEG = 0.5;
/** A match that overrules the detector's class may be at most this likely by chance. */
const MAX_RECLASSIFICATION_CHANCE = 0.001;
/** Calibration and centroid errors; a closer fit is no further evidence. */
const MIN_SHIFT_DEG = 0.1;
const MIN_SKEW_DEG = 0.05;
/** Paths crowd towards the horizon, so their density is counted within this altitude difference. */
const DENSITY_BAND_DEG = 12;

/**
 * Finds the satellite that drew `track`. `isOtherClass` says that the detector saw evidence of a
 * meteor or an aircraft, which only a match that is unlikely by chance may overrule.
 */
export type StreakMatcher = (
  track: readonly TrackPoint[],
  isOtherClass: boolean,
) => Satellite | null;

/** Expected number of `competitors` that would fit a randomly placed streak as well as `fit`. */
function estimateMatchChance(
  fit: StreakFit,
  altitudeDeg: number,
  competitors: SatelliteObservation[],
  durationMs: number,
): number {
  const lowerDeg = Math.max(altitudeDeg - DENSITY_BAND_DEG, 0);
  const upperDeg = Math.min(lowerDeg + 2 * DENSITY_BAND_DEG, 90);
  const sineRange =
    Math.sin(upperDeg * RADIANS_PER_DEGREE) - Math.sin(lowerDeg * RADIANS_PER_DEGREE);
  const bandAreaDeg2 = 360 * DEGREES_PER_RADIAN * sineRange;
  const pathLengthDeg = sum(competitors, (competitor) =>
    competitor.altitudeDeg >= lowerDeg && competitor.altitudeDeg <= upperDeg
      ? Math.max((competitor.angularSpeedDegS * durationMs) / SECOND_MS - fit.lengthDeg, 0)
      : 0,
  );
  const positionChance = (2 * Math.max(fit.shiftDeg, MIN_SHIFT_DEG) * pathLengthDeg) / bandAreaDeg2;
  const directionChance =
    Math.atan2(Math.max(fit.skewDeg, MIN_SKEW_DEG), fit.lengthDeg) / (Math.PI / 2);
  return positionChance * directionChance;
}

/**
 * Prepares the paths of all sunlit satellites with fresh elements for one exposure `window`. A
 * streak matches when it lies within 0.5° of a path during the window, widened by 10 s.
 */
export function createStreakMatcher(
  satellites: readonly Satellite[],
  site: Site,
  window: TimeInterval,
): StreakMatcher {
  const interval = getStreakSearchInterval(window);
  if (!interval) return () => null;
  const durationMs = interval.endMs - interval.startMs;
  const middleMs = interval.startMs + durationMs / 2;
  const freshSatellites = filterByElementAge(satellites, middleMs, MAX_FRESH_ELEMENTS_AGE_MS);
  const sampling = { interval, originMs: window.startMs, getSunEcef: createSunEphemeris() };
  const candidates = observeSatellites(freshSatellites, site, middleMs, durationMs / 2)
    .map((observation) => ({
      ...observation,
      points: sampleOrbitPath(observation.satellite.orbit, sampling),
    }))
    .filter(({ points }) => points.some((point) => !point.isEclipsed));

  return (track, isOtherClass) => {
    const fitPath = createStreakFitter({ ...window, track }, site, SATELLITE_TOLERANCE_DEG);
    const matches = candidates.flatMap(({ satellite, points, estimatedMag }) => {
      const fit = fitPath(points);
      if (!fit) return [];
      // Only brighter objects compete, so a conspicuous satellite gets the full tolerance.
      const competitors = candidates.filter((other) => other.estimatedMag < estimatedMag);
      const { altitudeDeg } = track[Math.floor(track.length / 2)];
      const chance = estimateMatchChance(fit, altitudeDeg, competitors, durationMs);
      return isOtherClass && chance > MAX_RECLASSIFICATION_CHANCE
        ? []
        : [{ satellite, fit, estimatedMag }];
    });
    // Of several matches, a fit twice as close outweighs 1.5 mag of brightness.
    const bestMatch = least(
      matches,
      ({ fit, estimatedMag }) =>
        estimatedMag + 5 * Math.log10(Math.max(fit.maxSeparationDeg + fit.skewDeg, MIN_SKEW_DEG)),
    );
    return bestMatch?.satellite ?? null;
  };
}
