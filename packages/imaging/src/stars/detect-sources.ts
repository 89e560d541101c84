import { clampValue } from '@nightdome/astronomy';
import { median } from 'd3-array';
import type { DetectedStar } from '../analysis/types.ts';
import type { Frame } from '../frames/frame.ts';
import {
  convertPlaneToFramePx,
  type LuminancePlane,
  PLANE_UNITS_PER_8_BIT_LEVEL,
} from '../luminance/luminance-plane.ts';
import { SATURATION_LEVEL } from '../luminance/tone-curve.ts';
import { isSkyPixel, type SkyMask } from '../sky-mask/sky-mask.ts';
import { findPeaks, type Peak } from './find-peaks.ts';
import { MAX_WINDOW_RADIUS_PX, measureProfile } from './measure-profile.ts';

/** Bounds the cost of a frame, and with it the star count. */
const MAX_SOURCE_COUNT = 1500;
/** Only this many may be saturated discs. The window of the others follows the stars' width. */
const BRIGHT_SOURCE_COUNT = 120;
const FAINT_RADIUS_PER_FWHM = 1.3;
/** In sample steps. Compression leaves ripples of this height in areas without noise. */
const MIN_CONTRAST_STEPS = 1.2;
/** A lens spreads more than this share of a star's peak to the adjacent pixels. */
const MIN_NEIGHBOR_SHARE = 0.09;
const MAX_BORDER_SHARE = 0.6;
const MAX_ELONGATION = 2.4;
/** A saturated or trailed star has several maxima within this many plane pixels. */
const MERGE_DISTANCE_PX = 3;

/** A compact source that may be a star. `flux` and `fwhmPx` refer to the encoded samples. */
export interface Source extends DetectedStar {
  /** Comparable to `SourceDetection.thresholds`. */
  contrast: number;
  /** Usually a hot pixel, but stars look the same in a strongly reduced image. */
  isSinglePixel: boolean;
  isSaturated: boolean;
  /** Round, wider than a pixel and inside the sky mask. */
  isStarLike: boolean;
}

export interface SourceDetection {
  /** Brightest first. */
  sources: Source[];
  /** The lowest detectable contrast in each background tile. */
  thresholds: Uint16Array;
}

function removeSecondaryPeaks(peaks: Peak[], { width, height }: LuminancePlane): Peak[] {
  const columnCount = (width >> 1) + 1;
  const claimed = new Uint8Array(columnCount * ((height >> 1) + 1));
  return peaks.filter(({ x, y }) => {
    if (claimed[(y >> 1) * columnCount + (x >> 1)]) return false;
    const lastRow = (y + MERGE_DISTANCE_PX) >> 1;
    const lastColumn = (x + MERGE_DISTANCE_PX) >> 1;
    for (let row = (y - MERGE_DISTANCE_PX) >> 1; row <= lastRow; row++) {
      for (let column = (x - MERGE_DISTANCE_PX) >> 1; column <= lastColumn; column++) {
        claimed[row * columnCount + column] = 1;
      }
    }
    return true;
  });
}

export function detectSources(frame: Frame, plane: LuminancePlane, mask: SkyMask): SourceDetection {
  const sampleStep = frame.pixels instanceof Uint16Array ? 1 : PLANE_UNITS_PER_8_BIT_LEVEL;
  const { peaks, thresholds } = findPeaks(plane, MIN_CONTRAST_STEPS * sampleStep, MAX_SOURCE_COUNT);
  let radiusPx = Math.min(2 * plane.binFactor + 2, MAX_WINDOW_RADIUS_PX);
  const sources: Source[] = [];
  for (const peak of removeSecondaryPeaks(peaks, plane)) {
    const center = {
      x: convertPlaneToFramePx(plane, peak.x),
      y: convertPlaneToFramePx(plane, peak.y),
    };
    const profile = measureProfile(frame, center, radiusPx, 'linear');
    if (!profile || profile.borderShare > MAX_BORDER_SHARE) continue;
    const { x, y, flux, fwhmPx, neighborShare, elongation } = profile;
    const isSinglePixel = neighborShare < MIN_NEIGHBOR_SHARE;
    const isStarLike = !isSinglePixel && elongation <= MAX_ELONGATION && isSkyPixel(mask, x, y);
    const isSaturated = profile.background + profile.peak > SATURATION_LEVEL;
    sources.push({
      x,
      y,
      flux,
      fwhmPx,
      contrast: peak.contrast,
      isSinglePixel,
      isSaturated,
      isStarLike,
    });
    if (sources.length === BRIGHT_SOURCE_COUNT) {
      const typicalFwhmPx =
        median(sources.slice(BRIGHT_SOURCE_COUNT / 2), (source) => source.fwhmPx) ?? 0;
      radiusPx = clampValue(
        Math.round(FAINT_RADIUS_PER_FWHM * typicalFwhmPx),
        plane.binFactor + 2,
        radiusPx,
      );
    }
  }
  return { sources: sources.sort((a, b) => b.flux - a.flux), thresholds };
}
