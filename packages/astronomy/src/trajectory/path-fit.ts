import { greatest, mean, range, sum } from 'd3-array';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { getDotProduct, normalizeVector, type Vector3 } from '../math/vectors.ts';
import {
  averageEquations,
  eliminateOffset,
  type Equation,
  solveEquations,
} from './least-squares.ts';
import {
  addScaledVector,
  type Approach,
  findApproach,
  getLinePoint,
  getPerpendicularAxes,
  getViewPlaneNormal,
  type Line,
} from './line.ts';
import { getIndependentFraction, type SightLine, type Station } from './station.ts';

const MAX_ITERATION_COUNT = 20;
const END_DISCOUNT_SIGMAS = 2;
/** Iteration stops when every step is below this fraction of its standard deviation. */
const STEP_TOLERANCE_SIGMAS = 0.02;
/** Weight of a station's expected error against its actual misfit (Student's t reweighting). */
const PRIOR_ERROR_WEIGHT = 2;
/** Angle over which the error of a lens calibration changes completely. */
const BIAS_CORRELATION_RAD = 0.5;

/** A line with a slight constant bend: the tangent at the origin, and the curvature per km. */
export interface Path extends Line {
  curvature: Vector3;
}

/** A sight line located on a path. */
export interface PathSample extends Approach {
  station: Station;
  sightLine: SightLine;
  /** Angle by which the sight line misses the path, positive towards `normal`. */
  residualRad: number;
  normal: Vector3;
}

export interface PathFit {
  /** Its origin is the first observed point. */
  path: Path;
  /** `path` displaced by one standard deviation along each of four independent error axes. */
  perturbedPaths: Path[];
  /** One array for each station. */
  samples: PathSample[][];
  first: PathSample;
  last: PathSample;
}

export function getPathPoint(path: Path, distanceKm: number): Vector3 {
  return addScaledVector(getLinePoint(path, distanceKm), path.curvature, distanceKm ** 2 / 2);
}

export function getPathDirection(path: Path, distanceKm: number): Vector3 {
  return normalizeVector(addScaledVector(path.direction, path.curvature, distanceKm));
}

export function locateSightLine(path: Path, station: Station, sightLine: SightLine): PathSample {
  const { directionEcef } = sightLine;
  // Moving the camera against the bend reduces the problem to the straight tangent.
  const estimateKm = findApproach(path, station.positionEcef, directionEcef).distanceKm;
  const cameraEcef = addScaledVector(station.positionEcef, path.curvature, -(estimateKm ** 2) / 2);
  const { distanceKm, rangeKm, kmPerRad } = findApproach(path, cameraEcef, directionEcef);
  const normal = getViewPlaneNormal(path, cameraEcef);
  const residualRad = getDotProduct(directionEcef, normal);
  return { distanceKm, rangeKm, kmPerRad, station, sightLine, residualRad, normal };
}

function locateStation(path: Path, station: Station): PathSample[] {
  return station.sightLines.map((sightLine) => locateSightLine(path, station, sightLine));
}

/** Scatter about the station's mean error: noise, and calibration error that varies along the arc. */
function getPointSigmaRad({ noiseRad, biasRad, arcRad }: Station): number {
  return Math.hypot(noiseRad, biasRad * Math.min(1, arcRad / BIAS_CORRELATION_RAD));
}

/** Standard deviation of the position of `sample` along the path, from its own direction. */
export function getAlongTrackSigmaKm({ kmPerRad, station }: PathSample): number {
  return kmPerRad * Math.hypot(station.noiseRad, station.biasRad);
}

export function getResidualRmsRad(samples: PathSample[]): number {
  return Math.sqrt(mean(samples, ({ residualRad }) => residualRad ** 2) ?? 0);
}

function blendVariance(expectedSigma: number, observedVariance: number): number {
  const blended =
    (PRIOR_ERROR_WEIGHT * expectedSigma ** 2 + observedVariance) / (PRIOR_ERROR_WEIGHT + 1);
  return Math.max(expectedSigma ** 2, blended);
}

