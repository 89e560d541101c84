import { SECOND_MS } from '@nightdome/contracts';
import type { FrameInput } from '../../analysis/types.ts';
import { PLANE_UNITS_PER_8_BIT_LEVEL } from '../../luminance/luminance-plane.ts';
import { linearizeLevel } from '../../luminance/tone-curve.ts';
import { getQuantile } from '../series.ts';
import type { StreakClass } from './classify-streak.ts';
import { type CrossSection, getFlankLevel } from './cross-section.ts';
import { getCurveLengthPx } from './curve.ts';
import { getArcMiddle } from './great-circle.ts';
import type { Streak } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';
import type { SubframeTiming } from './subframe-timing.ts';

/** 35 km/s at a height of 95 km, 45° from the radiant, in the zenith. */
const TYPICAL_METEOR_SPEED_DEG_S = 15;
/** Night exposures of all-sky cameras mostly lie within a factor of two, or 0.75 mag, of this. */
const TYPICAL_EXPOSURE_MS = 30 * SECOND_MS;
const TYPICAL_STAR_CONTRAST = 10 * PLANE_UNITS_PER_8_BIT_LEVEL;
const PEAK_FLUX_QUANTILE = 0.9;

/** The factor by which sRGB compresses the light of `section` more than that of a typical star. */
function getToneCompression(section: CrossSection): number {
  const skyLevel = getFlankLevel(section);
  const getSlope = (contrast: number): number =>
    (linearizeLevel(skyLevel + contrast, 'srgb') - linearizeLevel(skyLevel, 'srgb')) / contrast;
  // The mean level of a Gaussian profile, weighted by its light, is 1/√2 of its peak.
  const contrast = (section.centerLevel - skyLevel) * Math.SQRT1_2;
  return getSlope(Math.max(TYPICAL_STAR_CONTRAST, contrast)) / getSlope(TYPICAL_STAR_CONTRAST);
}

function estimateExposureMs({ exposureWindow }: FrameInput): number {
  const windowMs = exposureWindow ? exposureWindow.endMs - exposureWindow.startMs : 0;
  return Math.min(TYPICAL_EXPOSURE_MS, windowMs || Infinity);
}

function estimateSpeedPxS(
  streak: Streak,
  { type }: StreakClass,
  timing: SubframeTiming | null,
  exposureMs: number,
): number {
  const [first, last] = [timing?.boundaries[0], timing?.boundaries.at(-1)];
  if (first && last && first !== last) {
    return (
      (Math.abs(last.positionPx - first.positionPx) * SECOND_MS) / (last.timeMs - first.timeMs)
    );
  }
  const lengthPx = getCurveLengthPx(streak.curve);
  const exposureCount = timing ? timing.lastIndex - timing.firstIndex + 1 : 1;
  const minSpeedPxS = (lengthPx * SECOND_MS) / (exposureCount * exposureMs);
  if (type !== 'meteor') return minSpeedPxS;
  const speedDegS = TYPICAL_METEOR_SPEED_DEG_S * getArcMiddle(streak.directions)[2];
  return Math.max(minSpeedPxS, (speedDegS * lengthPx) / streak.lengthDeg);
}

/** The magnitude of a star that is as bright as the source was at its peak. */
export function estimateMagnitude(
  { context, plane }: StreakScene,
  streak: Streak,
  streakClass: StreakClass,
  timing: SubframeTiming | null,
): number | null {
  const { zeroPointMag, input } = context;
  if (zeroPointMag === null) return null;
  const exposureMs = input.exposureMs || estimateExposureMs(input);
  const fluxPerPx = getQuantile(
    streak.brightSections.map(
      (section) =>
        section.flux *
        (input.frame.pixels.BYTES_PER_ELEMENT === 1 ? getToneCompression(section) : 1),
    ),
    PEAK_FLUX_QUANTILE,
  );
  const pathPx =
    (estimateSpeedPxS(streak, streakClass, timing, exposureMs) * exposureMs) / SECOND_MS;
  const flux = fluxPerPx * pathPx * plane.binFactor ** 2;
  return flux > 0 ? zeroPointMag - 2.5 * Math.log10(flux) : null;
}
