import { isDomeGlint } from './glare.ts';
import type { Streak } from './measure-streak.ts';
import { isOutsideSky } from './open-sky.ts';
import type { StreakScene } from './streak-scene.ts';

/** Lit roofs, wires and reflections of the rim reach this high. */
const MAX_FOREGROUND_ALTITUDES_DEG = { calibrated: 18, approximate: 24 };
const MAST_BASE_MARGIN_DEG = 3;
/** Change of altitude divided by length. */
const MIN_MAST_STEEPNESS = 0.85;

function isForeground(streak: Streak, scene: StreakScene): boolean {
  const maxAltitudeDeg =
    MAX_FOREGROUND_ALTITUDES_DEG[scene.context.lens ? 'calibrated' : 'approximate'];
  const { minAltitudeDeg: baseDeg, maxAltitudeDeg: topDeg } = streak;
  const isMast =
    baseDeg < maxAltitudeDeg + MAST_BASE_MARGIN_DEG &&
    topDeg < 2 * maxAltitudeDeg &&
    topDeg - baseDeg >= MIN_MAST_STEEPNESS * streak.lengthDeg;
  return isMast || isOutsideSky(streak, scene, maxAltitudeDeg);
}

/** For a lone frame, in which nothing shows whether a line has always been there. */
export function isLikelyStatic(streak: Streak, scene: StreakScene): boolean {
  return isForeground(streak, scene) || isDomeGlint(streak, scene);
}
