import { bisectRight } from 'd3-array';

/** Piecewise linear function through `xs` (ascending, at least two) and `ys`, extrapolating. */
export function interpolateTable(xs: ArrayLike<number>, ys: ArrayLike<number>, x: number): number {
  const upper = bisectRight(xs, x, 1, xs.length - 1);
  const fraction = (x - xs[upper - 1]) / (xs[upper] - xs[upper - 1]);
  return ys[upper - 1] + fraction * (ys[upper] - ys[upper - 1]);
}

/** As `interpolateTable`, but constant beyond the first and last entry. */
export function interpolateClamped(xs: number[], ys: number[], x: number): number {
  return interpolateTable(xs, ys, Math.min(Math.max(x, xs[0]), xs[xs.length - 1]));
}
