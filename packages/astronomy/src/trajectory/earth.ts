import { getCrossProduct, getVectorLength, scaleVector, type Vector3 } from '../math/vectors.ts';
import { addScaledVector } from './line.ts';

export const EARTH_GM_KM3_S2 = 398_600.4418;
/** Radians per second. */
export const EARTH_ROTATION_ECEF: Vector3 = [0, 0, 7.292115e-5];

/** Gravity and the Coriolis term in km/s². The centrifugal term, below 0.4 % of gravity, is omitted. */
export function getFreeFallAcceleration(positionEcef: Vector3, velocityEcef: Vector3): Vector3 {
  const gravity = scaleVector(positionEcef, -EARTH_GM_KM3_S2 / getVectorLength(positionEcef) ** 3);
  return addScaledVector(gravity, getCrossProduct(EARTH_ROTATION_ECEF, velocityEcef), -2);
}
