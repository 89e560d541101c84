import type { HorizontalDirection, PathPoint, Site } from '@nightdome/contracts';
import { convertEcefToGeodetic, getEnuOffsetKm } from '../math/geodesy.ts';
import {
  addVectors,
  getVectorLength,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '../math/vectors.ts';
import { convertEnuToHorizontal } from '../sky/directions.ts';

/** A moving object as seen from one site, without refraction. */
export interface PathObservation extends HorizontalDirection {
  /** Unit vector in the site's east, north, up frame. */
  trueEnu: Vector3;
  rangeKm: number;
  heightKm: number;
  isEclipsed: boolean;
}

/** The point at `offsetMs` on the line through `from` and `to`; it also extrapolates. */
export function interpolateSegment(from: PathPoint, to: PathPoint, offsetMs: number): PathPoint {
  const durationMs = to.offsetMs - from.offsetMs;
  const fraction = durationMs === 0 ? 0 : (offsetMs - from.offsetMs) / durationMs;
  return {
    offsetMs,
    positionEcefKm: addVectors(
      scaleVector(from.positionEcefKm, 1 - fraction),
      scaleVector(to.positionEcefKm, fraction),
    ),
    isEclipsed: (fraction < 0.5 ? from : to).isEclipsed,
  };
}

/** The point of the path at `offsetMs`, or null outside the time that `points` covers. */
export function interpolatePath(points: readonly PathPoint[], offsetMs: number): PathPoint | null {
  const nextIndex = points.findIndex((point) => point.offsetMs >= offsetMs);
  if (nextIndex < 0 || offsetMs < points[0].offsetMs) return null;
  return interpolateSegment(points[Math.max(nextIndex - 1, 0)], points[nextIndex], offsetMs);
}

/** The path's object at `offsetMs` as seen from `site`; its altitude may be negative. */
export function observePath(
  points: readonly PathPoint[],
  offsetMs: number,
  site: Site,
): PathObservation | null {
  const point = interpolatePath(points, offsetMs);
  if (!point) return null;
  const offsetEnuKm = getEnuOffsetKm(site, point.positionEcefKm);
  return {
    ...convertEnuToHorizontal(offsetEnuKm),
    trueEnu: normalizeVector(offsetEnuKm),
    rangeKm: getVectorLength(offsetEnuKm),
    heightKm: convertEcefToGeodetic(point.positionEcefKm).heightKm,
    isEclipsed: point.isEclipsed,
  };
}
