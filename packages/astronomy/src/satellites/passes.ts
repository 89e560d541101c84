import { formatTimestamp, type SatellitePass, type Site } from '@nightdome/contracts';
import { convertSiteToEcef } from '../math/geodesy.ts';
import type { Vector3 } from '../math/vectors.ts';
import type { TimeInterval } from '../sky/night.ts';
import {
  createSunEphemeris,
  estimateSatelliteMagnitude,
  getReportedMagnitude,
  getShadowClearanceKm,
  type SunEphemeris,
} from './illumination.ts';
import { type PassGeometry, searchPasses } from './pass-search.ts';
import { propagateOrbit } from './propagation.ts';
import { findZeroCrossing } from './root-finding.ts';
import type { Satellite } from './satellite-catalog.ts';
import { divideInterval } from './satellite-paths.ts';

/** Finds the brightest moment of a low pass to about 0.1 mag. */
const ILLUMINATION_STEP_COUNT = 12;

/** From the first to the last moment at which the object is sunlit under a dark sky. */
export interface PassVisibility extends TimeInterval {
  brightestMag: number;
}

export interface PredictedPass extends PassGeometry {
  satellite: Satellite;
  visibility: PassVisibility | null;
}

interface IlluminationSample {
  timeMs: number;
  positionEcefKm: Vector3;
  sunEcef: Vector3;
  clearanceKm: number;
}

const getClearanceKm = (sample: IlluminationSample): number => sample.clearanceKm;
const isSunlit = (sample: IlluminationSample): boolean => sample.clearanceKm > 0;

function findVisibility(
  satellite: Satellite,
  siteEcefKm: Vector3,
  interval: TimeInterval,
  getSunEcef: SunEphemeris,
): PassVisibility | null {
  const getSample = (timeMs: number): IlluminationSample => {
    // The Earth's centre is in eclipse, so a decayed object counts as dark.
    const positionEcefKm = propagateOrbit(satellite.orbit, timeMs)?.positionEcefKm ?? [0, 0, 0];
    const sunEcef = getSunEcef(timeMs);
    const clearanceKm = getShadowClearanceKm(positionEcefKm, sunEcef);
    return { timeMs, positionEcefKm, sunEcef, clearanceKm };
  };
  const stepMs = Math.ceil((interval.endMs - interval.startMs) / ILLUMINATION_STEP_COUNT);
  const samples = divideInterval(interval, stepMs).map(getSample);
  if (!samples.some(isSunlit)) return null;

  const findBoundary = (sunlitIndex: number, direction: 1 | -1): IlluminationSample => {
    const eclipsedSample = samples[sunlitIndex + direction];
    return eclipsedSample
      ? findZeroCrossing(getSample, getClearanceKm, eclipsedSample, samples[sunlitIndex])
      : samples[sunlitIndex];
  };
  const first = findBoundary(samples.findIndex(isSunlit), -1);
  const last = findBoundary(samples.findLastIndex(isSunlit), 1);
  const magnitudes = [first, last, ...samples.filter(isSunlit)].map(({ positionEcefKm, sunEcef }) =>
    estimateSatelliteMagnitude(satellite, positionEcefKm, siteEcefKm, sunEcef),
  );
  return { startMs: first.timeMs, endMs: last.timeMs, brightestMag: Math.min(...magnitudes) };
}

/** Every pass above 10° that overlaps `darkness`, sunlit or not, in order of rising. */
export function predictSatellitePasses(
  satellites: readonly Satellite[],
  site: Site,
  darkness: TimeInterval,
): PredictedPass[] {
  const siteEcefKm = convertSiteToEcef(site);
  const getSunEcef = createSunEphemeris();
  return satellites
    .flatMap((satellite) =>
      searchPasses(satellite.orbit, site, darkness).map((pass) => {
        const darkInterval = {
          startMs: Math.max(pass.startMs, darkness.startMs),
          endMs: Math.min(pass.endMs, darkness.endMs),
        };
        const visibility = findVisibility(satellite, siteEcefKm, darkInterval, getSunEcef);
        return { ...pass, satellite, visibility };
      }),
    )
    .sort((a, b) => a.startMs - b.startMs || a.satellite.noradId - b.satellite.noradId);
}

export function serializePass(pass: PredictedPass): SatellitePass {
  const { satellite, visibility } = pass;
  return {
    satName: satellite.name,
    noradId: satellite.noradId,
    startAt: formatTimestamp(pass.startMs),
    maxAt: formatTimestamp(pass.maxMs),
    endAt: formatTimestamp(pass.endMs),
    maxElevDeg: Math.round(pass.maxElevationDeg * 1000) / 1000,
    mag: visibility && getReportedMagnitude(satellite, visibility.brightestMag),
    isVisible: visibility !== null,
  };
}
