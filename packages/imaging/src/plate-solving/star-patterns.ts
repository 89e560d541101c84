import { adjustLens, createIdealLens, createLensProjection } from '@nightdome/astronomy';
import type { LensModel, PixelPoint } from '@nightdome/contracts';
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

/** A star as `CHART_LENS` shows it. */
export interface ChartStar extends PixelPoint {
  star: SkyStar;
}

/** Two stars that fix a similarity transform, and nearby stars that test it. */
export interface StarPattern {
  first: ChartStar;
  second: ChartStar;
  checks: (ChartStar & { variance: number })[];
}

/** Patterns among the `depth` stars that a camera sees brightest. */
export function listStarPatterns(stars: SkyStar[], depth: number): StarPattern[] {
  const { projectDirection } = createLensProjection(CHART_LENS);
  const getDimmedMagnitude = ({ magnitude, apparentEnu }: SkyStar): number =>
    magnitude + DIMMING_MAG_PER_AIRMASS / apparentEnu[2];
  const chart = stars
    .toSorted((a, b) => getDimmedMagnitude(a) - getDimmedMagnitude(b))
    .map((star): ChartStar => {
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
      .map((index) => {
        const check = chart[index];
        const square = Math.min(
          getSquaredDistance(check, first),
          getSquaredDistance(check, second),
        );
        const variance = MIN_SIGMA_RAD ** 2 + DISTORTION_SHARE ** 2 * square;
        return { x: check.x, y: check.y, star: check.star, variance };
      });
    return [{ first, second, checks }];
  });
}
