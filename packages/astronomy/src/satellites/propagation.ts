import { DAY_MS, MINUTE_MS } from '@nightdome/contracts';
import { gstime, json2satrec, type SatRec, sgp4 } from 'satellite.js';
import type { Vector3 } from '../math/vectors.ts';
import type { ElementSet } from './parsing/element-set.ts';

export const EARTH_ROTATION_RAD_S = 7.292115e-5;
/** The WGS72 value, with which element sets are fitted. */
export const EARTH_GRAVITATIONAL_PARAMETER_KM3_S2 = 398_600.8;
const UNIX_EPOCH_JULIAN_DATE = 2_440_587.5;
/** Past the decay, the drag polynomial of SGP4 diverges and the orbit grows without an error. */
const MAX_APOGEE_GROWTH = 1.1;

export interface Orbit {
  sgp4Record: SatRec;
  epochMs: number;
  periodMs: number;
  eccentricity: number;
  perigeeRadiusKm: number;
  apogeeRadiusKm: number;
}

export interface OrbitState {
  positionEcefKm: Vector3;
  /** Velocity relative to the rotating Earth. */
  velocityEcefKmS: Vector3;
}

export function createOrbit(elementSet: ElementSet): Orbit {
  const periodMs = DAY_MS / elementSet.MEAN_MOTION;
  const meanMotionRadS = (2 * Math.PI * 1000) / periodMs;
  const semiMajorAxisKm = Math.cbrt(EARTH_GRAVITATIONAL_PARAMETER_KM3_S2 / meanMotionRadS ** 2);
  const eccentricity = elementSet.ECCENTRICITY;
  return {
    // SGP4 reads none of the four added fields.
    sgp4Record: json2satrec({
      ...elementSet,
      OBJECT_ID: '',
      ELEMENT_SET_NO: 0,
      MEAN_MOTION_DOT: 0,
      MEAN_MOTION_DDOT: 0,
    }),
    epochMs: Date.parse(elementSet.EPOCH),
    periodMs,
    eccentricity,
    perigeeRadiusKm: semiMajorAxisKm * (1 - eccentricity),
    apogeeRadiusKm: semiMajorAxisKm * (1 + eccentricity),
  };
}

/** Greenwich mean sidereal time: the rotation from SGP4's inertial frame (TEME) to ECEF. */
export function getSiderealAngleRad(timeMs: number): number {
  return gstime(UNIX_EPOCH_JULIAN_DATE + timeMs / DAY_MS);
}

/** The state of `orbit` at `timeMs` by SGP4, or null once the object has decayed. */
export function propagateOrbit(orbit: Orbit, timeMs: number): OrbitState | null {
  const stateTeme = sgp4(orbit.sgp4Record, (timeMs - orbit.epochMs) / MINUTE_MS);
  if (!stateTeme) return null;
  const { position, velocity } = stateTeme;

  const radiusSquared = position.x ** 2 + position.y ** 2 + position.z ** 2;
  if (!(radiusSquared < (MAX_APOGEE_GROWTH * orbit.apogeeRadiusKm) ** 2)) return null;

  const angleRad = getSiderealAngleRad(timeMs);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const x = position.x * cosine + position.y * sine;
  const y = position.y * cosine - position.x * sine;
  return {
    positionEcefKm: [x, y, position.z],
    velocityEcefKmS: [
      velocity.x * cosine + velocity.y * sine + EARTH_ROTATION_RAD_S * y,
      velocity.y * cosine - velocity.x * sine - EARTH_ROTATION_RAD_S * x,
      velocity.z,
    ],
  };
}
