import { type EventType, SECOND_MS } from '@nightdome/contracts';
import { measureCrossSections } from './cross-section.ts';
import { getCurveLengthPx } from './curve.ts';
import { getArcDeviationDeg } from './great-circle.ts';
import { measureFlankNoise, measureLightCurve, type Streak } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';
import { findStrobePeriodPx } from './strobe.ts';
import type { SubframeTiming } from './subframe-timing.ts';
import { getTaperProbability, isTapered } from './taper.ts';

/** A satellite 230 km overhead; nothing in orbit is faster. */
const MAX_SATELLITE_SPEED_DEG_S = 2;
/** Low aircraft are as fast as slow meteors, but shine for longer. */
export const MAX_METEOR_DURATION_MS = 15 * SECOND_MS;
/** Longer trails are re-entries and aircraft. */
const MAX_METEOR_LENGTH_DEG = 100;
/** Allowed distance from a great circle for each degree of length, with and without calibration. */
const MAX_BEND_RATIOS = { calibrated: 0.04, approximate: 0.08 };
const BEND_TOLERANCE_PX = 1;
/** Neither a satellite nor a cruising aircraft saturates this many star widths. */
const MIN_FIREBALL_WIDTH_RATIO = 3;
const MAX_SHAPE_CONFIDENCE = 0.9;
/** A steady trail this short cannot be told from a row of stars. */
const MIN_OVERFLIGHT_LENGTH_DEG = 3;

export interface StreakClass {
  type: Extract<EventType, 'meteor' | 'satellite' | 'aircraft'>;
  confidence: number;
  /** A meteor by speed or brightness, which a similar streak in the next frame cannot refute. */
  isCertainMeteor: boolean;
}

const CERTAIN_METEOR: StreakClass = { type: 'meteor', confidence: 0.95, isCertainMeteor: true };
const AIRCRAFT: StreakClass = { type: 'aircraft', confidence: 0.85, isCertainMeteor: false };
const SATELLITE: StreakClass = { type: 'satellite', confidence: 0.6, isCertainMeteor: false };

function hasStrobe(
  { context, starWidthPx }: StreakScene,
  { curve }: Streak,
  timing: SubframeTiming | null,
): boolean {
  // The maximum of a stack dips at each subframe boundary, so the mean is examined.
  const sections = measureCrossSections(context.plane, curve);
  // The width of a saturated core jumps with the pixel grid, which would look like beads.
  const lightCurve = sections.some(({ saturatedWidthPx }) => saturatedWidthPx > 0)
    ? sections.map(({ flux }) => flux)
    : measureLightCurve(sections, starWidthPx);
  const periodPx = findStrobePeriodPx(lightCurve, measureFlankNoise(sections));
  if (periodPx === null || timing === null) return periodPx !== null;
  const subframeLengthPx = getCurveLengthPx(curve) / (timing.lastIndex - timing.firstIndex + 1);
  return Math.abs(periodPx - subframeLengthPx) > 0.5;
}

function isGreatCircle(
  { context, geometry }: StreakScene,
  { directions, lengthDeg }: Streak,
): boolean {
  const maxBendRatio = context.lens ? MAX_BEND_RATIOS.calibrated : MAX_BEND_RATIOS.approximate;
  return (
    getArcDeviationDeg(directions) <=
    maxBendRatio * lengthDeg + BEND_TOLERANCE_PX / geometry.planePxPerDeg
  );
}

/** Null when the streak's duration allows both a meteor and an overflight. */
function classifyBySpeed(
  { stack }: StreakScene,
  { lengthDeg }: Streak,
  timing: SubframeTiming | null,
): StreakClass | null {
  if (!stack || !timing) return null;
  const startSpanMs =
    stack.subframeStartsMs[timing.lastIndex] - stack.subframeStartsMs[timing.firstIndex];
  const minDurationMs = startSpanMs - stack.subframeExposureMs;
  const maxDurationMs = startSpanMs + stack.subframeExposureMs;
  const satelliteDurationMs = (lengthDeg / MAX_SATELLITE_SPEED_DEG_S) * SECOND_MS;
  const isFast = maxDurationMs < satelliteDurationMs;
  if (minDurationMs > MAX_METEOR_DURATION_MS) return isFast ? AIRCRAFT : SATELLITE;
  if (isFast) return maxDurationMs <= MAX_METEOR_DURATION_MS ? CERTAIN_METEOR : null;
  return minDurationMs > 1.5 * satelliteDurationMs ? SATELLITE : null;
}

function classifyByShape(scene: StreakScene, streak: Streak): StreakClass {
  const { starWidthPx } = scene;
  if (streak.lengthDeg > MAX_METEOR_LENGTH_DEG) return SATELLITE;
  if (streak.saturatedWidthPx >= MIN_FIREBALL_WIDTH_RATIO * starWidthPx) return CERTAIN_METEOR;
  if (!isGreatCircle(scene, streak) || !isTapered(scene, streak)) return SATELLITE;
  const confidence = Math.min(MAX_SHAPE_CONFIDENCE, getTaperProbability(scene, streak));
  return { type: 'meteor', confidence, isCertainMeteor: false };
}

/** A streak is a meteor only with positive evidence. Null for one that is too short to judge. */
export function classifyStreak(
  scene: StreakScene,
  streak: Streak,
  timing: SubframeTiming | null,
): StreakClass | null {
  if (hasStrobe(scene, streak, timing)) return AIRCRAFT;
  const streakClass = classifyBySpeed(scene, streak, timing) ?? classifyByShape(scene, streak);
  return streakClass.type === 'meteor' || streak.lengthDeg >= MIN_OVERFLIGHT_LENGTH_DEG
    ? streakClass
    : null;
}