/** Linearizes the residuals of `station` in two shifts and two rotations of `path`. */
function createStationEquations(path: Path, station: Station): Equation[] {
  const axes = getPerpendicularAxes(path.direction);
  const equations = locateStation(path, station).map((sample): Equation => {
    const first = getDotProduct(sample.normal, axes[0]) / sample.rangeKm;
    const second = getDotProduct(sample.normal, axes[1]) / sample.rangeKm;
    return {
      terms: [first, second, first * sample.distanceKm, second * sample.distanceKm],
      value: sample.residualRad,
      weight: sample.sightLine.weight,
    };
  });
  const average = averageEquations(equations);
  const scatter =
    sum(equations, ({ value, weight }) => weight * (value - average.value) ** 2) / average.weight;
  const factor =
    getIndependentFraction(equations.length) / blendVariance(getPointSigmaRad(station), scatter);
  for (const equation of equations) equation.weight *= factor;
  return eliminateOffset(equations, Math.sqrt(blendVariance(station.biasRad, average.value ** 2)));
}

function displacePath({ origin, direction, curvature }: Path, step: number[]): Path {
  const axes = getPerpendicularAxes(direction);
  const displace = (vector: Vector3, first: number, second: number): Vector3 =>
    addScaledVector(addScaledVector(vector, axes[0], first), axes[1], second);
  return {
    origin: displace(origin, step[0], step[1]),
    direction: normalizeVector(displace(direction, step[2], step[3])),
    curvature,
  };
}

/** The outermost samples, each discounted by its error so that a head-on view cannot set an end. */
function findEnds(samples: PathSample[]): Pick<PathFit, 'first' | 'last'> {
  const findOutermost = (sign: 1 | -1): PathSample =>
    greatest(
      samples,
      (sample) => sign * sample.distanceKm - END_DISCOUNT_SIGMAS * getAlongTrackSigmaKm(sample),
    ) ?? samples[0];
  return { first: findOutermost(-1), last: findOutermost(1) };
}

function describeFit(fittedPath: Path, covariance: Matrix, stations: Station[]): PathFit {
  const { first } = findEnds(stations.flatMap((station) => locateStation(fittedPath, station)));
  const moveOrigin = (path: Path): Path => ({
    origin: getPathPoint(path, first.distanceKm),
    direction: getPathDirection(path, first.distanceKm),
    curvature: path.curvature,
  });
  const symmetricCovariance = Matrix.add(covariance, covariance.transpose()).div(2);
  const errorAxes = new CholeskyDecomposition(symmetricCovariance).lowerTriangularMatrix;
  const path = moveOrigin(fittedPath);
  const samples = stations.map((station) => locateStation(path, station));
  return {
    path,
    perturbedPaths: range(errorAxes.columns).map((column) =>
      moveOrigin(displacePath(fittedPath, errorAxes.getColumn(column))),
    ),
    samples,
    ...findEnds(samples.flat()),
  };
}

/**
 * Minimizes the weighted angles between all sight lines and the path by Gauss-Newton iteration.
 * Each station has its own scatter and a common pointing error; times play no part.
 */
export function fitPath(stations: Station[], initialPath: Path): PathFit | null {
  let path = initialPath;
  for (let iteration = 1; ; iteration++) {
    const fit = solveEquations(
      stations.flatMap((station) => createStationEquations(path, station)),
    );
    if (!fit) return null;
    path = displacePath(path, fit.coefficients);
    const hasConverged = fit.coefficients.every(
      (step, index) => step ** 2 < STEP_TOLERANCE_SIGMAS ** 2 * fit.covariance.get(index, index),
    );
    if (hasConverged || iteration === MAX_ITERATION_COUNT) {
      return describeFit(path, fit.covariance, stations);
    }
  }
}

/** Standard deviation of `measure` that results from the uncertainty of the fitted path. */
export function propagatePathError(fit: PathFit, measure: (path: Path) => number): number {
  const nominal = measure(fit.path);
  return Math.hypot(...fit.perturbedPaths.map((path) => measure(path) - nominal));
}
