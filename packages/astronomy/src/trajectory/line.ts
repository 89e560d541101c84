import { convertEcefToGeodetic } from '../math/geodesy.ts';
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '../math/vectors.ts';

/** A straight line in the Earth-fixed frame, in kilometres, with a unit `direction`. */
export interface Line {
  origin: Vector3;
  direction: Vector3;
}

/** Closest approach between a sight line and a `Line`. */
export interface Approach {
  /** Coordinate along the line. */
  distanceKm: number;
  /** Coordinate along the sight line; negative behind the camera. */
  rangeKm: number;
  /** Displacement along the line that turns the sight line by one radian. */
  kmPerRad: number;
}

export function addScaledVector(base: Vector3, vector: Vector3, factor: number): Vector3 {
  return [base[0] + vector[0] * factor, base[1] + vector[1] * factor, base[2] + vector[2] * factor];
}

/** Two unit vectors that form an orthonormal basis with `unitVector`. */
export function getPerpendicularAxes(unitVector: Vector3): [Vector3, Vector3] {
  const reference: Vector3 = Math.abs(unitVector[2]) < 0.9 ? [0, 0, 1] : [1, 0, 0];
  const first = normalizeVector(getCrossProduct(unitVector, reference));
  return [first, getCrossProduct(unitVector, first)];
}

export function getLinePoint({ origin, direction }: Line, distanceKm: number): Vector3 {
  return addScaledVector(origin, direction, distanceKm);
}

export function getLineHeightKm(line: Line, distanceKm: number): number {
  return convertEcefToGeodetic(getLinePoint(line, distanceKm)).heightKm;
}

/** Unit normal of the plane that contains `line` and `cameraEcef`. */
export function getViewPlaneNormal(line: Line, cameraEcef: Vector3): Vector3 {
  return normalizeVector(getCrossProduct(subtractVectors(line.origin, cameraEcef), line.direction));
}

export function findApproach(line: Line, cameraEcef: Vector3, directionEcef: Vector3): Approach {
  const offset = subtractVectors(line.origin, cameraEcef);
  const cosine = getDotProduct(line.direction, directionEcef);
  const sineSquared = 1 - cosine * cosine;
  const alongLineKm = getDotProduct(offset, line.direction);
  const rangeKm = (getDotProduct(offset, directionEcef) - cosine * alongLineKm) / sineSquared;
  return {
    distanceKm: rangeKm * cosine - alongLineKm,
    rangeKm,
    kmPerRad: Math.abs(rangeKm) / Math.sqrt(sineSquared),
  };
}
