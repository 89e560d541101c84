import {
  clampValue,
  convertEnuToHorizontal,
  getSeparationDeg,
  type Vector3,
} from '@nightdome/astronomy';
import { pairs, sum } from 'd3-array';
import type { LineProbabilities } from '../line-classifier/classify-line.ts';
import { applyMedianFilter, getMedian, getQuantile } from '../series.ts';
import { type CrossSection, getFlankLevel, measureCrossSections } from './cross-section.ts';
import { type Curve, getCurveLengthPx, listCurvePoints } from './curve.ts';
import type { StreakScene } from './streak-scene.ts';

/** The light curve continues this far beyond the traced ends, to show how the streak ends. */
const MIN_MARGIN_PX = 6;
const MARGIN_FRACTION = 0.2;
const BACKGROUND_RADIUS_PX = 4;
const DIRECTION_COUNT = 9;
/** σ of the light curve over the median difference between flank levels 3 px apart. */
const NOISE_PER_FLANK_DIFFERENCE = 0.9;
const NOISE_LAG_PX = 3;
const MIN_END_SIGMA = 1.5;
/** Blur spreads a streak's end outwards; there the light is below this fraction of that inside. */
const END_BLUR_FRACTION = 0.35;
/** Light this much fainter than the streak close by is a star just beyond its end. */
const END_STAR_FRACTION = 0.07;
const END_STAR_DISTANCE_PX = 12;

export interface Line {
  /** Centre line, from end to end. */
  curve: Curve;
  probabilities: LineProbabilities;
}

export interface Streak extends Line {
  /** Apparent directions at even steps along `curve`. */
  directions: Vector3[];
  lengthDeg: number;
  minAltitudeDeg: number;
  maxAltitudeDeg: number;
  /** One for each pixel along the curve, with a margin beyond each end. */
  sections: CrossSection[];
  /** Peak brightness above the sky, without stars and strobes, divided by that of the sky. */
  contrast: number;
  /** σ of the light curve, measured beside the streak so that it cannot raise its own threshold. */
  noise: number;
  /** Signal-to-noise ratio of the whole streak. */
  totalSigma: number;
  /** The sections with over a third of the peak brightness. */
  brightSections: CrossSection[];
  /** Width of the saturated core where it is widest, apart from short flares. */
  saturatedWidthPx: number;
}

export function measureFlankNoise(sections: readonly CrossSection[]): number {
  const differences: number[] = [];
  for (let index = NOISE_LAG_PX; index < sections.length; index++) {
    const { leftLevel, rightLevel } = sections[index - NOISE_LAG_PX];
    differences.push(
      Math.abs(sections[index].leftLevel - leftLevel),
      Math.abs(sections[index].rightLevel - rightLevel),
    );
  }
  return NOISE_PER_FLANK_DIFFERENCE * getMedian(differences);
}

/** Brightness above the background at each section; it grows with the width when saturated. */
export function measureLightCurve(
  sections: readonly CrossSection[],
  starWidthPx: number,
): number[] {
  const backgrounds = applyMedianFilter(sections.map(getFlankLevel), BACKGROUND_RADIUS_PX);
  return sections.map(
    ({ coreLevel, saturatedWidthPx }, index) =>
      (coreLevel - backgrounds[index]) * (1 + Math.max(0, saturatedWidthPx - 1) / starWidthPx),
  );
}

/** Number of leading values of `envelope` that are noise or the blur of the streak's end. */
function countValuesBeforeStart(
  envelope: readonly number[],
  noise: number,
  blurPx: number,
): number {
  const index = envelope.findIndex(
    (value, position) =>
      value >= MIN_END_SIGMA * noise &&
      value >= END_BLUR_FRACTION * (envelope[position + blurPx] ?? 0) &&
      value >=
        END_STAR_FRACTION * Math.max(...envelope.slice(position, position + END_STAR_DISTANCE_PX)),
  );
  return Math.max(0, index);
}

function trimCurve(
  curve: Curve,
  envelope: readonly number[],
  noise: number,
  starWidthPx: number,
): Curve {
  const blurPx = Math.round(starWidthPx);
  const startPx = curve.startPx + countValuesBeforeStart(envelope, noise, blurPx);
  const endPx =
    curve.startPx +
    envelope.length -
    1 -
    countValuesBeforeStart(envelope.toReversed(), noise, blurPx);
  return { ...curve, startPx, endPx: Math.max(startPx + 1, endPx) };
}

export function measureStreak(
  scene: StreakScene,
  { curve: tracedCurve, probabilities }: Line,
): Streak {
  const { plane, geometry, starWidthPx, minNoise } = scene;
  const marginPx = Math.round(
    Math.max(MIN_MARGIN_PX, MARGIN_FRACTION * getCurveLengthPx(tracedCurve)),
  );
  const sections = measureCrossSections(plane, tracedCurve, marginPx);
  const lightCurve = measureLightCurve(sections, starWidthPx);
  const filterRadiusPx = clampValue(
    getCurveLengthPx(tracedCurve) / 5,
    1.5 * starWidthPx,
    2.5 * starWidthPx,
  );
  const envelope = applyMedianFilter(lightCurve, Math.round(filterRadiusPx));
  const tracedEnvelope = envelope.slice(marginPx, -marginPx);
  const peak = Math.max(...tracedEnvelope);
  const noise = Math.max(minNoise, measureFlankNoise(sections));
  const brightSections = sections
    .slice(marginPx, -marginPx)
    .filter((_section, index) => tracedEnvelope[index] >= peak / 3);
  const curve = trimCurve(tracedCurve, tracedEnvelope, noise, starWidthPx);
  const directions = listCurvePoints(curve, DIRECTION_COUNT).map((point) =>
    geometry.getDirection(geometry.convertPlaneToFrame(point)),
  );
  const altitudesDeg = directions.map((direction) => convertEnuToHorizontal(direction).altitudeDeg);

  return {
    curve,
    probabilities,
    directions,
    lengthDeg: sum(pairs(directions, getSeparationDeg)),
    minAltitudeDeg: Math.min(...altitudesDeg),
    maxAltitudeDeg: Math.max(...altitudesDeg),
    sections,
    contrast: peak / Math.max(minNoise, ...brightSections.map(getFlankLevel)),
    noise,
    totalSigma: Math.hypot(...tracedEnvelope.filter((value) => value > 0)) / noise,
    brightSections,
    saturatedWidthPx: getQuantile(
      brightSections.map((section) => section.saturatedWidthPx),
      0.75,
    ),
  };
}
