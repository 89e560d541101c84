import { getSeparationDeg } from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import { isArtifact, isContinuousLine } from './artifacts.ts';
import { measureModeledStreak } from './clean-trail.ts';
import {
  createSeedCurve,
  type Curve,
  getCurveLengthPx,
  getCurvePoint,
  listCurvePoints,
} from './curve.ts';
import { isBroadSeed } from './diffuse-lines.ts';
import { getArcMiddle, joinArcs } from './great-circle.ts';
import { type FittedStreak, type ModeledStreak, type Streak } from './measure-streak.ts';
import { isOpenSky } from './open-sky.ts';
import { findRidgeSeeds, isStaticRidge, type RidgeMap, type StreakSeed } from './ridge-map.ts';
import { isLikelyStatic } from './static-lines.ts';
import type { StreakScene } from './streak-scene.ts';
import { fitTaper } from './taper.ts';
import { fitCenterLine, measureCentroids, traceCurve } from './trace-curve.ts';

/** Bounds the time for a frame full of text, branches or raindrops. */
const MAX_TRACE_COUNT = 400;
const SEED_SAMPLE_COUNT = 7;
const MAX_STREAK_COUNT = 40;
/** Coma, trailing and close pairs elongate stars by less than either length. */
const MIN_LENGTH_DEG = 1.5;
const MIN_LENGTH_PX = 9;
const CELL_SIZE_PX = 4;
const MAX_FRAGMENT_DEVIATION_DEG = 0.25;
const MAX_FRAGMENT_DEVIATION_RATIO = 0.015;
/** Cloud, a branch or a blinking light interrupts a trail for at most this share of its span. */
const MAX_FRAGMENT_GAP_RATIO = 0.45;

const MAX_CROWD_ELONGATION = 15;
const CROWD_RADIUS_DEG = 20;
const MIN_CROWD_LINE_COUNT = 3;

/** The cells of a coarse grid that traced curves cover, so that no ridge is traced twice. */
class CoverageGrid {
  private readonly columnCount: number;
  private readonly cells: Uint8Array;

  constructor({ width, height }: RidgeMap) {
    this.columnCount = Math.ceil(width / CELL_SIZE_PX);
    this.cells = new Uint8Array(this.columnCount * Math.ceil(height / CELL_SIZE_PX));
  }

  hasPoint(point: PixelPoint): boolean {
    return this.cells[this.getCellIndex(point)] === 1;
  }

  addCurve(curve: Curve): void {
    for (
      let positionPx = curve.startPx;
      positionPx <= curve.endPx;
      positionPx += CELL_SIZE_PX / 2
    ) {
      this.addCrossSection(curve, positionPx, 1);
    }
  }

  addStreak({ curve, sections }: Streak): void {
    for (const { positionPx, apertureRadiusPx } of sections)
      this.addCrossSection(curve, positionPx, apertureRadiusPx);
  }

  private addCrossSection(curve: Curve, positionPx: number, radiusPx: number): void {
    for (let offsetPx = -radiusPx; offsetPx <= radiusPx; offsetPx += CELL_SIZE_PX / 2) {
      this.cells[this.getCellIndex(getCurvePoint(curve, positionPx, offsetPx))] = 1;
    }
  }

  private getCellIndex({ x, y }: PixelPoint): number {
    return Math.floor(y / CELL_SIZE_PX) * this.columnCount + Math.floor(x / CELL_SIZE_PX);
  }
}

function listSeeds({ saturatedAreas, ridges }: StreakScene): StreakSeed[] {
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

function joinFragments(scene: StreakScene, first: Streak, second: Streak): ModeledStreak | null {
  const join = joinArcs(first.directions, second.directions);
  const maxDeviationDeg = MAX_FRAGMENT_DEVIATION_DEG + MAX_FRAGMENT_DEVIATION_RATIO * join.spanDeg;
  if (join.deviationDeg > maxDeviationDeg || join.gapDeg > MAX_FRAGMENT_GAP_RATIO * join.spanDeg)
    return null;
  const firstCentroids = measureCentroids(scene, first.curve);
  const secondCentroids = measureCentroids(scene, second.curve);
  if (join.isFirstReversed) firstCentroids.reverse();
  if (join.isSecondReversed) secondCentroids.reverse();
  return measureModeledStreak(scene, fitCenterLine(scene, [...firstCentroids, ...secondCentroids]));
}

function insertStreak(
  scene: StreakScene,
  streaks: readonly ModeledStreak[],
  streak: ModeledStreak,
): ModeledStreak[] {
  for (const [index, other] of streaks.entries()) {
    const joined = joinFragments(scene, other, streak);
    if (joined) return insertStreak(scene, streaks.toSpliced(index, 1), joined);
  }
  return [...streaks, streak];
}

/** Dew, scratches, rippled cloud and auroral rays form many short lines close together. */
function isInCrowd(streak: Streak, lines: readonly Streak[]): boolean {
  if (streak.elongation > MAX_CROWD_ELONGATION) return false;
  const middle = getArcMiddle(streak.directions);
  const similarLines = lines.filter(
    (line) =>
      line !== streak &&
      line.elongation <= MAX_CROWD_ELONGATION &&
      line.totalSigma >= streak.totalSigma / 3 &&
      getSeparationDeg(middle, getArcMiddle(line.directions)) <= CROWD_RADIUS_DEG,
  );
  return similarLines.length >= MIN_CROWD_LINE_COUNT;
}

/** The trails in `scene` that are not also in the frame of `previousRidges`. */
export function findStreaks(scene: StreakScene, previousRidges: RidgeMap | null): FittedStreak[] {
  const minLengthPx = Math.max(MIN_LENGTH_PX, MIN_LENGTH_DEG * scene.geometry.planePxPerDeg);
  const isStatic = (points: readonly PixelPoint[]): boolean =>
    previousRidges !== null && isStaticRidge(points, scene.ridges, previousRidges);
  const traced = new CoverageGrid(scene.ridges);
  const accepted = new CoverageGrid(scene.ridges);
  const lines: Streak[] = [];
  let streaks: ModeledStreak[] = [];
  let traceCount = 0;
  for (const seed of listSeeds(scene)) {
    if (traceCount === MAX_TRACE_COUNT || streaks.length === MAX_STREAK_COUNT) break;
    if (traced.hasPoint(seed) || accepted.hasPoint(seed)) continue;
    if (isBroadSeed(scene, seed) || !isOpenSky(scene, seed)) continue;
    if (isStatic(listCurvePoints(createSeedCurve(seed), SEED_SAMPLE_COUNT))) continue;
    traceCount++;
    const curve = traceCurve(scene, seed);
    traced.addCurve(curve);
    if (getCurveLengthPx(curve) < minLengthPx) continue;
    const points = listCurvePoints(curve);
    if (isStatic(points)) continue;
    if (points.filter((point) => accepted.hasPoint(point)).length > points.length / 2) continue;
    const streak = measureModeledStreak(scene, curve);
    if (!isContinuousLine(streak, scene)) continue;
    lines.push(streak);
    if (isArtifact(streak, scene)) continue;
    accepted.addStreak(streak);
    streaks = insertStreak(scene, streaks, streak);
  }
  const isMotionKnown = previousRidges !== null || scene.stack !== null;
  return streaks
    .filter((streak) => !isInCrowd(streak, lines))
    .map((streak) => ({
      ...streak,
      taper: fitTaper(
        { ...streak, ...streak.cleanTrail },
        scene.starWidthPx,
        scene.geometry.planePxPerDeg,
      ),
    }))
    .filter((streak) => isMotionKnown || !isLikelyStatic(streak, scene));
}
