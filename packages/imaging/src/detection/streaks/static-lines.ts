import { isDomeGlint, isMoonBright } from './glare.ts';
import type { FittedStreak } from './measure-streak.ts';
import { isOutsideSky } from './open-sky.ts';
import type { StreakScene } from './streak-scene.ts';
import { isDistinctTrail } from './trail-model.ts';

/** Lit roofs, wires and reflections of the rim reach this high. */
const MAX_FOREGROUND_ALTITUDES_DEG = { calibrated: 18, approximate: 24 };
const MAST_BASE_MARGIN_DEG = 3;
/** Change of altitude divided by length. */
const MIN_MAST_STEEPNESS = 0.85;
/** Chance rows of stars and blemishes of the dome stay below all three limits at once. */
const MIN_TOTAL_SIGMA = 26;
const MIN_ELONGATION = 6;
const MIN_TAPER_EVIDENCE = 16;
/** Anything on the dome is out of focus, and wider than this many star widths. */
const MAX_WIDTH_RATIO = 1.6;
const DISTINCT_ELONGATION = 12;
const MAX_CLOUD_PCT = 70;

function isForeground(streak: FittedStreak, scene: StreakScene): boolean {
  const maxAltitudeDeg =
    MAX_FOREGROUND_ALTITUDES_DEG[scene.context.lens ? 'calibrated' : 'approximate'];
  const { minAltitudeDeg: baseDeg, maxAltitudeDeg: topDeg } = streak;
  const isMast =
    baseDeg < maxAltitudeDeg + MAST_BASE_MARGIN_DEG &&
    topDeg < 2 * maxAltitudeDeg &&
    topDeg - baseDeg >= MIN_MAST_STEEPNESS * streak.lengthDeg;
  return isMast || isOutsideSky(streak, scene, maxAltitudeDeg);
}

function isIndistinct(
  { totalSigma, elongation, widthPx, saturatedWidthPx, taper, cleanTrail }: FittedStreak,
  { context, starWidthPx }: StreakScene,
): boolean {
  const isWide = widthPx > MAX_WIDTH_RATIO * (starWidthPx + saturatedWidthPx);
  const isFaint = totalSigma < MIN_TOTAL_SIGMA;
  const isShort = elongation < MIN_ELONGATION;
  // With a site and a time, only cloud, dew or twilight prevents a calibration.
  const isSkyHidden =
    (context.lens === null && context.sun !== null) || (context.cloudPct ?? 0) > MAX_CLOUD_PCT;
  const isDomeLit = isMoonBright(context);
  if (isSkyHidden && isWide && saturatedWidthPx === 0) return true;
  if (elongation >= DISTINCT_ELONGATION || isDistinctTrail(cleanTrail)) return false;
  if (isSkyHidden) return isFaint || isShort;
  if (cleanTrail && !isDomeLit) return false;
  return isDomeLit
    ? isFaint || isWide || isShort
    : isFaint && isShort && taper.evidence < MIN_TAPER_EVIDENCE;
}

/** For a lone frame, in which nothing shows whether a line has always been there. */
export function isLikelyStatic(streak: FittedStreak, scene: StreakScene): boolean {
  return isIndistinct(streak, scene) || isForeground(streak, scene) || isDomeGlint(streak, scene);
}
