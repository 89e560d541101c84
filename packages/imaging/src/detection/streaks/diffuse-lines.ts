import type { PixelPoint } from '@nightdome/contracts';
import type { FrameContext } from '../../analysis/frame-context.ts';
import type { LuminancePlane } from '../../luminance/luminance-plane.ts';
import { getMedian } from '../series.ts';
import { samplePlane } from './cross-section.ts';
import { isMoonBright } from './glare.ts';
import type { Streak } from './measure-streak.ts';
import type { StreakSeed } from './ridge-map.ts';
import { SATURATION_LEVEL } from './saturated-areas.ts';
import type { StreakScene } from './streak-scene.ts';

const SEED_SAMPLE_STEP_PX = 3;
const SEED_FLANK_OFFSET_PX = 4;
const MAX_SEED_CONTRAST_GROWTH = 1.5;
/** One star width from its centre line, a sharp trail has lost this share of its contrast. */
const MIN_SHARP_SEED_FALLOFF = 0.55;
/** Unevenness of the sky beside a wider seed, as fractions of the seed's contrast. */
const MAX_SEED_STEP_RATIO = 0.6;
const MAX_SEED_CURVATURE_RATIO = 0.15;
const MAX_CLEAR_CLOUD_PCT = 2;
const MIN_CLOUD_LAYER_PCT = 20;
/** Brightness of a wisp of cloud above the sky, divided by that of the sky. */
const MAX_CLOUD_CONTRASTS = { moonless: 1, moonlit: 2 };
/** In star widths. The tone curve and a wake widen a bright streak. */
const MAX_WIDTH_RATIO = 2.3;
const MAX_WIDTH_RATIO_AMONG_CLOUDS = 1.4;
/** Error of a width ratio at a total signal-to-noise ratio of 1. */
const WIDTH_RATIO_ERROR = 4;
const MIN_CLOUD_WIDTH_DEG = 0.6;
const MAX_FLAT_CLOUD_ALTITUDE_DEG = 38;
/** Change of altitude divided by length. */
const MAX_FLAT_CLOUD_STEEPNESS = 0.45;
const MIN_FLAT_CLOUD_WIDTH_RATIO = 1.4;
/** Lower cloud may be as thin as a star. */
const MAX_UNRESOLVED_CLOUD_ALTITUDE_DEG = 30;
/** Lower cloud hardly counts towards `cloudPct`. */
const MAX_UNMEASURED_CLOUD_ALTITUDE_DEG = 22;
const MIN_RAY_WIDTH_RATIO = 1.5;
const MAX_FAINT_RAY_TOTAL_SIGMA = 26;
const MAX_SATURATED_RAY_ELONGATION = 5;
const MAX_FIREBALL_WIDTH_DEG = 10;
const MAX_FIREBALL_FLANK_LEVEL = 0.85 * SATURATION_LEVEL;

function getBrighterFlankLevel({ brightSections }: Streak): number {
  return getMedian(
    brightSections.map(({ leftLevel, rightLevel }) => Math.max(leftLevel, rightLevel)),
  );
}

function hasCloudContrast(streak: Streak, context: FrameContext): boolean {
  const maxContrast = MAX_CLOUD_CONTRASTS[isMoonBright(context) ? 'moonlit' : 'moonless'];
  return streak.peak < maxContrast * getBrighterFlankLevel(streak);
}

export function hasCloudLayer({ context }: StreakScene): boolean {
  return (context.cloudPct ?? 0) >= MIN_CLOUD_LAYER_PCT;
}

/** Moonlight also shows wisps that are too small and thin to count towards `cloudPct`. */
export function canBeCloud(streak: Streak, { context }: StreakScene): boolean {
  const isCloudy = (context.cloudPct ?? Infinity) > MAX_CLEAR_CLOUD_PCT;
  return (isCloudy || isMoonBright(context)) && hasCloudContrast(streak, context);
}

/** Mean level of a short line along `axis`, `offsetPx` to one side of `seed`. */
function measureSeedLevel(
  plane: LuminancePlane,
  seed: PixelPoint,
  axis: PixelPoint,
  offsetPx: number,
): number {
  const x = seed.x - offsetPx * axis.y;
  const y = seed.y + offsetPx * axis.x;
  const stepX = SEED_SAMPLE_STEP_PX * axis.x;
  const stepY = SEED_SAMPLE_STEP_PX * axis.y;
  return (
    (samplePlane(plane, x - stepX, y - stepY) +
      samplePlane(plane, x, y) +
      samplePlane(plane, x + stepX, y + stepY)) /
    3
  );
}

