import { convertEnuToHorizontal } from '@nightdome/astronomy';
import { extent } from 'd3-array';
import { isDomeGlint } from './glare.ts';
import type { Streak } from './measure-streak.ts';
import { isOutsideSky } from './open-sky.ts';
import type { StreakScene } from './streak-scene.ts';

/** Lit roofs, wires and reflections of the rim reach this high. */
const MAX_FOREGROUND_ALTITUDES_DEG = { calibrated: 18, approximate: 24 };
const MAST_BASE_MARGIN_DEG = 3;
/** Change of altitude divided by length. */
const MIN_MAST_STEEPNESS = 0.85;
/** Chance rows of stars and blemishes of the dome stay below both limits at once. */
const MIN_TOTAL_SIGMA = 26;
const MIN_ELONGATION = 6;
/** Without identified stars, the frame may show nothing but cloud, dew or twilight. */
const MIN_UNCALIBRATED_TOTAL_SIGMA = 24;

function isForeground(streak: Streak, scene: StreakScene): boolean {
  const maxAltitudeDeg =
    MAX_FOREGROUND_ALTITUDES_DEG[scene.context.lens ? 'calibrated' : 'approximate'];
  const [baseDeg = 0, topDeg = 0] = extent(
    streak.directions,
    (direction) => convertEnuToHorizontal(direction).altitudeDeg,
  );
  const isMast =
    baseDeg < maxAltitudeDeg + MAST_BASE_MARGIN_DEG &&
    topDeg < 2 * maxAltitudeDeg &&
    topDeg - baseDeg >= MIN_MAST_STEEPNESS * streak.lengthDeg;
  return isMast || isOutsideSky(streak, scene, maxAltitudeDeg);
}

function isWeak({ totalSigma, elongation }: Streak, { context }: StreakScene): boolean {
  if (context.lens === null && totalSigma < MIN_UNCALIBRATED_TOTAL_SIGMA) return true;
  return totalSigma < MIN_TOTAL_SIGMA && elongation < MIN_ELONGATION;
}

/** For a lone frame, in which nothing shows whether a line has always been there. */
export function isLikelyStatic(streak: Streak, scene: StreakScene): boolean {
  return isWeak(streak, scene) || isForeground(streak, scene) || isDomeGlint(streak, scene);
}
