import { SECOND_MS, type Site } from '@nightdome/contracts';
import { DEGREES_PER_RADIAN } from '../math/angles.ts';
import { convertSiteToEcef, getEnuAxes } from '../math/geodesy.ts';
import {
  applyMatrix,
  getCrossProduct,
  getDotProduct,
  getVectorLength,
  subtractVectors,
} from '../math/vectors.ts';
import { convertEnuToHorizontal } from '../sky/directions.ts';
import {
  createSunEphemeris,
  estimateSatelliteMagnitude,
  getShadowClearanceKm,
} from './illumination.ts';
import { propagateOrbit } from './propagation.ts';
import type { Satellite } from './satellite-catalog.ts';

/** A satellite as seen from one site at one time, without refraction. */
export interface SatelliteObservation {
  satellite: Satellite;
  azimuthDeg: number;
  altitudeDeg: number;
  angularSpeedDegS: number;
  isEclipsed: boolean;
  /** The magnitude that the object has when it is sunlit. */
  estimatedMag: number;
}

/**
 * The satellites above the horizon of `site` at `timeMs`. With `marginMs`, also those near enough
 * to be above it that much earlier or later.
 */
export function observeSatellites(
  satellites: readonly Satellite[],
  site: Site,
  timeMs: number,
  marginMs = 0,
): SatelliteObservation[] {
  const siteEcefKm = convertSiteToEcef(site);
  const enuAxes = getEnuAxes(site);
  const sunEcef = createSunEphemeris()(timeMs);
  const observations: SatelliteObservation[] = [];
  for (const satellite of satellites) {
    const state = propagateOrbit(satellite.orbit, timeMs);
    if (!state) continue;
    const { positionEcefKm, velocityEcefKmS } = state;
    const sightLineKm = subtractVectors(positionEcefKm, siteEcefKm);
    const marginKm = (getVectorLength(velocityEcefKmS) * marginMs) / SECOND_MS;
    if (getDotProduct(sightLineKm, enuAxes[2]) < -marginKm) continue;
    const angularSpeedRadS =
      getVectorLength(getCrossProduct(sightLineKm, velocityEcefKmS)) /
      getDotProduct(sightLineKm, sightLineKm);
    observations.push({
      satellite,
      ...convertEnuToHorizontal(applyMatrix(enuAxes, sightLineKm)),
      angularSpeedDegS: angularSpeedRadS * DEGREES_PER_RADIAN,
      isEclipsed: getShadowClearanceKm(positionEcefKm, sunEcef) < 0,
      estimatedMag: estimateSatelliteMagnitude(satellite, positionEcefKm, siteEcefKm, sunEcef),
    });
  }
  return observations;
}
