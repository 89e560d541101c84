import { DEGREES_PER_RADIAN, getLensRadiusPx, RADIANS_PER_DEGREE } from '@nightdome/astronomy';
import type { Calibration, LensModel } from '@nightdome/contracts';
import { mean, median, quantile } from 'd3-array';
import type { FrameScene } from '../analysis/frame-scene.ts';
import type { Frame } from '../frames/frame.ts';
import { TILE_SIZE_PX } from '../luminance/background-map.ts';
import {
  linearizeLevel,
  readLuminanceWindow,
  SATURATION_LEVEL,
  type ToneCurve,
} from '../luminance/tone-curve.ts';
import { isInsideFrame } from '../plate-solving/source-field.ts';
import { type FlatField, getFlatLossMag } from './flat-field.ts';

const ZENITH_RADIUS_RAD = 15 * RADIANS_PER_DEGREE;
const PATCH_COUNT = 120;
const PATCH_SIZE_PX = 3;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
const ARCSEC_PER_RADIAN = 3600 * DEGREES_PER_RADIAN;
/** No light arrives beyond this multiple of the horizon's radius. */
const UNLIT_RADIUS_FACTOR = 1.12;
/** Scattered light and text brighten some of the unlit tiles. */
const BLACK_QUANTILE = 0.25;
/** A sky closer to the black level than this share of it is lost in that level's error. */
const MIN_SIGNAL_SHARE = 0.02;

export interface PhotometricScale {
  toneCurve: ToneCurve;
  zeroPointMag: number;
  flatField: FlatField;
}

/** The level outside the image circle; 0 when the frame is cropped inside it. */
function measureBlackLevel({ plane, background }: FrameScene, lens: LensModel): number {
  const tileSizePx = TILE_SIZE_PX * plane.binFactor;
  const unlitRadiusPx = UNLIT_RADIUS_FACTOR * getLensRadiusPx(lens, Math.PI / 2);
  const unlitLevels = background.levels.filter((_level, tile) => {
    const x = ((tile % background.columnCount) + 0.5) * tileSizePx - lens.centerX;
    const y = (Math.floor(tile / background.columnCount) + 0.5) * tileSizePx - lens.centerY;
    return x * x + y * y > unlitRadiusPx ** 2;
  });
  return quantile(unlitLevels, BLACK_QUANTILE) ?? 0;
}

/** Median linear luminance of small patches on a spiral around the zenith, which omits stars. */
function measureZenithLevel(
  frame: Frame,
  { lens, zenith }: Calibration,
  toneCurve: ToneCurve,
): number {
  const patch = new Float32Array(PATCH_SIZE_PX ** 2);
  const bounds = { width: frame.width - PATCH_SIZE_PX, height: frame.height - PATCH_SIZE_PX };
  const levels = Array.from({ length: PATCH_COUNT }, (_level, index) => {
    const radiusPx = lens.focalPx * ZENITH_RADIUS_RAD * Math.sqrt(index / PATCH_COUNT);
    const x = Math.floor(zenith.x + radiusPx * Math.cos(index * GOLDEN_ANGLE_RAD));
    const y = Math.floor(zenith.y + radiusPx * Math.sin(index * GOLDEN_ANGLE_RAD));
    if (!isInsideFrame(bounds, { x, y })) return undefined;
    readLuminanceWindow(frame, x, y, PATCH_SIZE_PX, toneCurve, patch);
    return mean(patch);
  });
  return median(levels) ?? 0;
}

/** mag/arcsec² within 15° of the zenith; null when that part of the frame is black or saturated. */
export function measureSkyBrightness(
  scene: FrameScene,
  calibration: Calibration,
  { toneCurve, zeroPointMag, flatField }: PhotometricScale,
): number | null {
  const { lens } = calibration;
  const level = measureZenithLevel(scene.input.frame, calibration, toneCurve);
  const signal = level - linearizeLevel(measureBlackLevel(scene, lens), toneCurve);
  if (signal <= MIN_SIGNAL_SHARE * level || level > SATURATION_LEVEL) return null;
  const pixelAreaArcsec2 = (ARCSEC_PER_RADIAN / lens.focalPx) ** 2 / lens.aspectRatio;
  const lossMag = getFlatLossMag(flatField, Math.hypot(lens.tiltEastDeg, lens.tiltNorthDeg));
  return zeroPointMag - lossMag - 2.5 * Math.log10(signal / pixelAreaArcsec2);
}
