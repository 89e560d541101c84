import { clampValue } from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import { MIN_TOUCH_TARGET } from '@nightdome/design-tokens';
import { least } from 'd3-array';
import { projectSegment } from './sky-paths.ts';
import type { SkyProjection } from './sky-projection.ts';
import {
  isAboveHorizon,
  listNamedObjects,
  type SkyLine,
  type SkyObject,
  type SkyScene,
} from './sky-scene.ts';

/** A touch that moves further is a drag. */
export const MAX_TAP_DISTANCE_PT = 10;
export const SEARCH_RADIUS_PT = MIN_TOUCH_TARGET / 2;
/** Added to distances, so that an imprecise tap selects the more conspicuous of two objects. */
const UNLIT_OBJECT_PENALTY_PT = 14;
const PENALTY_PER_MAGNITUDE_PT = 2;

function getLineDistance({ x, y }: PixelPoint, line: SkyLine, projection: SkyProjection): number {
  const segment = projectSegment(line, projection);
  if (!segment) return Infinity;
  const [start, end] = segment;
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const lengthSquared = deltaX ** 2 + deltaY ** 2 || 1;
  const fraction = clampValue(
    ((x - start.x) * deltaX + (y - start.y) * deltaY) / lengthSquared,
    0,
    1,
  );
  return Math.hypot(start.x + deltaX * fraction - x, start.y + deltaY * fraction - y);
}

function getObjectDistance(
  point: PixelPoint,
  object: SkyObject,
  projection: SkyProjection,
): number {
  if (object.kind === 'meteor') return getLineDistance(point, object.trail, projection);
  const position =
    isAboveHorizon(object.direction) && projection.projectDirection(object.direction);
  const distance = position ? Math.hypot(position.x - point.x, position.y - point.y) : Infinity;
  if (object.kind !== 'constellation') return distance;
  return Math.min(
    distance,
    ...object.segments.map((line) => getLineDistance(point, line, projection)),
  );
}

function getPenalty(object: SkyObject): number {
  const isUnlit = object.kind === 'satellite' ? object.isEclipsed : object.kind === 'constellation';
  if (isUnlit) return UNLIT_OBJECT_PENALTY_PT;
  return object.kind === 'star' ? Math.max(0, object.magnitude) * PENALTY_PER_MAGNITUDE_PT : 0;
}

/** The named object that a tap at `point` refers to. */
export function findObjectAt(
  point: PixelPoint,
  scene: SkyScene,
  projection: SkyProjection,
): SkyObject | undefined {
  const candidates = listNamedObjects(scene)
    .map((object) => ({ object, distance: getObjectDistance(point, object, projection) }))
    .filter(({ distance }) => distance <= SEARCH_RADIUS_PT);
  return least(candidates, ({ object, distance }) => distance + getPenalty(object))?.object;
}
