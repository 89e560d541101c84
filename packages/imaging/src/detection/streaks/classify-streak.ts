import { clampValue } from '@nightdome/astronomy';
import { type EventType, SECOND_MS } from '@nightdome/contracts';
import { getMedian } from '../series.ts';
import { measureCrossSections } from './cross-section.ts';
import { getCurveLengthPx } from './curve.ts';
import { getArcDeviationDeg } from './great-circle.ts';
import { measureFlankNoise, measureLightCurve, type FittedStreak } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';
import { findStrobePeriodPx } from './strobe.ts';
import type { SubframeTiming } from './subframe-timing.ts';
import type { TaperFit } from './taper.ts';

/** A satellite 230 km overhead; nothing in orbit is faster. */
const MAX_SATELLITE_SPEED_DEG_S = 2;
/** Low aircraft are as fast as slow meteors, but shine for longer. */
export const MAX_METEOR_DURATION_MS = 15 * SECOND_MS;
/** Longer trails are re-entries and aircraft. */
const MAX_METEOR_LENGTH_DEG = 110;
/** Allowed distance from a great circle for each degree of length, with and without calibration. */
const MAX_BEND_RATIOS = { calibrated: 0.04, approximate: 0.08 };
const BEND_TOLERANCE_PX = 1;
/** Neither a satellite nor a cruising aircraft saturates this many star widths. */
const MIN_FIREBALL_WIDTH_RATIO = 3;
const MIN_TAPER_EVIDENCE = 4;
const MIN_TAPER_FRACTION = 0.25;
/** A satellite 1,200 km up, low in the sky. */
const MIN_SATELLITE_SPEED_DEG_S = 0.2;
/** In a shorter trail, a faint star or the blur can mimic a taper. */
const MAX_SHORT_TRAIL_LENGTH_DEG = 3;
const MIN_SHORT_TRAIL_TAPER_EVIDENCE = 20;
/** With the Sun lower, the Earth's shadow reaches above 2,600 km and covers all low orbits. */
const MIN_SATELLITE_SUN_ALTITUDE_DEG = -45;
/** Noise hides the ends of a fainter streak. */
const MAX_FAINT_PEAK_SIGMA = 6;
const MIN_FADE_SIGMA = 3;
/** A steady trail this short cannot be told from a row of stars. */
const MIN_OVERFLIGHT_LENGTH_DEG = 3;

export interface StreakClass {
  type: Extract<EventType, 'meteor' | 'satellite' | 'aircraft'>;
  confidence: number;
  /** A meteor by speed or brightness, which a similar streak in the next frame cannot refute. */
  isCertainMeteor: boolean;
}

const CERTAIN_METEOR: StreakClass = { type: 'meteor', confidence: 0.95, isCertainMeteor: true };
const FAINT_METEOR: StreakClass = { type: 'meteor', confidence: 0.5, isCertainMeteor: false };
const AIRCRAFT: StreakClass = { type: 'aircraft', confidence: 0.85, isCertainMeteor: false };
const SATELLITE: StreakClass = { type: 'satellite', confidence: 0.6, isCertainMeteor: false };

function hasStrobe(
  { context, starWidthPx }: StreakScene,
  { curve }: FittedStreak,
  timing: SubframeTiming | null,
): boolean {
  // The maximum of a stack dips at each subframe boundary, so the mean is examined.
  const sections = measureCrossSections(context.plane, curve);
  const periodPx = findStrobePeriodPx(
    measureLightCurve(sections, starWidthPx),
    measureFlankNoise(sections),
  );
  if (periodPx === null || timing === null) return periodPx !== null;
  const subframeLengthPx = getCurveLengthPx(curve) / (timing.lastIndex - timing.firstIndex + 1);
  return Math.abs(periodPx - subframeLengthPx) > 0.5;
}

function isGreatCircle(
  { context, geometry }: StreakScene,
  { directions, lengthDeg }: FittedStreak,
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
  { lengthDeg }: FittedStreak,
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

export function isTapered({ evidence, startRampFraction, endRampFraction }: TaperFit): boolean {
  return (
    evidence >= MIN_TAPER_EVIDENCE && startRampFraction + endRampFraction >= MIN_TAPER_FRACTION
  );
}

/** Whether a short exposure explains the length, and the taper is too weak to overrule that. */
function isShortSatelliteTrail(
  { context }: StreakScene,
  { lengthDeg, taper }: FittedStreak,
): boolean {
  const { exposureMs } = context.input;
  return (
    exposureMs !== null &&
    lengthDeg >= (MIN_SATELLITE_SPEED_DEG_S * exposureMs) / SECOND_MS &&
    lengthDeg < MAX_SHORT_TRAIL_LENGTH_DEG &&
    taper.evidence < MIN_SHORT_TRAIL_TAPER_EVIDENCE
  );
}

/** Where no satellite is sunlit, a faint streak only needs to fade from one end to the other. */
function isFadingInShadow(
  { context: { sun } }: StreakScene,
  { curve, sections, lightCurve, peak, noise }: FittedStreak,
): boolean {
  if (sun === null || sun.altitudeDeg > MIN_SATELLITE_SUN_ALTITUDE_DEG) return false;
  const values = lightCurve.filter((_value, index) => {
    const { positionPx } = sections[index];
    return positionPx >= curve.startPx && positionPx <= curve.endPx;
  });
  const count = Math.ceil(values.length / 3);
  const fade = Math.abs(getMedian(values.slice(0, count)) - getMedian(values.slice(-count)));
  const fadeError = noise * Math.sqrt(Math.PI / count);
  return peak <= MAX_FAINT_PEAK_SIGMA * noise && fade >= MIN_FADE_SIGMA * fadeError;
}

function classifyByShape(scene: StreakScene, streak: FittedStreak): StreakClass {
  const { starWidthPx } = scene;
  if (streak.lengthDeg > MAX_METEOR_LENGTH_DEG) return SATELLITE;
  if (streak.saturatedWidthPx >= MIN_FIREBALL_WIDTH_RATIO * starWidthPx) return CERTAIN_METEOR;
  if (!isGreatCircle(scene, streak)) return SATELLITE;
  if (!isTapered(streak.taper) || isShortSatelliteTrail(scene, streak))
    return isFadingInShadow(scene, streak) ? FAINT_METEOR : SATELLITE;
  const confidence = clampValue(
    1 - Math.sqrt(MIN_TAPER_EVIDENCE / streak.taper.evidence) / 2,
    0.5,
    0.9,
  );
  return { type: 'meteor', confidence, isCertainMeteor: false };
}

/** A streak is a meteor only with positive evidence. Null for one that is too short to judge. */
export function classifyStreak(
  scene: StreakScene,
  streak: FittedStreak,
  timing: SubframeTiming | null,
): StreakClass | null {
  if (hasStrobe(scene, streak, timing)) return AIRCRAFT;
  const streakClass = classifyBySpeed(scene, streak, timing) ?? classifyByShape(scene, streak);
  return streakClass.type === 'meteor' || streak.lengthDeg >= MIN_OVERFLIGHT_LENGTH_DEG
    ? streakClass
    : null;
}
