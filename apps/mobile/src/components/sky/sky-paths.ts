import { addVectors, normalizeVector, scaleVector, type Vector3 } from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import type { SkyProjection } from './sky-projection.ts';
import { isAboveHorizon, type SkyLine } from './sky-scene.ts';

/** Larger gaps would make a figure of short lines look dashed. */
const MAX_GAP_FRACTION = 0.12;

export type Segment = [start: PixelPoint, end: PixelPoint];

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** `end`, or the point where the arc from `other` to `end` meets the horizon. */
function clipToHorizon(end: Vector3, other: Vector3): Vector3 {
  if (isAboveHorizon(end)) return end;
  return normalizeVector(addVectors(scaleVector(end, other[2]), scaleVector(other, -end[2])));
}

/** The part of a two-point line that is above the horizon; null if it cannot be in the viewport. */
export function projectSegment([from, to]: SkyLine, projection: SkyProjection): Segment | null {
  if (!isAboveHorizon(from) && !isAboveHorizon(to)) return null;
  const start = projection.projectDirection(clipToHorizon(from, to));
  const end = start && projection.projectDirection(clipToHorizon(to, from));
  if (!start || !end) return null;
  const isOutside =
    Math.max(start.x, end.x) < 0 ||
    Math.max(start.y, end.y) < 0 ||
    Math.min(start.x, end.x) > projection.width ||
    Math.min(start.y, end.y) > projection.height;
  return isOutside ? null : [start, end];
}

/** SVG path data of densely sampled curves. */
export function buildCurvePath(lines: readonly SkyLine[], projection: SkyProjection): string {
  let path = '';
  for (const line of lines) {
    let isConnected = false;
    for (let index = 1; index < line.length; index++) {
      const segment = projectSegment([line[index - 1], line[index]], projection);
      if (segment && !isConnected) path += `M${formatPoint(segment[0].x, segment[0].y)}`;
      if (segment) path += `L${formatPoint(segment[1].x, segment[1].y)}`;
      isConnected = segment !== null;
    }
  }
  return path;
}

/** SVG path data of two-point lines that stop `gapPt` short of each end. */
export function buildSegmentPath(
  lines: readonly SkyLine[],
  projection: SkyProjection,
  gapPt: number,
): string {
  let path = '';
  for (const line of lines) {
    const segment = projectSegment(line, projection);
    if (!segment) continue;
    const [start, end] = segment;
    const gapFraction = Math.min(
      gapPt / Math.hypot(end.x - start.x, end.y - start.y),
      MAX_GAP_FRACTION,
    );
    const gapX = (end.x - start.x) * gapFraction;
    const gapY = (end.y - start.y) * gapFraction;
    path += `M${formatPoint(start.x + gapX, start.y + gapY)}L${formatPoint(end.x - gapX, end.y - gapY)}`;
  }
  return path;
}

/** SVG path data that a round line cap turns into dots, so one element draws hundreds of them. */
export function buildDotPath(points: readonly PixelPoint[]): string {
  return points.map(({ x, y }) => `M${formatPoint(x, y)}h.01`).join('');
}

export function buildRingPath(points: readonly PixelPoint[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return points
    .map(
      ({ x, y }) => `M${formatPoint(x - radius, y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`,
    )
    .join('');
}
