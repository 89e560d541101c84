import { clampValue, DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../math/angles.ts';
import type { Vector3 } from '../math/vectors.ts';

const AIR_DENSITY_SCALE_HEIGHT_M = 9600;
/** The formula diverges below the horizon, so refraction is constant under this altitude. */
const MIN_ALTITUDE_DEG = -1;
const INVERSION_STEP_COUNT = 4;

/** Sæmundsson's refraction at 10 °C and 1010 hPa, scaled to the air density at `elevationM`. */
export function getRefractionDeg(trueAltitudeDeg: number, elevationM: number): number {
  const altitudeDeg = Math.max(trueAltitudeDeg, MIN_ALTITUDE_DEG);
  const arcminutes =
    1.02 / Math.tan((altitudeDeg + 10.3 / (altitudeDeg + 5.11)) * RADIANS_PER_DEGREE);
  return (Math.max(arcminutes, 0) / 60) * Math.exp(-elevationM / AIR_DENSITY_SCALE_HEIGHT_M);
}

function getAltitudeDeg(unitEnu: Vector3): number {
  return Math.asin(clampValue(unitEnu[2], -1, 1)) * DEGREES_PER_RADIAN;
}

function replaceAltitude(unitEnu: Vector3, altitudeDeg: number): Vector3 {
  const horizontalLength = Math.sqrt(unitEnu[0] ** 2 + unitEnu[1] ** 2);
  if (horizontalLength === 0) return unitEnu;
  const altitudeRad = altitudeDeg * RADIANS_PER_DEGREE;
  const factor = Math.cos(altitudeRad) / horizontalLength;
  return [unitEnu[0] * factor, unitEnu[1] * factor, Math.sin(altitudeRad)];
}

/** Converts the true unit direction `trueEnu` to the direction in which a camera sees it. */
export function applyRefraction(trueEnu: Vector3, elevationM: number): Vector3 {
  const altitudeDeg = getAltitudeDeg(trueEnu);
  return replaceAltitude(trueEnu, altitudeDeg + getRefractionDeg(altitudeDeg, elevationM));
}

/** Inverse of `applyRefraction`, by fixed-point iteration. */
export function removeRefraction(apparentEnu: Vector3, elevationM: number): Vector3 {
  const apparentAltitudeDeg = getAltitudeDeg(apparentEnu);
  let altitudeDeg = apparentAltitudeDeg;
  for (let step = 0; step < INVERSION_STEP_COUNT; step++) {
    altitudeDeg = apparentAltitudeDeg - getRefractionDeg(altitudeDeg, elevationM);
  }
  return replaceAltitude(apparentEnu, altitudeDeg);
}
