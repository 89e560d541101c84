import { classifyLine } from '../line-classifier/classify-line.ts';
import { joinArcs } from './great-circle.ts';
import { measureStreak, type Streak } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';
import { fitCenterLine, measureCentroids } from './trace-curve.ts';

const MAX_FRAGMENT_DEVIATION_DEG = 0.25;
const MAX_FRAGMENT_DEVIATION_RATIO = 0.015;
/** Cloud, a branch or a blinking light interrupts a trail for at most this share of its span. */
const MAX_FRAGMENT_GAP_RATIO = 0.45;

function joinPair(scene: StreakScene, first: Streak, second: Streak): Streak | null {
  const join = joinArcs(first.directions, second.directions);
  const maxDeviationDeg = MAX_FRAGMENT_DEVIATION_DEG + MAX_FRAGMENT_DEVIATION_RATIO * join.spanDeg;
  if (join.deviationDeg > maxDeviationDeg || join.gapDeg > MAX_FRAGMENT_GAP_RATIO * join.spanDeg)
    return null;
  const firstCentroids = measureCentroids(scene, first.curve);
  const secondCentroids = measureCentroids(scene, second.curve);
  if (join.isFirstReversed) firstCentroids.reverse();
  if (join.isSecondReversed) secondCentroids.reverse();
  const curve = fitCenterLine(scene, [...firstCentroids, ...secondCentroids]);
  return measureStreak(scene, { curve, probabilities: classifyLine(scene, curve) });
}

function insertStreak(scene: StreakScene, streaks: readonly Streak[], streak: Streak): Streak[] {
  for (const [index, other] of streaks.entries()) {
    const joined = joinPair(scene, other, streak);
    if (joined) return insertStreak(scene, streaks.toSpliced(index, 1), joined);
  }
  return [...streaks, streak];
}

/** Merges the streaks that lie one behind the other on a great circle. */
export function joinFragments(scene: StreakScene, fragments: readonly Streak[]): Streak[] {
  return fragments.reduce<Streak[]>((streaks, streak) => insertStreak(scene, streaks, streak), []);
}
