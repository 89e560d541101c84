import { extent, mean, range, sum } from 'd3-array';
import { RADIANS_PER_DEGREE } from '../math/angles.ts';
import { convertSiteToEcef, getEnuAxes } from '../math/geodesy.ts';
import {
  addVectors,
  applyMatrix,
  getCrossProduct,
  getDotProduct,
  getVectorLength,
  normalizeVector,
  rotateVector,
  transposeMatrix,
  type Vector3,
} from '../math/vectors.ts';
import { convertHorizontalToEnu } from '../sky/directions.ts';
import { estimateRobustSigma, getOutlierWeight, solveEquations } from './least-squares.ts';
import { addScaledVector, getPerpendicularAxes } from './line.ts';
import type { MeteorObservation } from './observation.ts';

/** Typical of the video networks whose files state no calibration error. */
const DEFAULT_CALIBRATION_RMS_DEG = 0.02;
const MIN_CALIBRATION_RMS_DEG = 0.002;
/** A point is discarded when it misses the great circle by more than both of these. */
const MIN_DISCARD_ANGLE_RAD = 0.5 * RADIANS_PER_DEGREE;
const MIN_DISCARD_SIGMAS = 6;
/** With fewer points, no majority identifies an outlier. */
const MIN_ROBUST_POINT_COUNT = 5;
/** Errors of neighbouring points are correlated, so more points than this add no information. */
const MAX_INDEPENDENT_POINT_COUNT = 30;
/** A shorter arc does not define a plane. */
const MIN_ARC_RAD = 0.05 * RADIANS_PER_DEGREE;
const PLANE_CANDIDATE_COUNT = 9;
const PLANE_ITERATION_COUNT = 3;

export interface SightLine {
  directionEcef: Vector3;
  timeMs: number | null;
  /** 1, or less for an outlier. */
  weight: number;
}

/** An observation in the Earth-fixed frame, with the plane through the camera and its track. */
export interface Station<Observation extends MeteorObservation = MeteorObservation> {
  observation: Observation;
  positionEcef: Vector3;
  sightLines: SightLine[];
  planeNormal: Vector3;
  /** Outermost directions within the plane, in time order if `isTimed`. */
  endDirections: [Vector3, Vector3];
  isTimed: boolean;
  arcRad: number;
  /** Scatter of single points. */
  noiseRad: number;
  /** Expected error that all points share. */
  biasRad: number;
}

/** Factor that limits the total weight of `pointCount` points from one camera. */
export function getIndependentFraction(pointCount: number): number {
  return Math.min(1, MAX_INDEPENDENT_POINT_COUNT / pointCount);
}

function getPlaneResiduals(sightLines: SightLine[], normal: Vector3): number[] {
  return sightLines.map(({ directionEcef }) => getDotProduct(directionEcef, normal));
}

/** Least median of squares over planes through pairs of distant points. */
function findInitialPlane(sightLines: SightLine[]): { normal: Vector3; sigmaRad: number } | null {
  const count = sightLines.length;
  let best = null;
  for (const index of range(0, count, Math.ceil(count / PLANE_CANDIDATE_COUNT))) {
    const partner = sightLines[(index + Math.floor(count / 2)) % count];
    const product = getCrossProduct(sightLines[index].directionEcef, partner.directionEcef);
    if (getVectorLength(product) < MIN_ARC_RAD / 4) continue;
    const normal = normalizeVector(product);
    const sigmaRad = estimateRobustSigma(getPlaneResiduals(sightLines, normal));
    if (!best || sigmaRad < best.sigmaRad) best = { normal, sigmaRad };
  }
  return best;
}

function refinePlaneNormal(sightLines: SightLine[], normal: Vector3): Vector3 {
  const axes = getPerpendicularAxes(normal);
  const fit = solveEquations(
    sightLines.map(({ directionEcef, weight }) => ({
      terms: axes.map((axis) => getDotProduct(directionEcef, axis)),
      value: -getDotProduct(directionEcef, normal),
      weight,
    })),
  );
  const [first, second] = fit?.coefficients ?? [0, 0];
  return normalizeVector(addScaledVector(addScaledVector(normal, axes[0], first), axes[1], second));
}

