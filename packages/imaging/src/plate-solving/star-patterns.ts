import { adjustLens, createIdealLens, createLensProjection } from '@nightdome/astronomy';
import type { LensModel } from '@nightdome/contracts';
import { TYPICAL_RADIAL_TERMS } from './lens-parameters.ts';
import { findNearestIndices, listNeighborPairs } from './point-pairs.ts';
import type { SkyStar } from './sky-stars.ts';
import { getSquaredDistance } from './source-field.ts';

/** More than for sources, because cloud and trees hide some of a star's neighbours. */
const PAIR_NEIGHBOR_COUNT = 7;
const CHECK_STAR_COUNT = 12;
/** A shorter pair fixes scale and rotation too poorly. */
const MIN_PAIR_LENGTH_RAD = 0.05;
/** Tilt and the unknown projection distort a pattern by about this share of its size. */
const DISTORTION_SHARE = 0.022;
const MIN_SIGMA_RAD = 0.003;
/** Extinction and vignetting together, which decide the order in which a camera sees the stars. */
const DIMMING_MAG_PER_AIRMASS = 0.5;

/** A level, north-up fisheye with its zenith at the origin and one pixel per radian. */
export const CHART_LENS: LensModel = adjustLens(createIdealLens(1, 1), {
  focalPx: 1,
  radialTerms: TYPICAL_RADIAL_TERMS,
});

/** Two stars that fix a similarity transform, followed by nearby stars that test it. */
export interface StarPattern {
  stars: SkyStar[];
  /** For each star, x and y as `CHART_LENS` shows it and their variance; flat for speed. */
  chart: Float64Array;
}

/** Patterns among the `depth` stars that a camera sees brightest. */
export function listStarPatterns(stars: SkyStar[], depth: number): StarPattern[] {
  const { projectDirection } = createLensProjection(CHART_LENS);
  const getDimmedMagnitude = ({ magnitude, apparentEnu }: SkyStar): number =>
    magnitude + DIMMING_MAG_PER_AIRMASS / apparentEnu[2];
  const chart = stars
    .toSorted((a, b) => getDimmedMagnitude(a) - getDimmedMagnitude(b))
    .map((star) => {
      const { x, y } = projectDirection(star.apparentEnu);
      return { x, y, star };
    });

  return listNeighborPairs(chart, depth, PAIR_NEIGHBOR_COUNT).flatMap(([rank, otherRank]) => {
    const first = chart[rank];
    const second = chart[otherRank];
    if (getSquaredDistance(first, second) < MIN_PAIR_LENGTH_RAD ** 2) return [];
    const middle = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
    const checks = findNearestIndices(chart, 50 + 2 * rank, middle, CHECK_STAR_COUNT + 2)
      .filter((index) => index !== rank && index !== otherRank)
      .map((index) => chart[index]);
    const members = [first, second, ...checks];
    const values = new Float64Array(3 * members.length);
    members.forEach((member, index) => {
      const square = Math.min(
        getSquaredDistance(member, first),
        getSquaredDistance(member, second),
      );
      values[3 * index] = member.x;
      values[3 * index + 1] = member.y;
      values[3 * index + 2] = MIN_SIGMA_RAD ** 2 + DISTORTION_SHARE ** 2 * square;
    });
    return [{ stars: members.map(({ star }) => star), chart: values }];
  });
}
