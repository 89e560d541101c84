import { mean, sum } from 'd3-array';
import { dilateSeries, erodeSeries, getMedian, getQuantile } from '../series.ts';
import { type CrossSection, getFlankLevel, samplePlane } from './cross-section.ts';
import { fitCurve, getCurveLengthPx, getCurvePoint, getCurvePositionPx } from './curve.ts';
import { isAuroralRay, isDiffuse, isDistantCloud, isOverexposedSky } from './diffuse-lines.ts';
import { isGlareSpike } from './glare.ts';
import type { ModeledStreak, Streak } from './measure-streak.ts';
import { isOutsideSky } from './open-sky.ts';
import { getRidgeSigma } from './ridge-map.ts';
import type { StreakScene } from './streak-scene.ts';
import { measureCentroids } from './trace-curve.ts';
import { isDistinctTrail } from './trail-model.ts';

const MIN_TOTAL_SIGMA = 15;
const MAX_EDGE_RATIO = 1;
/** The surround lies this far outside the aperture. */
const SURROUND_OFFSET_PX = 6;
/** Contrast against the surround divided by contrast against the flanks. */
const MIN_SURROUND_RATIO = 0.65;
const MAX_SURROUND_RATIO = 1.35;
/** Elongations are lengths in units of the width. A few adjacent stars stay below the first. */
const MIN_ELONGATION = 4.2;
const MAX_STAR_CHAIN_ELONGATION = 10;
const MAX_BRANCH_ELONGATION = 20;
const MIN_CONTINUOUS_LIGHT_FRACTION = 0.65;
const MIN_CONTINUOUS_SIGMA = 8;
const MAX_CENTROID_SCATTER_PX = 0.6;
/** Unevenness of the surround, as a fraction of the streak's contrast. */
const MAX_CLUTTER_RATIO = 0.38;
const CLUTTER_STEP_PX = 4;
/** Sagitta over length. A fisheye bends a short great circle by less. */
const MAX_BEND_RATIO = 0.04;
const MAX_BEND_TEST_LENGTH_DEG = 15;
/** Three times the error of a sagitta, at a total signal-to-noise ratio of 1. */
const BEND_ERROR_PX = 25;
const MIN_FIREBALL_ELONGATION = 3.5;
const MAX_BRANCH_DISTANCE_PX = 12;
const MIN_BRANCH_SIGMA = 3;
const MIN_BRANCH_STRENGTH_RATIO = 0.25;

type ArtifactTest = (streak: Streak, scene: StreakScene) => boolean;

/** Median height of the bright part above `getReferenceLevel`. */
function getContrast(
  { brightSections }: Streak,
  getReferenceLevel: (section: CrossSection) => number = getFlankLevel,
): number {
  return getMedian(
    brightSections.map((section) => section.centerLevel - getReferenceLevel(section)),
  );
}

/** The light of stars in a row dips between them, and they scatter around the line. */
function isStarChain(streak: Streak, scene: StreakScene): boolean {
  const { lightCurve, brightSections, noise, saturatedWidthPx } = streak;
  const elongation = streak.elongation;
  // The bright part of a fireball may be one round flare, so its whole length counts.
  const fullElongation = getCurveLengthPx(streak.curve) / streak.widthPx;
  if (
    elongation < MIN_ELONGATION &&
    !(saturatedWidthPx > 0 && fullElongation >= MIN_FIREBALL_ELONGATION)
  )
    return true;
  const radiusPx = Math.round(1.5 * scene.starWidthPx);
  const light = lightCurve.map((value) => Math.max(0, value));
  const eroded = erodeSeries(light, radiusPx);
  const continuousSigma = Math.hypot(...eroded) / noise;
  if (continuousSigma < MIN_CONTINUOUS_SIGMA) return true;
  if (elongation > MAX_STAR_CHAIN_ELONGATION && continuousSigma >= 2 * MIN_CONTINUOUS_SIGMA)
    return false;
  const scatterPx = getQuantile(
    brightSections.map(({ centroidPx }) => Math.abs(centroidPx)),
    0.7,
  );
  return (
    sum(dilateSeries(eroded, radiusPx)) < MIN_CONTINUOUS_LIGHT_FRACTION * sum(light) ||
    scatterPx > MAX_CENTROID_SCATTER_PX * (1 + saturatedWidthPx / scene.starWidthPx)
  );
}

/** Sharpening and forward scattering draw a bright line along an edge, whose flanks differ. */
function isEdge(streak: Streak): boolean {
  const step =
    mean(streak.brightSections, ({ leftLevel, rightLevel }) => leftLevel - rightLevel) ?? 0;
  return Math.abs(step) >= MAX_EDGE_RATIO * getContrast(streak);
}

