import type { TimeInterval } from '@nightdome/astronomy';
import type { Period } from '@nightdome/contracts';
import { bisector, max, min } from 'd3-array';

export interface ChartPoint {
  timeMs: number;
  /** Null interrupts the line. */
  value: number | null;
  /** Edges of the band around the line. */
  low?: number | null;
  high?: number | null;
}

export type MeasuredPoint = Record<keyof ChartPoint, number>;

export interface ValueAxis {
  /** Keeps noise in a steady series from filling the chart's height. */
  minSpan: number;
  /** Bounds of the quantity, such as 0 and 100 for a percentage. */
  limits?: readonly [min: number, max: number];
  /** Appended to each tick label. */
  suffix?: string;
}

const timeBisector = bisector(({ timeMs }: ChartPoint) => timeMs);

export function parsePeriod({ startAt, endAt }: Period): TimeInterval {
  return { startMs: Date.parse(startAt), endMs: Date.parse(endAt) };
}

/** `points` are in time order. */
export function findNearestIndex(points: readonly ChartPoint[], timeMs: number): number {
  return timeBisector.center(points, timeMs);
}

/** Splits `points` at each null value and at each pause longer than `maxSpacingMs`. */
export function splitIntoSegments(
  points: readonly ChartPoint[],
  maxSpacingMs: number,
): MeasuredPoint[][] {
  const segments: MeasuredPoint[][] = [];
  points.forEach(({ timeMs, value, low, high }, index) => {
    if (value === null) return;
    const previous = points[index - 1];
    if (!previous || previous.value === null || timeMs - previous.timeMs > maxSpacingMs)
      segments.push([]);
    segments[segments.length - 1].push({ timeMs, value, low: low ?? value, high: high ?? value });
  });
  return segments;
}

/** Contains all `points` with their bands, spans at least `minSpan`, and stays within `limits`. */
export function getValueDomain(
  points: MeasuredPoint[],
  { minSpan, limits: [minLimit, maxLimit] = [-Infinity, Infinity] }: ValueAxis,
): [number, number] {
  const lowest = min(points, ({ low }) => low) ?? 0;
  const highest = max(points, ({ high }) => high) ?? 0;
  const span = Math.max(highest - lowest, minSpan);
  const start = Math.max(minLimit, Math.min((lowest + highest - span) / 2, maxLimit - span));
  return [start, start + span];
}
