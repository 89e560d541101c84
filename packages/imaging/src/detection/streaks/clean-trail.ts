import { type Curve, getCurveLengthPx } from './curve.ts';
import { canBeCloud, hasCloudLayer, isDiffuse } from './diffuse-lines.ts';
import { measureStreak, type ModeledStreak, type Streak } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';
import { fitTrailModel, type TrailModel } from './trail-model.ts';

/** Fainter or rounder candidates are not worth the cost of the fit. */
const MIN_TOTAL_SIGMA = 9;
const MIN_ELONGATION = 2.5;
const MIN_ELONGATION_AMONG_CLOUDS = 5.5;
const MAX_STAR_PAIR_LENGTH_DEG = 2;
/** Lower cloud is flattened into lines that fit the model. */
const MIN_ALTITUDE_DEG = 20;
const MAX_FLAT_CLOUD_ALTITUDE_DEG = 29;
/** The column pattern of a sensor stays below these, in total and for each pixel of length. */
const MIN_MATCHED_SIGMA = 22;
const MIN_SECTION_SIGMA = 3.3;
/** Below this `matchedSigma` for each pixel of width, noise hides a misfit. */
const FULL_QUALITY_SIGMA_PER_PX = 15;
/** In star widths. */
const MAX_SHARP_WIDTH_RATIO = 1.5;
const MAX_WIDTH_PX = 7;
/** Each is about the highest quality of the look-alikes: star rows, dome marks and cloud. */
const MIN_SHARP_QUALITY = 245;
const MIN_WIDE_QUALITY = 260;
const MIN_SHORT_QUALITY = 380;
const MIN_QUALITY_AMONG_WISPS = 330;
const MIN_QUALITY_AMONG_CLOUDS = 450;
const MIN_QUALITY_AMONG_FLAT_CLOUDS = 700;
/** Between this fraction of the minimum quality and the minimum, the shape tests decide. */
const MAX_POOR_QUALITY_RATIO = 0.8;
/** A longer or brighter meteor shows flares and the true profile of the optics, which misfit. */
const MAX_TESTABLE_ELONGATION = 10;
const MAX_TESTABLE_SIGMA = 130;

function getMinQuality(scene: StreakScene, streak: Streak, { widthPx }: TrailModel): number {
  const isSharp = widthPx <= MAX_SHARP_WIDTH_RATIO * scene.starWidthPx;
  if (canBeCloud(streak, scene)) {
    if (streak.minAltitudeDeg < MAX_FLAT_CLOUD_ALTITUDE_DEG) return MIN_QUALITY_AMONG_FLAT_CLOUDS;
    if (!isSharp) return hasCloudLayer(scene) ? MIN_QUALITY_AMONG_CLOUDS : MIN_QUALITY_AMONG_WISPS;
  }
  if (streak.lengthDeg < MAX_STAR_PAIR_LENGTH_DEG) return MIN_SHORT_QUALITY;
  return isSharp ? MIN_SHARP_QUALITY : MIN_WIDE_QUALITY;
}

/** Saturation breaks the model, and auroral rays satisfy it. */
function canFitModel(scene: StreakScene, streak: Streak): boolean {
  const isLikelyCloud =
    hasCloudLayer(scene) &&
    (streak.elongation < MIN_ELONGATION_AMONG_CLOUDS ||
      streak.minAltitudeDeg < MAX_FLAT_CLOUD_ALTITUDE_DEG) &&
    isDiffuse(streak, scene);
  return (
    !isLikelyCloud &&
    !scene.hasAurora &&
    streak.saturatedWidthPx === 0 &&
    streak.maxAltitudeDeg >= MIN_ALTITUDE_DEG &&
    streak.totalSigma >= MIN_TOTAL_SIGMA &&
    streak.elongation >= MIN_ELONGATION
  );
}

/** The model's quality, reduced where the light is too faint to test it. */
function getSignificantQuality(
  { curve }: Streak,
  { quality, matchedSigma, widthPx }: TrailModel,
): number {
  const sectionSigma = matchedSigma / Math.sqrt(getCurveLengthPx(curve));
  if (matchedSigma < MIN_MATCHED_SIGMA || sectionSigma < MIN_SECTION_SIGMA) return 0;
  return quality * Math.min(1, matchedSigma / widthPx / FULL_QUALITY_SIGMA_PER_PX);
}

/** Measures the streak along `curve` and compares it with the trail of a point source. */
export function measureModeledStreak(scene: StreakScene, curve: Curve): ModeledStreak {
  const streak = measureStreak(scene, curve);
  const model = canFitModel(scene, streak) ? fitTrailModel(scene, streak) : null;
  if (model === null) return { ...streak, cleanTrail: null, hasPoorFit: false };
  const qualityRatio = getSignificantQuality(streak, model) / getMinQuality(scene, streak, model);
  return {
    ...streak,
    cleanTrail: qualityRatio >= 1 && model.widthPx <= MAX_WIDTH_PX ? model : null,
    hasPoorFit:
      qualityRatio < MAX_POOR_QUALITY_RATIO &&
      streak.elongation < MAX_TESTABLE_ELONGATION &&
      model.matchedSigma < MAX_TESTABLE_SIGMA,
  };
}
