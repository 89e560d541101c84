import { sum } from 'd3-array';
import { getTrailProbability } from '../line-classifier/classify-line.ts';
import { getCurveLengthPx } from './curve.ts';
import { isMoonBright } from './glare.ts';
import type { Line, Streak } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';

/**
 * How much more often each look-alike occurs than in training, relative to meteors. Clutter is cloud
 * and structure, and shines under cloud, aurora or the Moon.
 */
const STAR_WEIGHTS = { loneFrame: 10, afterFrame: 1.5, max: 30 };
const CLUTTER_WEIGHTS = { dark: 1, lit: 30, max: 100 };
const MAX_CLEAR_CLOUD_PCT = 20;
/** A line of clutter that is new since the previous frame counts this many times. */
const NEW_CLUTTER_FACTOR = 2;

/** Lower down, perspective flattens cloud into lines along the horizon, and the foreground begins. */
const MAX_LOW_ALTITUDE_DEG = 32;
/** Each such step towards the horizon makes clutter e times more frequent, up to the limit. */
const LOW_SCALES_DEG = { flat: 2, steep: 4 };
const MAX_LOW_FACTOR = 400;
/** Change of altitude divided by length. */
const MAX_FLAT_STEEPNESS = 0.45;
const MAX_CLOUD_CONTRAST = 1;

interface SoftLimit {
  value: number;
  power: number;
}

/** Real skies hold many lines below these limits, where the odds fall by the power of the ratio. */
const SIGNIFICANCE_LIMIT: SoftLimit = { value: 9, power: 6 };
const CONTRAST_LIMIT: SoftLimit = { value: 0.07, power: 2 };
const LENGTH_LIMIT_DEG: SoftLimit = { value: 2.3, power: 3 };

/** The other lines of a frame. */
export interface Surroundings {
  /** Scratches, ripples and rays come in groups. */
  nearbyLines: readonly Line[];
  /** Those that the previous frame did not have, as under moving cloud. Null without that frame. */
  newLines: readonly Line[] | null;
}

function getClutterProbability({ probabilities }: Line): number {
  return probabilities.cloud + probabilities.structure;
}

function isClutterLit({ context, hasAurora }: StreakScene): boolean {
  return hasAurora || (context.cloudPct ?? Infinity) > MAX_CLEAR_CLOUD_PCT || isMoonBright(context);
}

function getLowFactor({ minAltitudeDeg, maxAltitudeDeg, lengthDeg, contrast }: Streak): number {
  if (contrast > MAX_CLOUD_CONTRAST || minAltitudeDeg > MAX_LOW_ALTITUDE_DEG) return 1;
  const isFlat = maxAltitudeDeg - minAltitudeDeg < MAX_FLAT_STEEPNESS * lengthDeg;
  const scaleDeg = LOW_SCALES_DEG[isFlat ? 'flat' : 'steep'];
  return Math.min(MAX_LOW_FACTOR, Math.exp((MAX_LOW_ALTITUDE_DEG - minAltitudeDeg) / scaleDeg));
}

function getPenalty(value: number, limit: SoftLimit): number {
  return Math.min(1, Math.max(0, value) / limit.value) ** limit.power;
}

/**
 * The odds that `streak` is the trail of a point of light, from the classifier's result and from how
 * common each look-alike is in this sky.
 */
export function getTrailOdds(
  scene: StreakScene,
  streak: Streak,
  { nearbyLines, newLines }: Surroundings,
): number {
  const changeFactor = 1 + NEW_CLUTTER_FACTOR * sum(newLines ?? [], getClutterProbability);
  // A row of stars is new only where a cloud has uncovered it.
  const starWeight = newLines ? changeFactor * STAR_WEIGHTS.afterFrame : STAR_WEIGHTS.loneFrame;
  const clutterWeight =
    CLUTTER_WEIGHTS[isClutterLit(scene) ? 'lit' : 'dark'] *
    (changeFactor + sum(nearbyLines, getClutterProbability));
  const lookAlikeWeight =
    Math.min(STAR_WEIGHTS.max, starWeight) * streak.probabilities.stars +
    Math.min(CLUTTER_WEIGHTS.max, clutterWeight) *
      getLowFactor(streak) *
      getClutterProbability(streak);
  const nearbyTrailCount = sum(nearbyLines, (line) => getTrailProbability(line.probabilities));
  // The texture of the sky is correlated, so a longer line needs a higher total.
  const significance = streak.totalSigma / getCurveLengthPx(streak.curve) ** 0.25;
  return (
    (getTrailProbability(streak.probabilities) / lookAlikeWeight) *
    getPenalty(significance, SIGNIFICANCE_LIMIT) *
    getPenalty(streak.contrast, CONTRAST_LIMIT) *
    getPenalty(streak.lengthDeg, LENGTH_LIMIT_DEG) *
    Math.min(1, Math.exp(1 - nearbyTrailCount))
  );
}
