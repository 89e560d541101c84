import { createLensProjection, RADIANS_PER_DEGREE } from '@nightdome/astronomy';
import type { LensModel } from '@nightdome/contracts';
import { mean } from 'd3-array';
import type { Source } from '../stars/detect-sources.ts';
import type { StarMatch } from './fit-lens.ts';
import type { SkyStar } from './sky-stars.ts';
import { getSquaredDistance, isInsideFrame, type SourceField } from './source-field.ts';

const NEIGHBORHOOD_RADIUS_RAD = 5 * RADIANS_PER_DEGREE;
const MAX_STAR_COUNT = 50;
const BRIGHT_SOURCE_COUNT = 100;

/**
 * Share of matches among the brightest `stars` that are matched or have an unexplained bright
 * source nearby. Cloud leaves it high; a lens that fits only part of the sky lowers it.
 */
export function getCompleteness(
  lens: LensModel,
  stars: SkyStar[],
  matches: StarMatch[],
  field: SourceField<Source>,
): number {
  const { projectDirection } = createLensProjection(lens);
  const matchedStars = new Set(matches.map(({ star }) => star));
  const matchedSources = new Set(matches.map(({ source }) => source));
  const unexplainedSources = field.points
    .slice(0, BRIGHT_SOURCE_COUNT)
    .filter((source) => source.isStarLike && !matchedSources.has(source));
  const squaredRadius = (NEIGHBORHOOD_RADIUS_RAD * lens.focalPx) ** 2;
  const isSuspect = ({ apparentEnu }: SkyStar): boolean => {
    const pixel = projectDirection(apparentEnu);
    return (
      isInsideFrame(lens, pixel) &&
      unexplainedSources.some((source) => getSquaredDistance(source, pixel) < squaredRadius)
    );
  };
  const testableStars = stars.filter((star) => matchedStars.has(star) || isSuspect(star));
  return (
    mean(testableStars.slice(0, MAX_STAR_COUNT), (star) => Number(matchedStars.has(star))) ?? 0
  );
}
