import {
  addVectors,
  clampValue,
  getDotProduct,
  normalizeVector,
  RADIANS_PER_DEGREE,
  type Vector3,
} from '@nightdome/astronomy';
import type { LensModel } from '@nightdome/contracts';
import type { Frame } from '../frames/frame.ts';
import type { SkyMask } from '../sky-mask/sky-mask.ts';
import { type CloudCover, listSkySamples, type SkySample, summarizeCloud } from './cloud-grid.ts';
import { updateWhiteBalance, type WhiteBalance } from './white-balance.ts';

const POINTS_PER_CELL_SIDE = 3;
const MIN_ALTITUDE_DEG = 5;
/** The white balance is read above the buildings and trees that the mask may miss. */
const MIN_HIGH_SKY_SINE = Math.sin(25 * RADIANS_PER_DEGREE);
/** Halfway between a clear sky, which scatters blue (about 0.5), and neutral cloud (1). */
const CLOUD_RED_BLUE_RATIO = 0.75;
/** A warm cast comes with haze or tone mapping, which pale the clear sky more than the cloud. */
const THRESHOLD_SHIFT_PER_CAST = 2.5;
/** Thin cloud counts in part over this range of the ratio. */
const TRANSITION_WIDTH = 0.06;
/** Aerosols and the dome whiten a clear sky around a visible Sun, up to neutral at its centre. */
const AUREOLE_RADIUS_RAD = 35 * RADIANS_PER_DEGREE;
const SATURATED_LEVEL = 0.98;
/** Darker samples have no reliable colour. */
const MIN_LEVEL = 0.05;
/** Most saturated samples lie this close to their centroid if they are the Sun, not bright cloud. */
const MIN_SUN_COSINE = Math.cos(15 * RADIANS_PER_DEGREE);
const MIN_SUN_SAMPLE_SHARE = 0.8;
const DISPLAY_GAMMA = 2.2;

/** Display-encoded, from 0 to 1. */
interface Color {
  red: number;
  blue: number;
}

function readColor({ width, pixels }: Frame, { x, y }: SkySample): Color {
  const offset = 3 * (Math.floor(y) * width + Math.floor(x));
  if (pixels instanceof Uint8Array)
    return { red: pixels[offset] / 255, blue: pixels[offset + 2] / 255 };
  return {
    red: (pixels[offset] / 0xffff) ** (1 / DISPLAY_GAMMA),
    blue: (pixels[offset + 2] / 0xffff) ** (1 / DISPLAY_GAMMA),
  };
}

/** The centre of a compact saturated region. It needs neither site nor calibration. */
function findVisibleSun(samples: SkySample[], colors: Color[]): Vector3 | null {
  const saturated = samples
    .filter((_sample, index) => colors[index].red >= SATURATED_LEVEL)
    .map(({ direction }) => direction);
  if (saturated.length === 0) return null;
  const center = normalizeVector(saturated.reduce(addVectors));
  const near = saturated.filter((direction) => getDotProduct(direction, center) > MIN_SUN_COSINE);
  return near.length >= MIN_SUN_SAMPLE_SHARE * saturated.length ? center : null;
}

/** Cloud cover of a sunlit sky from its colour; null for a monochrome frame. */
export function measureDayCloud(
  frame: Frame,
  lens: LensModel,
  mask: SkyMask,
  whiteBalance: WhiteBalance,
  sunAltitudeDeg: number | null,
): CloudCover | null {
  if (frame.channelCount === 1) return null;
  const samples = listSkySamples(lens, mask, POINTS_PER_CELL_SIDE, MIN_ALTITUDE_DEG);
  const colors = samples.map((sample) => readColor(frame, sample));
  if (colors.every(({ red, blue }) => red === blue)) return null;

  const sun = findVisibleSun(samples, colors);
  const ratios = colors.map(({ red, blue }) =>
    blue < MIN_LEVEL || (sun && red >= SATURATED_LEVEL) ? null : red / blue,
  );
  const highRatios = ratios.filter(
    (_ratio, index) => samples[index].direction[2] > MIN_HIGH_SKY_SINE,
  );
  const neutralRatio = updateWhiteBalance(whiteBalance, highRatios, sunAltitudeDeg);
  const cloudRatio = CLOUD_RED_BLUE_RATIO + THRESHOLD_SHIFT_PER_CAST * (neutralRatio - 1);
  const cloudShares = ratios.map((ratio, index) => {
    if (ratio === null) return null;
    const squaredSunAngle = sun ? 2 - 2 * getDotProduct(samples[index].direction, sun) : Infinity;
    const aureole = Math.exp(-squaredSunAngle / AUREOLE_RADIUS_RAD ** 2);
    const threshold = cloudRatio + (neutralRatio - cloudRatio) * aureole;
    return clampValue(0.5 + (ratio - threshold) / TRANSITION_WIDTH, 0, 1);
  });
  return summarizeCloud(samples, cloudShares);
}
