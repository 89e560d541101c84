import { clampValue } from '@nightdome/astronomy';
import type { SkyProjection } from './sky-projection.ts';
import type { SkyObject } from './sky-scene.ts';

/** Radius of the ring around a star in a photograph. */
export const STAR_RING_RADIUS_PT = 4;
/** Space between a symbol and the ring that marks it as selected. */
export const SELECTION_GAP_PT = 5;
const MAX_STAR_DIAMETER_PT = 8;
/** Stars this much brighter than the limit are few enough to be named. */
const NAMED_STAR_MARGIN_MAG = 3.5;

/** The faintest star to draw, which keeps the density of dots similar at every scale. */
export function getLimitingMagnitude({ pointsPerDeg }: SkyProjection): number {
  return 4.3 + 2.5 * Math.log10(pointsPerDeg);
}

export function getNamingMagnitude(projection: SkyProjection): number {
  return getLimitingMagnitude(projection) - NAMED_STAR_MARGIN_MAG;
}

/** The least prominent rank of constellation to name. */
export function getNamingRank({ pointsPerDeg }: SkyProjection): number {
  return Math.max(1, Math.floor(pointsPerDeg / 1.6));
}

export function getStarDiameter(magnitude: number, projection: SkyProjection): number {
  return Math.min(
    0.9 * 1.4 ** (getLimitingMagnitude(projection) - magnitude),
    MAX_STAR_DIAMETER_PT,
  );
}

/** Radius in points of the symbol of `object`; 0 where it has none. */
export function getSymbolRadius(object: SkyObject, { pointsPerDeg }: SkyProjection): number {
  switch (object.kind) {
    case 'constellation':
      return 0;
    case 'sun':
    case 'moon':
      return clampValue(6 + pointsPerDeg, 8, 14);
    case 'planet':
      return clampValue(3 + pointsPerDeg / 6 - object.magnitude / 3, 2.5, 6);
    default:
      return STAR_RING_RADIUS_PT;
  }
}
