import { DAY_MS, SECOND_MS, type Site } from '@nightdome/contracts';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../math/angles.ts';
import { convertSiteToEcef, getEnuAxes } from '../math/geodesy.ts';
import {
  getDotProduct,
  getSeparationDeg,
  getVectorLength,
  subtractVectors,
  type Vector3,
} from '../math/vectors.ts';
import type { TimeInterval } from '../sky/night.ts';
import { EARTH_ROTATION_RAD_S, type Orbit, propagateOrbit } from './propagation.ts';
import { findZeroCrossing } from './root-finding.ts';

const MIN_ELEVATION_RAD = 10 * RADIANS_PER_DEGREE;
/** Two extrema of the elevation are never this close, as an arc at the Earth's centre. */
const SCAN_STEP_RAD = 0.3;
/** Covers the Earth's flattening and the periodic terms of SGP4. */
const FOOTPRINT_MARGIN_RAD = 0.02;
/** An object that stays up for longer is geostationary, and has no pass. */
const MAX_PASS_DURATION_MS = DAY_MS;

export interface PassGeometry extends TimeInterval {
  maxMs: number;
  maxElevationDeg: number;
}

interface ElevationSample {
  timeMs: number;
  /** Sine of the elevation minus the sine of `MIN_ELEVATION_RAD`. */
  excess: number;
  /** Derivative of `excess` per second. */
  rate: number;
  /** Null once the object has decayed. */
  positionEcefKm: Vector3 | null;
}

type ElevationSampler = (timeMs: number) => ElevationSample;

const getExcess = (sample: ElevationSample): number => sample.excess;
const getRate = (sample: ElevationSample): number => sample.rate;

function createElevationSampler(orbit: Orbit, site: Site): ElevationSampler {
  const siteEcefKm = convertSiteToEcef(site);
  const up = getEnuAxes(site)[2];
  const minSine = Math.sin(MIN_ELEVATION_RAD);
  return (timeMs) => {
    const state = propagateOrbit(orbit, timeMs);
    if (!state) return { timeMs, excess: -1, rate: 0, positionEcefKm: null };
    const { positionEcefKm, velocityEcefKmS } = state;
    const sightLineKm = subtractVectors(positionEcefKm, siteEcefKm);
    const rangeKm = getVectorLength(sightLineKm);
    const rangeRateKmS = getDotProduct(sightLineKm, velocityEcefKmS) / rangeKm;
    const sine = getDotProduct(sightLineKm, up) / rangeKm;
    const rate = (getDotProduct(velocityEcefKmS, up) - sine * rangeRateKmS) / rangeKm;
    return { timeMs, excess: sine - minSine, rate, positionEcefKm };
  };
}

/** The returned function gives a time step from a sample that cannot skip a pass. */
function createStepEstimator(orbit: Orbit, site: Site): (sample: ElevationSample) => number {
  const { eccentricity, periodMs, apogeeRadiusKm } = orbit;
  const siteEcefKm = convertSiteToEcef(site);
  const perigeeSpeedFactor = Math.sqrt((1 + eccentricity) / (1 - eccentricity) ** 3);
  const maxRateRadMs =
    ((2 * Math.PI) / periodMs) * perigeeSpeedFactor + EARTH_ROTATION_RAD_S / SECOND_MS;
  const radiusRatio = Math.min(getVectorLength(siteEcefKm) / apogeeRadiusKm, 1);
  const footprintRad =
    Math.acos(radiusRatio * Math.cos(MIN_ELEVATION_RAD)) - MIN_ELEVATION_RAD + FOOTPRINT_MARGIN_RAD;
  return ({ positionEcefKm }) => {
    if (!positionEcefKm) return periodMs;
    const distanceRad = getSeparationDeg(positionEcefKm, siteEcefKm) * RADIANS_PER_DEGREE;
    return Math.max(distanceRad - footprintRad, SCAN_STEP_RAD) / maxRateRadMs;
  };
}

/** Ascending samples that include every culmination and bracket each pass overlapping `interval`. */
function scanElevation(
  getSample: ElevationSampler,
  getStepMs: (sample: ElevationSample) => number,
  { startMs, endMs }: TimeInterval,
): ElevationSample[] {
  let sample = getSample(startMs);
  while (sample.excess > 0 && sample.timeMs > startMs - MAX_PASS_DURATION_MS) {
    sample = getSample(sample.timeMs - getStepMs(sample));
  }
  const samples = [sample];
  while (sample.timeMs < endMs + (sample.excess > 0 ? MAX_PASS_DURATION_MS : 0)) {
    const next = getSample(sample.timeMs + getStepMs(sample));
    if (sample.rate > 0 && next.rate < 0) {
      samples.push(findZeroCrossing(getSample, getRate, sample, next));
    }
    samples.push(next);
    sample = next;
  }
  return samples;
}

/** Every pass of `orbit` above 10° that overlaps `interval`. Times are not clipped to it. */
export function searchPasses(orbit: Orbit, site: Site, interval: TimeInterval): PassGeometry[] {
  if (orbit.perigeeRadiusKm < getVectorLength(convertSiteToEcef(site))) return [];
  const getSample = createElevationSampler(orbit, site);
  const samples = scanElevation(getSample, createStepEstimator(orbit, site), interval);
  const findCrossingMs = (index: number): number =>
    findZeroCrossing(getSample, getExcess, samples[index - 1], samples[index]).timeMs;

  const passes: PassGeometry[] = [];
  let riseMs: number | null = null;
  let peak = samples[0];
  for (let index = 1; index < samples.length; index++) {
    const sample = samples[index];
    const wasAbove = samples[index - 1].excess > 0;
    if (sample.excess > 0) {
      if (!wasAbove) riseMs = findCrossingMs(index);
      if (!wasAbove || sample.excess > peak.excess) peak = sample;
    } else if (wasAbove && riseMs !== null) {
      const peakSine = Math.min(peak.excess + Math.sin(MIN_ELEVATION_RAD), 1);
      passes.push({
        startMs: riseMs,
        maxMs: peak.timeMs,
        endMs: findCrossingMs(index),
        maxElevationDeg: Math.asin(peakSine) * DEGREES_PER_RADIAN,
      });
    }
  }
  return passes.filter((pass) => pass.endMs > interval.startMs && pass.startMs < interval.endMs);
}
