export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Wraps `angleDeg` into [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Signed shortest rotation from `fromDeg` to `toDeg`, in [-180, 180). */
export function subtractDegrees(toDeg: number, fromDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