function measureSeedFlanks(
  plane: LuminancePlane,
  seed: PixelPoint,
  axis: PixelPoint,
  offsetPx: number,
): number {
  return (
    (measureSeedLevel(plane, seed, axis, offsetPx) +
      measureSeedLevel(plane, seed, axis, -offsetPx)) /
    2
  );
}

/** A cheap test before tracing: the crest of a cloud is wide, and the sky beside it uneven. */
export function isBroadSeed({ plane, starWidthPx }: StreakScene, seed: StreakSeed): boolean {
  const axis = { x: Math.cos(seed.angleRad), y: Math.sin(seed.angleRad) };
  const centerLevel = measureSeedLevel(plane, seed, axis, 0);
  if (centerLevel >= SATURATION_LEVEL) return false;
  const skyLevel = measureSeedFlanks(plane, seed, axis, 2 * SEED_FLANK_OFFSET_PX);
  const contrast = centerLevel - skyLevel;
  const innerContrast = centerLevel - measureSeedFlanks(plane, seed, axis, SEED_FLANK_OFFSET_PX);
  if (contrast > MAX_SEED_CONTRAST_GROWTH * innerContrast) return true;
  const falloff = centerLevel - measureSeedFlanks(plane, seed, axis, starWidthPx);
  if (falloff > MIN_SHARP_SEED_FALLOFF * innerContrast || contrast > skyLevel) return false;
  const step = 2 * (measureSeedLevel(plane, seed, axis, 2 * SEED_FLANK_OFFSET_PX) - skyLevel);
  const curvature = measureSeedFlanks(plane, seed, axis, 3 * SEED_FLANK_OFFSET_PX) - skyLevel;
  return (
    Math.abs(step) > MAX_SEED_STEP_RATIO * contrast ||
    Math.abs(curvature) > MAX_SEED_CURVATURE_RATIO * contrast
  );
}

/** Cloud wisps, contrails, auroral rays and anything on the dome are wider than a point source. */
export function isDiffuse(streak: Streak, scene: StreakScene): boolean {
  const { widthPx, saturatedWidthPx, totalSigma } = streak;
  const widthRatio = widthPx / (scene.starWidthPx + saturatedWidthPx);
  if (widthRatio > MAX_WIDTH_RATIO) return true;
  return (
    widthRatio > MAX_WIDTH_RATIO_AMONG_CLOUDS + WIDTH_RATIO_ERROR / totalSigma &&
    widthPx > MIN_CLOUD_WIDTH_DEG * scene.geometry.planePxPerDeg &&
    canBeCloud(streak, scene)
  );
}

/** Perspective flattens distant cloud into thin lines that run parallel to the horizon. */
export function isDistantCloud(streak: Streak, scene: StreakScene): boolean {
  const { minAltitudeDeg, maxAltitudeDeg, lengthDeg, widthPx } = streak;
  const isWide = widthPx > MIN_FLAT_CLOUD_WIDTH_RATIO * scene.starWidthPx;
  const isCloudy = canBeCloud(streak, scene);
  const isUnresolved =
    isCloudy &&
    minAltitudeDeg <
      (hasCloudLayer(scene)
        ? MAX_UNRESOLVED_CLOUD_ALTITUDE_DEG
        : MAX_UNMEASURED_CLOUD_ALTITUDE_DEG);
  return (
    minAltitudeDeg < MAX_FLAT_CLOUD_ALTITUDE_DEG &&
    maxAltitudeDeg - minAltitudeDeg < MAX_FLAT_CLOUD_STEEPNESS * lengthDeg &&
    (isWide || isUnresolved) &&
    (isCloudy || minAltitudeDeg < MAX_UNMEASURED_CLOUD_ALTITUDE_DEG) &&
    hasCloudContrast(streak, scene.context)
  );
}

/** Auroral rays are straight, tapered and brief, so only a sharp, clear streak counts among them. */
export function isAuroralRay(
  { widthPx, saturatedWidthPx, elongation, totalSigma }: Streak,
  { hasAurora, starWidthPx }: StreakScene,
): boolean {
  if (!hasAurora) return false;
  if (saturatedWidthPx > 0) return elongation < MAX_SATURATED_RAY_ELONGATION;
  return widthPx > MIN_RAY_WIDTH_RATIO * starWidthPx || totalSigma < MAX_FAINT_RAY_TOTAL_SIGMA;
}

/** Twilight, aurora and moonlit cloud also saturate, but fade slowly to both sides. */
export function isOverexposedSky(streak: Streak, { geometry }: StreakScene): boolean {
  const { saturatedWidthPx } = streak;
  if (saturatedWidthPx > MAX_FIREBALL_WIDTH_DEG * geometry.planePxPerDeg) return true;
  return saturatedWidthPx > 0 && getBrighterFlankLevel(streak) > MAX_FIREBALL_FLANK_LEVEL;
}
