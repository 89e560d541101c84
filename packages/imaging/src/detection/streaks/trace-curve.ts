import { bisect } from 'd3-array';
import { applyMedianFilter, getMedian } from '../series.ts';
import { getFlankLevel, measureCrossSections, samplePlane } from './cross-section.ts';
import {
  createSeedCurve,
  type Curve,
  fitCurve,
  getCurveLengthPx,
  getCurvePoint,
  type WeightedPoint,
} from './curve.ts';
import { getRidgeSigma, type StreakSeed } from './ridge-map.ts';
import { SATURATION_LEVEL } from './saturated-areas.ts';
import type { StreakImage } from './streak-image.ts';

/** A fisheye bends a great circle, so the polynomial gains a degree at each of these lengths. */
const DEGREE_STEPS_DEG = [8, 35, 65];
const MIN_CURVED_LENGTH_PX = 40;
const MAX_CENTROID_COUNT = 120;
const MAX_GROWTH_STEP_COUNT = 16;
const MIN_REACH_PX = 20;
/** Extrapolation is trusted over this fraction of the traced length. */
const REACH_FRACTION = 0.3;
/** A pixel above this ridge strength supports an extension; noise averages 0.6 σ. */
const SUPPORT_SIGMA = 1.5;
/** Limits the support of one pixel, so that a bright star cannot bridge a long gap. */
const MAX_SUPPORT_SIGMA = 2.7;
const MAX_SUPPORT_DEFICIT = 12;
/** A star beside the line loses support by the difference in ridge strength this far to each side. */
const SIDE_OFFSET_PX = 2;
const ASYMMETRY_PENALTY = 0.25;
/** A star spans at most this many centroids, and exceeds the line around it by this factor. */
const STAR_CENTROID_COUNT = 3;
const MIN_STAR_RATIO = 1.3;

/** Centroids along `curve`. Those that are faint, far off the curve or on a star weigh less. */
export function measureCentroids({ plane }: StreakImage, curve: Curve): WeightedPoint[] {
  const lengthPx = getCurveLengthPx(curve);
  const stepPx = lengthPx / Math.min(MAX_CENTROID_COUNT, Math.ceil(lengthPx / 1.5));
  const sections = measureCrossSections(plane, curve, 0, stepPx);
  const amplitudes = sections.map((section) =>
    Math.max(1, section.coreLevel - getFlankLevel(section)),
  );
  const medianAmplitude = getMedian(amplitudes);
  const envelope = applyMedianFilter([1, ...amplitudes, 1], STAR_CENTROID_COUNT).slice(1);
  return sections.map(({ positionPx, centroidPx }, index) => {
    const { x, y } = getCurvePoint(curve, positionPx, centroidPx);
    const brightness = Math.min(1, Math.min(amplitudes[index], envelope[index]) / medianAmplitude);
    const lineShare = Math.min(1, (MIN_STAR_RATIO * envelope[index]) / amplitudes[index]);
    return { x, y, weight: ((brightness * lineShare) / (1 + centroidPx ** 2)) ** 2 };
  });
}

export function fitCenterLine(
  { geometry }: StreakImage,
  centroids: readonly WeightedPoint[],
): Curve {
  const [first, last] = [centroids[0], centroids[centroids.length - 1]];
  const lengthPx = Math.hypot(last.x - first.x, last.y - first.y);
  const lengthDeg = lengthPx < MIN_CURVED_LENGTH_PX ? 0 : lengthPx / geometry.planePxPerDeg;
  return fitCurve(centroids, 1 + bisect(DEGREE_STEPS_DEG, lengthDeg));
}

/** The distance beyond `fromPx` at which the cumulative support for the curve peaks. */
function measureExtensionPx(
  { plane, ridges }: StreakImage,
  curve: Curve,
  fromPx: number,
  sign: number,
): number {
  const reachPx = Math.max(MIN_REACH_PX, REACH_FRACTION * getCurveLengthPx(curve));
  const sideX = -SIDE_OFFSET_PX * curve.axis.y;
  const sideY = SIDE_OFFSET_PX * curve.axis.x;
  let support = 0;
  let bestSupport = 0;
  let bestDistancePx = 0;
  for (let distancePx = 1; distancePx <= reachPx; distancePx++) {
    const { x, y } = getCurvePoint(curve, fromPx + sign * distancePx);
    if (x < 0 || y < 0 || x > plane.width - 1 || y > plane.height - 1) break;
    const asymmetry = Math.abs(
      getRidgeSigma(ridges, x + sideX, y + sideY) - getRidgeSigma(ridges, x - sideX, y - sideY),
    );
    const sigma =
      samplePlane(plane, x, y) >= SATURATION_LEVEL
        ? Infinity
        : Math.max(0, getRidgeSigma(ridges, x, y) - ASYMMETRY_PENALTY * asymmetry);
    support += Math.min(sigma, MAX_SUPPORT_SIGMA) - SUPPORT_SIGMA;
    if (support < bestSupport - MAX_SUPPORT_DEFICIT) break;
    if (support <= bestSupport) continue;
    bestSupport = support;
    bestDistancePx = distancePx;
  }
  return bestDistancePx;
}

/** Follows the ridge through `seed` in both directions, alternating extension and refitting. */
export function traceCurve(image: StreakImage, seed: StreakSeed): Curve {
  let curve = fitCenterLine(image, measureCentroids(image, createSeedCurve(seed)));
  for (let step = 0; step < MAX_GROWTH_STEP_COUNT; step++) {
    const backwardPx = measureExtensionPx(image, curve, curve.startPx, -1);
    const forwardPx = measureExtensionPx(image, curve, curve.endPx, 1);
    curve.startPx -= backwardPx;
    curve.endPx += forwardPx;
    curve = fitCenterLine(image, measureCentroids(image, curve));
    if (backwardPx + forwardPx <= 2) break;
  }
  return curve;
}
