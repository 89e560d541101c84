import type { PixelPoint } from '@nightdome/contracts';
import { Matrix, solve } from 'ml-matrix';
import type { StreakSeed } from './ridge-map.ts';

/** Keeps the normal equations regular when few points have weight. */
const REGULARIZATION = 1e-9;

/** A smooth line in plane pixels: a polynomial offset from a straight axis. */
export interface Curve {
  origin: PixelPoint;
  /** Unit vector. A position on the curve is a distance from `origin` along this axis. */
  axis: PixelPoint;
  /** Of the offset along the axis rotated by 90°, lowest power first. */
  coefficients: number[];
  startPx: number;
  endPx: number;
}

export interface WeightedPoint extends PixelPoint {
  weight: number;
}

export function createSeedCurve({ x, y, angleRad, halfLengthPx }: StreakSeed): Curve {
  const axis = { x: Math.cos(angleRad), y: Math.sin(angleRad) };
  return { origin: { x, y }, axis, coefficients: [], startPx: -halfLengthPx, endPx: halfLengthPx };
}

export function getCurvePoint(
  { origin, axis, coefficients }: Curve,
  positionPx: number,
  normalOffsetPx = 0,
): PixelPoint {
  let offsetPx = 0;
  for (let power = coefficients.length - 1; power >= 0; power--) {
    offsetPx = offsetPx * positionPx + coefficients[power];
  }
  offsetPx += normalOffsetPx;
  return {
    x: origin.x + positionPx * axis.x - offsetPx * axis.y,
    y: origin.y + positionPx * axis.y + offsetPx * axis.x,
  };
}

export function getCurvePositionPx({ origin, axis }: Curve, { x, y }: PixelPoint): number {
  return (x - origin.x) * axis.x + (y - origin.y) * axis.y;
}

function getNormalOffsetPx({ origin, axis }: Curve, { x, y }: PixelPoint): number {
  return (y - origin.y) * axis.x - (x - origin.x) * axis.y;
}

/** Distances of `point` from the middle of `curve`, along and across its axis. */
export function getAxisOffsets(
  curve: Curve,
  point: PixelPoint,
): { alongPx: number; acrossPx: number } {
  return {
    alongPx: Math.abs(getCurvePositionPx(curve, point) - (curve.startPx + curve.endPx) / 2),
    acrossPx: Math.abs(getNormalOffsetPx(curve, point)),
  };
}

export function getCurveLengthPx({ startPx, endPx }: Curve): number {
  return endPx - startPx;
}

/** `count` (at least 2) evenly spaced positions, including both ends. */
export function listCurvePositions(curve: Curve, count: number): number[] {
  const stepPx = getCurveLengthPx(curve) / (count - 1);
  const positionsPx: number[] = [];
  for (let index = 0; index < count; index++) positionsPx.push(curve.startPx + index * stepPx);
  return positionsPx;
}

/** By default about one point for each pixel. */
export function listCurvePoints(
  curve: Curve,
  count = Math.ceil(getCurveLengthPx(curve)) + 2,
): PixelPoint[] {
  return listCurvePositions(curve, count).map((positionPx) => getCurvePoint(curve, positionPx));
}

/** Weighted least-squares curve from the first to the last of `points`. Weights are at most 1. */
export function fitCurve(points: readonly WeightedPoint[], degree: number): Curve {
  const first = points[0];
  const last = points[points.length - 1];
  const halfLengthPx = Math.max(1, Math.hypot(last.x - first.x, last.y - first.y) / 2);
  const curve = createSeedCurve({
    x: (first.x + last.x) / 2,
    y: (first.y + last.y) / 2,
    angleRad: Math.atan2(last.y - first.y, last.x - first.x),
    halfLengthPx,
  });
  const powerSums = new Float64Array(2 * degree + 1);
  const offsetSums = new Float64Array(degree + 1);
  for (const point of points) {
    const position = getCurvePositionPx(curve, point) / halfLengthPx;
    const offsetPx = getNormalOffsetPx(curve, point);
    for (let power = 0, term = point.weight; power <= 2 * degree; power++, term *= position) {
      powerSums[power] += term;
      if (power <= degree) offsetSums[power] += term * offsetPx;
    }
  }
  const normalMatrix = Matrix.eye(degree + 1, degree + 1, REGULARIZATION);
  normalMatrix.apply((row, column) => {
    normalMatrix.set(row, column, normalMatrix.get(row, column) + powerSums[row + column]);
  });
  curve.coefficients = solve(normalMatrix, Matrix.columnVector(offsetSums))
    .to1DArray()
    .map((coefficient, power) => coefficient / halfLengthPx ** power);
  return curve;
}
