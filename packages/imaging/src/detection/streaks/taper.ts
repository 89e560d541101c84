import { SECOND_MS } from '@nightdome/contracts';
import { getCurveLengthPx } from './curve.ts';
import type { Streak } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';

/** A satellite 1,200 km up, low in the sky. */
const MIN_SATELLITE_SPEED_DEG_S = 0.2;
/** With the Sun lower, the Earth's shadow reaches above 2,600 km and covers all low orbits. */
const MIN_SATELLITE_SUN_ALTITUDE_DEG = -45;
/** A flare leaves at most this share of a streak's length bright, and stands far above the noise. */
const MAX_FLARE_LENGTH_FRACTION = 0.6;
const MIN_FLARE_TOTAL_SIGMA = 100;
/** How much more often an overflight occurs than in training, relative to meteors. */
const OVERFLIGHT_WEIGHTS = { likely: 2.5, possible: 1, unlikely: 0.3 };

/** A satellite is sunlit, seldom flares, and draws a trail for the whole exposure. */
function getOverflightWeight({ context: { sun, input } }: StreakScene, streak: Streak): number {
  const isInShadow = sun !== null && sun.altitudeDeg < MIN_SATELLITE_SUN_ALTITUDE_DEG;
  const hasFlare =
    streak.totalSigma >= MIN_FLARE_TOTAL_SIGMA &&
    streak.brightSections.length <= MAX_FLARE_LENGTH_FRACTION * getCurveLengthPx(streak.curve);
  if (isInShadow || hasFlare) return OVERFLIGHT_WEIGHTS.unlikely;
  const minLengthDeg = (MIN_SATELLITE_SPEED_DEG_S * (input.exposureMs ?? Infinity)) / SECOND_MS;
  return OVERFLIGHT_WEIGHTS[streak.lengthDeg >= minLengthDeg ? 'likely' : 'possible'];
}

/** That a trail rises and fades as a meteor does, rather than being cut off by the shutter. */
export function getTaperProbability(scene: StreakScene, streak: Streak): number {
  const { meteor, overflight } = streak.probabilities;
  return meteor / (meteor + getOverflightWeight(scene, streak) * overflight);
}

export function isTapered(scene: StreakScene, streak: Streak): boolean {
  return getTaperProbability(scene, streak) > 0.5;
}
