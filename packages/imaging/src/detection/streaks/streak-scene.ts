import { clampValue } from '@nightdome/astronomy';
import type { FrameContext } from '../../analysis/frame-context.ts';
import type { PeakStack } from '../../frames/frame.ts';
import {
  createLuminancePlane,
  type LuminancePlane,
  PLANE_UNITS_PER_8_BIT_LEVEL,
} from '../../luminance/luminance-plane.ts';
import { getMedian } from '../series.ts';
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

/** The image that is searched for streaks, with its scales. */
export interface StreakScene {
  context: FrameContext;
  geometry: SkyGeometry;
  /** Of the per-pixel maximum for a stack, else of the frame. */
  plane: LuminancePlane;
  /** Null unless the frame has several subframes. */
  stack: PeakStack | null;
  ridges: RidgeMap;
  saturatedAreas: SaturatedArea[];
  hasAurora: boolean;
  minNoise: number;
  /** Width of a point source in `plane`. */
  starWidthPx: number;
}

export function createStreakScene(
  context: FrameContext,
  geometry: SkyGeometry,
  hasAurora: boolean,
): StreakScene {
  const { input, stars, skyMask } = context;
  const plane = input.peakStack ? createLuminancePlane(input.peakStack.maximum) : context.plane;
  const is8Bit = input.frame.pixels.BYTES_PER_ELEMENT === 1;
  const minNoise = is8Bit ? QUANTIZATION_NOISE * PLANE_UNITS_PER_8_BIT_LEVEL : 1;
  const measuredWidthPx = getMedian(stars.map(({ fwhmPx }) => fwhmPx)) / plane.binFactor;
  const maxWidthPx = Math.max(MAX_STAR_WIDTH_PX, MAX_STAR_WIDTH_DEG * geometry.planePxPerDeg);
  return {
    context,
    geometry,
    plane,
    stack: input.peakStack && input.peakStack.subframeStartsMs.length > 1 ? input.peakStack : null,
    ridges: createRidgeMap(plane, skyMask, minNoise),
    saturatedAreas: findSaturatedAreas(plane),
    hasAurora,
    minNoise,
    starWidthPx: clampValue(
      measuredWidthPx || DEFAULT_STAR_WIDTH_PX,
      MIN_STAR_WIDTH_PX,
      maxWidthPx,
    ),
  };
}
