import { MINUTE_MS } from '@nightdome/contracts';
import { Body, GeoVector, RotateVector, Rotation_EQJ_EQD } from 'astronomy-engine';
import { RADIANS_PER_DEGREE } from '../math/angles.ts';
import { EARTH_EQUATORIAL_RADIUS_KM } from '../math/geodesy.ts';
import {
  getDotProduct,
  getSeparationDeg,
  getVectorLength,
  normalizeVector,
  rotateVector,
  subtractVectors,
  type Vector3,
} from '../math/vectors.ts';
import { getSiderealAngleRad } from './propagation.ts';
import type { Satellite } from './satellite-catalog.ts';

/** The Sun moves 0.007° against the stars in this time, which shifts a shadow entry by 0.1 s. */
const SUN_SAMPLE_STEP_MS = 10 * MINUTE_MS;
/** Visual extinction per air mass at a typical site. */
const EXTINCTION_MAG = 0.25;
const MAX_AIR_MASS = 12;
/** Earthshine keeps a backlit object from vanishing. Relative to the brightness at 90°. */
const MIN_PHASE_FACTOR = 0.05;
const MIN_ORBIT_HEIGHT_KM = 100;

/** Gives the unit vector from the Earth's centre to the Sun in the ECEF frame. */
export type SunEphemeris = (timeMs: number) => Vector3;

/** The ephemeris caches every sample, so create one per computation. */
export function createSunEphemeris(): SunEphemeris {
  const inertialDirections = new Map<number, Vector3>();
  return (timeMs) => {
    const sampleIndex = Math.round(timeMs / SUN_SAMPLE_STEP_MS);
    let direction = inertialDirections.get(sampleIndex);
    if (!direction) {
      const date = new Date(sampleIndex * SUN_SAMPLE_STEP_MS);
      const { x, y, z } = RotateVector(Rotation_EQJ_EQD(date), GeoVector(Body.Sun, date, true));
      direction = normalizeVector([x, y, z]);
      inertialDirections.set(sampleIndex, direction);
    }
    return rotateVector(direction, [0, 0, 1], -getSiderealAngleRad(timeMs));
  };
}

/** Distance by which the ray to the Sun's centre clears a spherical Earth; negative in eclipse. */
export function getShadowClearanceKm(positionEcefKm: Vector3, sunEcef: Vector3): number {
  const depthKm = Math.min(getDotProduct(positionEcefKm, sunEcef), 0);
  const radiusSquared = getDotProduct(positionEcefKm, positionEcefKm);
  return Math.sqrt(Math.max(radiusSquared - depthKm ** 2, 0)) - EARTH_EQUATORIAL_RADIUS_KM;
}

/** Magnitude of `satellite` as a sunlit diffuse sphere, with extinction relative to the zenith. */
export function estimateSatelliteMagnitude(
  satellite: Satellite,
  positionEcefKm: Vector3,
  siteEcefKm: Vector3,
  sunEcef: Vector3,
): number {
  const sightLineKm = subtractVectors(positionEcefKm, siteEcefKm);
  const rangeKm = getVectorLength(sightLineKm);
  const elongationRad = getSeparationDeg(sightLineKm, sunEcef) * RADIANS_PER_DEGREE;
  const phaseFactor = Math.sin(elongationRad) - elongationRad * Math.cos(elongationRad);
  const sinElevation = getDotProduct(sightLineKm, normalizeVector(siteEcefKm)) / rangeKm;
  const airMass = 1 / Math.max(sinElevation, 1 / MAX_AIR_MASS);
  return (
    satellite.standardMag +
    5 * Math.log10(rangeKm / 1000) -
    2.5 * Math.log10(Math.max(phaseFactor, MIN_PHASE_FACTOR)) +
    EXTINCTION_MAG * (airMass - 1)
  );
}

/** Lower bound of `estimateSatelliteMagnitude`: at perigee, in the zenith, at full phase. */
export function getBrightestPossibleMagnitude({ standardMag, orbit }: Satellite): number {
  const heightKm = Math.max(
    orbit.perigeeRadiusKm - EARTH_EQUATORIAL_RADIUS_KM,
    MIN_ORBIT_HEIGHT_KM,
  );
  return standardMag + 5 * Math.log10(heightKm / 1000) - 2.5 * Math.log10(Math.PI);
}

/** `estimatedMag` to one decimal, or null where it rests on an assumed standard magnitude. */
export function getReportedMagnitude(satellite: Satellite, estimatedMag: number): number | null {
  return satellite.isMagAssumed ? null : Math.round(estimatedMag * 10) / 10;
}
