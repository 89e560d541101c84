import type { PixelPoint } from '@nightdome/contracts';
import { classifyLine, mayBeTrail } from '../line-classifier/classify-line.ts';
import { CoverageGrid } from './coverage-grid.ts';
import { createSeedCurve, getAxisOffsets, getCurveLengthPx, listCurvePoints } from './curve.ts';
import { isGlareSpike } from './glare.ts';
import { joinFragments } from './join-fragments.ts';
import { type Line, measureStreak, type Streak } from './measure-streak.ts';
import { isOpenSky, isOutsideSky } from './open-sky.ts';
import { isStaticRidge, type RidgeMap, type StreakSeed } from './ridge-map.ts';
import { isLikelyStatic } from './static-lines.ts';
import type { StreakScene } from './streak-scene.ts';
import { traceLines } from './trace-lines.ts';
import { getTrailOdds } from './trail-odds.ts';

const SEED_SAMPLE_COUNT = 7;
const MAX_STREAK_COUNT = 40;
const MAX_SHARED_FRACTION = 0.5;
const NEIGHBOR_RADIUS_DEG = 20;
/** A line this close to a streak's axis, plus a share of the length, is a part of it. */
const MIN_NEIGHBOR_OFFSET_PX = 5;
const MIN_NEIGHBOR_OFFSET_RATIO = 0.05;

function listNearbyLines(
  { geometry }: StreakScene,
  { curve, saturatedWidthPx }: Streak,
  lines: readonly Line[],
): Line[] {
  const minOffsetPx =
    MIN_NEIGHBOR_OFFSET_PX + saturatedWidthPx + MIN_NEIGHBOR_OFFSET_RATIO * getCurveLengthPx(curve);
  const radiusPx = NEIGHBOR_RADIUS_DEG * geometry.planePxPerDeg;
  return lines.filter((line) => {
    const { alongPx, acrossPx } = getAxisOffsets(curve, line.curve.origin);
    return acrossPx > minOffsetPx && Math.hypot(alongPx, acrossPx) < radiusPx;
  });
}

/** The trails in `scene` that are not also in the frame of `previousRidges`. */
export function findStreaks(scene: StreakScene, previousRidges: RidgeMap | null): Streak[] {
  const isStatic = (points: readonly PixelPoint[]): boolean =>
    previousRidges !== null && isStaticRidge(points, scene.ridges, previousRidges);
  const covered = new CoverageGrid(scene.ridges);
  const isEligible = (seed: StreakSeed): boolean =>
    !covered.hasPoint(seed) &&
    isOpenSky(scene, seed) &&
    !isStatic(listCurvePoints(createSeedCurve(seed), SEED_SAMPLE_COUNT));
  const lines: Line[] = [];
  const isTrail = (streak: Streak, nearbyLines: readonly Line[]): boolean =>
    getTrailOdds(scene, streak, { nearbyLines, newLines: previousRidges && lines }) >= 1;
  const candidates: Streak[] = [];
  for (const curve of traceLines(scene, isEligible)) {
    if (covered.getCoverage(curve) > MAX_SHARED_FRACTION || isStatic(listCurvePoints(curve)))
      continue;
    const line = { curve, probabilities: classifyLine(scene, curve) };
    lines.push(line);
    if (!mayBeTrail(line.probabilities) || isOutsideSky(line, scene)) continue;
    const streak = measureStreak(scene, line);
    // The lines that follow can only lower the odds, which are tested again below.
    if (!isTrail(streak, []) || isGlareSpike(streak, scene)) continue;
    covered.addStreak(streak);
    if (candidates.push(streak) === MAX_STREAK_COUNT) break;
  }
  const trails = candidates.filter((streak) =>
    isTrail(streak, listNearbyLines(scene, streak, lines)),
  );
  const isMotionKnown = previousRidges !== null || scene.stack !== null;
  return joinFragments(scene, trails).filter(
    (streak) => isMotionKnown || !isLikelyStatic(streak, scene),
  );
}
