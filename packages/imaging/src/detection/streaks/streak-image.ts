import { clampValue } from '@nightdome/astronomy';
import {
  type LuminancePlane,
  PLANE_UNITS_PER_8_BIT_LEVEL,
} from '../../luminance/luminance-plane.ts';
import type { SkyMask } from '../../sky-mask/sky-mask.ts';
import type { SkyGeometry } from '../sky-geometry.ts';
import { createRidgeMap, type RidgeMap } from './ridge-map.ts';
import { findSaturatedAreas, type SaturatedArea } from './saturated-areas.ts';

/** Rounding and compression leave this much noise, in levels, even in an area that looks flat. */
const QUANTIZATION_NOISE = 0.5;
const DEFAULT_STAR_WIDTH_PX = 2.2;
const MIN_STAR_WIDTH_PX = 1.8;
/** Sources wider than both limits are raindrops or dew, which say nothing about the optics. */
const MAX_STAR_WIDTH_PX = 2.6;
const MAX_STAR_WIDTH_DEG = 0.35;

/** The pixels that are searched for streaks, with their scales. */
export interface StreakImage {
  plane: LuminancePlane;
  geometry: Pick<SkyGeometry, 'planePxPerDeg'>;
  ridges: RidgeMap;
  saturatedAreas: SaturatedArea[];
  minNoise: number;
  /** Width of a point source in `plane`. */
  starWidthPx: number;
}

export interface StreakImageOptions extends Pick<StreakImage, 'plane' | 'geometry'> {
  skyMask: SkyMask;
  is8Bit: boolean;
  /** In `plane`; 0 without stars. */
  starFwhmPx: number;
}

export function createStreakImage({
  plane,
  geometry,
  skyMask,
  is8Bit,
  starFwhmPx,
}: StreakImageOptions): StreakImage {
  const minNoise = is8Bit ? QUANTIZATION_NOISE * PLANE_UNITS_PER_8_BIT_LEVEL : 1;
  const maxWidthPx = Math.max(MAX_STAR_WIDTH_PX, MAX_STAR_WIDTH_DEG * geometry.planePxPerDeg);
  return {
    plane,
    geometry,
    ridges: createRidgeMap(plane, skyMask, minNoise),
    saturatedAreas: findSaturatedAreas(plane),
    minNoise,
    starWidthPx: clampValue(starFwhmPx || DEFAULT_STAR_WIDTH_PX, MIN_STAR_WIDTH_PX, maxWidthPx),
  };
}
