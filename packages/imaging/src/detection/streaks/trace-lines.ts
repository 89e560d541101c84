import { CoverageGrid } from './coverage-grid.ts';
import { type Curve, getCurveLengthPx } from './curve.ts';
import { findRidgeSeeds, type StreakSeed } from './ridge-map.ts';
import { isBroadSeed } from './seed-profile.ts';
import type { StreakImage } from './streak-image.ts';
import { traceCurve } from './trace-curve.ts';

/** Bounds the time for a frame full of text, branches or raindrops. */
const MAX_TRACE_COUNT = 600;
/** Coma, trailing and close pairs elongate stars by less than either length. */
const MIN_LENGTH_DEG = 1.25;
const MIN_LENGTH_PX = 8;
/** The seeds across a wide ridge all lead to its crest. */
const MAX_COVERAGE = 0.9;

function listSeeds({ saturatedAreas, ridges }: StreakImage): StreakSeed[] {
  const saturatedSeeds = saturatedAreas
    .filter(({ isElongated }) => isElongated)
    .map(({ x, y, angleRad, majorRadiusPx }) => ({
      x,
      y,
      angleRad,
      halfLengthPx: majorRadiusPx / 4,
    }));
  return [...saturatedSeeds, ...findRidgeSeeds(ridges)];
}

/** The bright lines of `image`, strongest first, through the seeds that `isEligible` accepts. */
export function* traceLines(
  image: StreakImage,
  isEligible: (seed: StreakSeed) => boolean,
): Generator<Curve> {
  const minLengthPx = Math.max(MIN_LENGTH_PX, MIN_LENGTH_DEG * image.geometry.planePxPerDeg);
  const traced = new CoverageGrid(image.ridges);
  let traceCount = 0;
  for (const seed of listSeeds(image)) {
    if (traced.hasPoint(seed) || isBroadSeed(image.plane, seed) || !isEligible(seed)) continue;
    const curve = traceCurve(image, seed);
    const isNew =
      getCurveLengthPx(curve) >= minLengthPx && traced.getCoverage(curve) < MAX_COVERAGE;
    traced.addCurve(curve);
    if (isNew) yield curve;
    if (++traceCount === MAX_TRACE_COUNT) return;
  }
}