function fitPlane(
  allSightLines: SightLine[],
  biasRad: number,
): Pick<Station, 'sightLines' | 'planeNormal' | 'noiseRad'> | null {
  const initial = findInitialPlane(allSightLines);
  if (!initial) return null;
  const limitRad =
    allSightLines.length < MIN_ROBUST_POINT_COUNT
      ? Infinity
      : Math.max(MIN_DISCARD_ANGLE_RAD, MIN_DISCARD_SIGMAS * Math.max(initial.sigmaRad, biasRad));
  let planeNormal = initial.normal;
  let sightLines = allSightLines.filter(
    ({ directionEcef }) => Math.abs(getDotProduct(directionEcef, initial.normal)) <= limitRad,
  );
  let noiseRad = biasRad;
  for (let iteration = 0; iteration < PLANE_ITERATION_COUNT; iteration++) {
    planeNormal = refinePlaneNormal(sightLines, planeNormal);
    const residuals = getPlaneResiduals(sightLines, planeNormal);
    // The plane uses two degrees of freedom; `biasRad` counts as one more sample of the noise.
    const squareSum = sum(sightLines, ({ weight }, index) => weight * residuals[index] ** 2);
    noiseRad = Math.sqrt((squareSum + biasRad ** 2) / (sightLines.length - 1));
    sightLines = sightLines.map(({ directionEcef, timeMs }, index) => ({
      directionEcef,
      timeMs,
      weight: getOutlierWeight(residuals[index], noiseRad),
    }));
  }
  return { sightLines, planeNormal, noiseRad };
}

function measureArc(
  sightLines: SightLine[],
  planeNormal: Vector3,
): Pick<Station, 'endDirections' | 'isTimed' | 'arcRad'> {
  const directions = sightLines.map(({ directionEcef }) => directionEcef);
  const tangent = normalizeVector(getCrossProduct(planeNormal, directions.reduce(addVectors)));
  const center = getCrossProduct(tangent, planeNormal);
  const anglesRad = directions.map((direction) =>
    Math.atan2(getDotProduct(direction, tangent), getDotProduct(direction, center)),
  );
  const [minRad = 0, maxRad = 0] = extent(anglesRad);
  const [firstMs = 0, lastMs = 0] = extent(sightLines, ({ timeMs }) => timeMs);
  const meanMs = mean(sightLines, ({ timeMs }) => timeMs) ?? 0;
  const trend = sum(
    sightLines,
    ({ timeMs }, index) => ((timeMs ?? meanMs) - meanMs) * anglesRad[index],
  );
  const [startRad, endRad] = trend < 0 ? [maxRad, minRad] : [minRad, maxRad];
  return {
    endDirections: [
      rotateVector(center, planeNormal, startRad),
      rotateVector(center, planeNormal, endRad),
    ],
    isTimed: lastMs > firstMs,
    arcRad: maxRad - minRad,
  };
}

/** Returns null when the points of `observation` do not span an arc. */
export function createStation<Observation extends MeteorObservation>(
  observation: Observation,
): Station<Observation> | null {
  const { site, points, calibrationRmsDeg } = observation;
  const ecefFromEnu = transposeMatrix(getEnuAxes(site));
  const biasRad =
    Math.max(calibrationRmsDeg ?? DEFAULT_CALIBRATION_RMS_DEG, MIN_CALIBRATION_RMS_DEG) *
    RADIANS_PER_DEGREE;
  const plane = fitPlane(
    points.map((point) => ({
      directionEcef: applyMatrix(ecefFromEnu, convertHorizontalToEnu(point)),
      timeMs: point.timeMs,
      weight: 1,
    })),
    biasRad,
  );
  if (!plane) return null;
  const arc = measureArc(plane.sightLines, plane.planeNormal);
  if (!(arc.arcRad >= MIN_ARC_RAD)) return null;
  return {
    observation,
    positionEcef: convertSiteToEcef(site),
    biasRad: Math.max(biasRad, plane.noiseRad),
    ...plane,
    ...arc,
  };
}
