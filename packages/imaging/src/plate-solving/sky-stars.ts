import {
  createSkyTransform,
  getCatalogStars,
  getDotProduct,
  RADIANS_PER_DEGREE,
  type Vector3,
} from '@nightdome/astronomy';
import type { Site } from '@nightdome/contracts';

/** Lower stars are lost in haze or hidden on nearly every site. */
const MIN_ALTITUDE_SINE = Math.sin(8 * RADIANS_PER_DEGREE);

/** Where and when the sky is seen. */
export interface Observation {
  site: Site;
  /** Middle of the exposure. */
  timeMs: number;
}

/** A catalog star in the local sky. */
export interface SkyStar {
  apparentEnu: Vector3;
  magnitude: number;
}

/** The `maxCount` brightest catalog stars that are up, brightest first. */
export function listSkyStars({ site, timeMs }: Observation, maxCount: number): SkyStar[] {
  const transform = createSkyTransform(site, timeMs);
  const zenithJ2000 = transform.convertTrueEnuToJ2000([0, 0, 1]);
  const stars: SkyStar[] = [];
  for (const { directionJ2000, magnitude } of getCatalogStars()) {
    if (getDotProduct(directionJ2000, zenithJ2000) < MIN_ALTITUDE_SINE) continue;
    stars.push({ apparentEnu: transform.convertJ2000ToApparentEnu(directionJ2000), magnitude });
    if (stars.length === maxCount) break;
  }
  return stars;
}