/** Sky between branches has a brighter surround than flanks; the crest of a cloud a darker one. */
function hasUnevenSurround(streak: Streak, { plane }: StreakScene): boolean {
  const [leftContrast, rightContrast] = [-1, 1].map((sign) =>
    getContrast(streak, ({ positionPx, apertureRadiusPx }) => {
      const { x, y } = getCurvePoint(
        streak.curve,
        positionPx,
        sign * (apertureRadiusPx + SURROUND_OFFSET_PX),
      );
      return samplePlane(plane, x, y);
    }),
  );
  const contrast = getContrast(streak);
  return (
    (leftContrast + rightContrast) / 2 < MIN_SURROUND_RATIO * contrast ||
    (leftContrast + rightContrast) / 2 > MAX_SURROUND_RATIO * contrast
  );
}

/** Foliage, raindrops and text are full of lines, of which this one does not stand out. */
function isInClutter(streak: Streak, { plane }: StreakScene): boolean {
  const deviations = streak.sections.flatMap(({ positionPx, apertureRadiusPx }) =>
    [-1, 1].map((sign) => {
      const [inner, middle, outer] = [0, 1, 2].map((step) => {
        const { x, y } = getCurvePoint(
          streak.curve,
          positionPx,
          sign * (apertureRadiusPx + 1 + step * CLUTTER_STEP_PX),
        );
        return samplePlane(plane, x, y);
      });
      return Math.abs(middle - (inner + outer) / 2);
    }),
  );
  const lengthGain = Math.sqrt(Math.max(1, streak.elongation / MAX_STAR_CHAIN_ELONGATION));
  return getQuantile(deviations, 0.75) > MAX_CLUTTER_RATIO * lengthGain * getContrast(streak);
}

function isBent({ curve, lengthDeg, totalSigma }: Streak, scene: StreakScene): boolean {
  if (lengthDeg > MAX_BEND_TEST_LENGTH_DEG) return false;
  const lengthPx = getCurveLengthPx(curve);
  const sagittaPx =
    (fitCurve(measureCentroids(scene, curve), 2).coefficients[2] * lengthPx ** 2) / 4;
  return Math.abs(sagittaPx) > MAX_BEND_RATIO * lengthPx + BEND_ERROR_PX / totalSigma;
}

/** A straight piece of a bolt, a twig or a letter connects to a ridge that leaves its line. */
function isBranch(streak: Streak, scene: StreakScene): boolean {
  if (streak.elongation > MAX_BRANCH_ELONGATION) return false;
  const { ridges } = scene;
  const { curve, brightSections, saturatedWidthPx } = streak;
  const points = brightSections.map(({ positionPx }) => getCurvePoint(curve, positionPx));
  const sigma = getMedian(points.map(({ x, y }) => getRidgeSigma(ridges, x, y)));
  const minSigma = Math.max(MIN_BRANCH_SIGMA, MIN_BRANCH_STRENGTH_RATIO * sigma);
  const axisLine = { ...curve, coefficients: [] };
  const pixels = new Set(points.map(({ x, y }) => Math.round(y) * ridges.width + Math.round(x)));
  for (const pixel of pixels) {
    const point = { x: pixel % ridges.width, y: Math.floor(pixel / ridges.width) };
    if (getRidgeSigma(ridges, point.x, point.y) < minSigma) continue;
    const nearest = getCurvePoint(axisLine, getCurvePositionPx(curve, point));
    if (
      Math.hypot(point.x - nearest.x, point.y - nearest.y) >
      MAX_BRANCH_DISTANCE_PX + 2 * saturatedWidthPx
    )
      return true;
    pixels
      .add(pixel - 1)
      .add(pixel + 1)
      .add(pixel - ridges.width)
      .add(pixel + ridges.width);
  }
  return false;
}

/** Judge a line by its position and connections, which a good model fit cannot overrule. */
const POSITION_TESTS: ArtifactTest[] = [isOutsideSky, isGlareSpike, isBranch];
/** Cheapest first. */
const SHAPE_TESTS: ArtifactTest[] = [
  isDiffuse,
  isDistantCloud,
  isAuroralRay,
  isOverexposedSky,
  isEdge,
  hasUnevenSurround,
  isInClutter,
];

/** Whether `streak` is a continuous line rather than noise or a row of stars. */
export function isContinuousLine(streak: ModeledStreak, scene: StreakScene): boolean {
  if (streak.cleanTrail) return true;
  return streak.totalSigma >= MIN_TOTAL_SIGMA && !isStarChain(streak, scene);
}

/** Whether a continuous line is anything other than the trail of a point of light in the sky. */
export function isArtifact(streak: ModeledStreak, scene: StreakScene): boolean {
  if (streak.hasPoorFit) return true;
  const isPositive = (test: ArtifactTest): boolean => test(streak, scene);
  return (
    (!streak.cleanTrail && SHAPE_TESTS.some(isPositive)) ||
    (!isDistinctTrail(streak.cleanTrail) && isBent(streak, scene)) ||
    POSITION_TESTS.some(isPositive)
  );
}
