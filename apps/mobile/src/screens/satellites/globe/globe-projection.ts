/**
 * Orthographic projection of Earth-fixed unit vectors to SVG paths. A frame needs one matrix
 * product per point and no trigonometry, which matters on an engine without a JIT compiler.
 */
import { applyMatrix, getEnuAxes, type Matrix3, type Vector3 } from '@nightdome/astronomy';
import type { PixelPoint, Site } from '@nightdome/contracts';

/** Longest chord, in globe radii, that stands in for an arc of the limb. */
const MAX_LIMB_CHORD = 0.08;

export type GlobeCenter = Pick<Site, 'lat' | 'lon'>;

export interface GlobeView {
  /** Rows point to the right, up, and towards the viewer. */
  axes: Matrix3;
  /** Side of the square drawing, in points. */
  size: number;
  radius: number;
}

export function convertToUnitVector(position: GlobeCenter): Vector3 {
  return getEnuAxes(position)[2];
}

function formatPoint(right: number, up: number, { size, radius }: GlobeView): string {
  const x = Math.round((size / 2 + right * radius) * 10) / 10;
  const y = Math.round((size / 2 - up * radius) * 10) / 10;
  return `${x} ${y}`;
}

/** Screen position of a point given in Earth radii; null where the globe hides it. */
export function projectPoint(point: Vector3, { axes, size, radius }: GlobeView): PixelPoint | null {
  const [right, up, depth] = applyMatrix(axes, point);
  if (depth < 0 && right ** 2 + up ** 2 <= 1) return null;
  return { x: size / 2 + right * radius, y: size / 2 - up * radius };
}

/** The visible parts of a line on the surface, cut at the limb. */
export function buildLinePath(points: readonly Vector3[], view: GlobeView): string {
  let path = '';
  let previous: Vector3 | null = null;
  for (const point of points) {
    const current = applyMatrix(view.axes, point);
    const isVisible = current[2] >= 0;
    if (previous && previous[2] >= 0 !== isVisible) {
      const fraction = previous[2] / (previous[2] - current[2]);
      const right = previous[0] + fraction * (current[0] - previous[0]);
      const up = previous[1] + fraction * (current[1] - previous[1]);
      path += (isVisible ? 'M' : 'L') + formatPoint(right, up, view);
    }
    if (isVisible) path += (previous ? 'L' : 'M') + formatPoint(current[0], current[1], view);
    previous = current;
  }
  return path;
}

/** Appends `target` to `outline` along the limb, unless it is within one chord of the last point. */
function extendAlongLimb(outline: Vector3[], target: Vector3): void {
  const last = outline[outline.length - 1];
  if ((target[0] - last[0]) ** 2 + (target[1] - last[1]) ** 2 < MAX_LIMB_CHORD ** 2) return;
  const startRad = Math.atan2(last[1], last[0]);
  const sweepRad = Math.atan2(
    last[0] * target[1] - last[1] * target[0],
    last[0] * target[0] + last[1] * target[1],
  );
  const stepCount = Math.ceil(Math.abs(sweepRad) / MAX_LIMB_CHORD);
  for (let step = 1; step <= stepCount; step++) {
    const angleRad = startRad + (sweepRad * step) / stepCount;
    outline.push([Math.cos(angleRad), Math.sin(angleRad), 0]);
  }
}

/** `ring` in view coordinates, with its hidden points moved radially onto the limb (depth 0). */
function clampRingToLimb(ring: readonly Vector3[], axes: Matrix3): Vector3[] {
  const outline: Vector3[] = [];
  let limbPoint: Vector3 | null = null;
  for (const point of ring) {
    const current = applyMatrix(axes, point);
    if (current[2] > 0) {
      if (limbPoint) outline.push(limbPoint);
      outline.push(current);
      limbPoint = null;
      continue;
    }
    const length = Math.sqrt(current[0] ** 2 + current[1] ** 2);
    if (length === 0) continue;
    const wasHidden = limbPoint !== null;
    limbPoint = [current[0] / length, current[1] / length, 0];
    if (wasHidden) extendAlongLimb(outline, limbPoint);
    else outline.push(limbPoint);
  }
  return outline;
}

/** Positive for a clockwise outline. */
function getSignedArea(outline: Vector3[]): number {
  let previous = outline[outline.length - 1];
  let doubleArea = 0;
  for (const point of outline) {
    doubleArea += point[0] * previous[1] - previous[0] * point[1];
    previous = point;
  }
  return doubleArea / 2;
}

/**
 * The visible part of the area inside `ring`, for the even-odd fill rule. The ring is closed,
 * clockwise as seen from space, and encloses less than a hemisphere.
 */
export function buildAreaPath(ring: readonly Vector3[], view: GlobeView): string {
  const outline = clampRingToLimb(ring, view.axes);
  if (outline.every((point) => point[2] === 0)) return '';
  const path = `M${outline.map((point) => formatPoint(point[0], point[1], view)).join('L')}Z`;
  // A ring around the far pole of the view winds the other way and encloses the complement.
  if (getSignedArea(outline) > -1) return path;
  const arc = `A${view.radius} ${view.radius} 0 0 0`;
  const [left, right] = [formatPoint(-1, 0, view), formatPoint(1, 0, view)];
  return `${path}M${left}${arc} ${right}${arc} ${left}Z`;
}
