import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../math/angles.ts';
import { addVectors, getCrossProduct, scaleVector, type Vector3 } from '../math/vectors.ts';

/** A rotation, as a unit quaternion. */
export interface Quaternion {
  w: number;
  x: number;
  y: number;
  z: number;
}

/** Counter-clockwise rotation about `unitAxis`. */
export function createRotation(unitAxis: Vector3, angleDeg: number): Quaternion {
  const halfAngleRad = (angleDeg * RADIANS_PER_DEGREE) / 2;
  const [x, y, z] = scaleVector(unitAxis, Math.sin(halfAngleRad));
  return { w: Math.cos(halfAngleRad), x, y, z };
}

/** The rotation `b` followed by the rotation `a`. */
export function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  return {
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
  };
}

export function applyQuaternion({ w, x, y, z }: Quaternion, vector: Vector3): Vector3 {
  const tangent = scaleVector(getCrossProduct([x, y, z], vector), 2);
  return addVectors(
    addVectors(vector, scaleVector(tangent, w)),
    getCrossProduct([x, y, z], tangent),
  );
}

function getInnerProduct(a: Quaternion, b: Quaternion): number {
  return a.w * b.w + a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Angle of the shortest rotation from `a` to `b`. */
export function getRotationAngleDeg(a: Quaternion, b: Quaternion): number {
  return 2 * Math.acos(Math.min(1, Math.abs(getInnerProduct(a, b)))) * DEGREES_PER_RADIAN;
}

/** Normalized linear interpolation along the shortest rotation. */
export function interpolateQuaternions(
  from: Quaternion,
  to: Quaternion,
  fraction: number,
): Quaternion {
  const toWeight = getInnerProduct(from, to) < 0 ? -fraction : fraction;
  const [w, x, y, z] = (['w', 'x', 'y', 'z'] as const).map(
    (component) => from[component] * (1 - fraction) + to[component] * toWeight,
  );
  const length = Math.hypot(w, x, y, z);
  return { w: w / length, x: x / length, y: y / length, z: z / length };
}
