import { DEGREES_PER_RADIAN } from './angles.ts';

export type Vector3 = readonly [number, number, number];
/** Row-major 3×3 matrix. */
export type Matrix3 = readonly [Vector3, Vector3, Vector3];

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getVectorLength(vector: Vector3): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / getVectorLength(vector));
}

/** Angle between `a` and `b`, which need not be unit vectors. Accurate near 0° and 180°. */
export function getSeparationDeg(a: Vector3, b: Vector3): number {
  return (
    Math.atan2(getVectorLength(getCrossProduct(a, b)), getDotProduct(a, b)) * DEGREES_PER_RADIAN
  );
}

export function applyMatrix(matrix: Matrix3, vector: Vector3): Vector3 {
  return [
    getDotProduct(matrix[0], vector),
    getDotProduct(matrix[1], vector),
    getDotProduct(matrix[2], vector),
  ];
}

export function transposeMatrix([a, b, c]: Matrix3): Matrix3 {
  return [
    [a[0], b[0], c[0]],
    [a[1], b[1], c[1]],
    [a[2], b[2], c[2]],
  ];
}

/** Rotates `vector` counter-clockwise about `unitAxis` (Rodrigues' formula). */
export function rotateVector(vector: Vector3, unitAxis: Vector3, angleRad: number): Vector3 {
  const cosine = Math.cos(angleRad);
  return addVectors(
    addVectors(
      scaleVector(vector, cosine),
      scaleVector(getCrossProduct(unitAxis, vector), Math.sin(angleRad)),
    ),
    scaleVector(unitAxis, getDotProduct(unitAxis, vector) * (1 - cosine)),
  );
}
