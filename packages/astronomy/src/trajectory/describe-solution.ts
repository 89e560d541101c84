import type { FireballSolution } from '@nightdome/contracts';
import { max, median, range } from 'd3-array';
import { convertEcefToGeodetic, type GeodeticPosition, getEnuAxes } from '../math/geodesy.ts';
import {
  applyMatrix,
  getCrossProduct,
  getSeparationDeg,
  getVectorLength,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vectors.ts';
import { convertEnuToHorizontal } from '../sky/directions.ts';
import type { WindLevel } from './atmosphere.ts';
import { EARTH_ROTATION_ECEF } from './earth.ts';
import { predictFall } from './fall-area.ts';
import { addScaledVector } from './line.ts';
import type { MotionFit, SpeedEstimate } from './motion-fit.ts';
import { computeMeteoroidOrbit, getRadiant, type OrbitSolution } from './orbit.ts';
import {
  getAlongTrackSigmaKm,
  getPathDirection,
  getPathPoint,
  locateSightLine,
  type Path,
  type PathFit,
  type PathSample,
  propagatePathError,
} from './path-fit.ts';

const TRACK_POINT_COUNT = 11;
/** The end speed counts as measured when its error and its extrapolation are below these. */
const MAX_END_SPEED_RELATIVE_SIGMA = 0.3;
const MAX_UNTIMED_END_FRACTION = 0.1;

function getPosition(path: Path, distanceKm: number): GeodeticPosition {
  return convertEcefToGeodetic(getPathPoint(path, distanceKm));
}

function getCourse(path: Path, distanceKm: number): { headingDeg: number; slopeDeg: number } {
  const { azimuthDeg, altitudeDeg } = convertEnuToHorizontal(
    applyMatrix(getEnuAxes(getPosition(path, distanceKm)), getPathDirection(path, distanceKm)),
  );
  return { headingDeg: azimuthDeg, slopeDeg: -altitudeDeg };
}

function getSampleDistanceKm(path: Path, { station, sightLine }: PathSample): number {
  return locateSightLine(path, station, sightLine).distanceKm;
}

/** Standard deviation of a coordinate of the point where `sample` meets the path. */
function getCoordinateSigmaKm(
  fit: PathFit,
  sample: PathSample,
  getCoordinateKm: (positionEcef: Vector3) => number,
): number {
  const measure = (path: Path, shiftKm = 0): number =>
    getCoordinateKm(getPathPoint(path, getSampleDistanceKm(path, sample) + shiftKm));
  const pointingErrorKm = measure(fit.path, getAlongTrackSigmaKm(sample)) - measure(fit.path);
  return Math.hypot(propagatePathError(fit, measure), pointingErrorKm);
}

export function getHeightSigmaKm(fit: PathFit, sample: PathSample): number {
  return getCoordinateSigmaKm(fit, sample, (position) => convertEcefToGeodetic(position).heightKm);
}

/** Adds the error of the path's length, which scales every speed, to the error of the timing. */
function addScaleError(fit: PathFit, { speedKmS, sigmaKmS }: SpeedEstimate): SpeedEstimate {
  const lengthSigmaKm = propagatePathError(
    fit,
    (path) => getSampleDistanceKm(path, fit.last) - getSampleDistanceKm(path, fit.first),
  );
  return {
    speedKmS,
    sigmaKmS: Math.hypot(sigmaKmS, (speedKmS * lengthSigmaKm) / fit.last.distanceKm),
  };
}

function getEndSpeed(fit: PathFit, motion: MotionFit): SpeedEstimate | null {
  const speed = addScaleError(fit, motion.final);
  const lastTimedKm = max(fit.samples.flat(), ({ sightLine, distanceKm }) =>
    sightLine.timeMs === null ? null : distanceKm,
  );
  const isMeasured =
    (lastTimedKm ?? 0) >= (1 - MAX_UNTIMED_END_FRACTION) * fit.last.distanceKm &&
    speed.sigmaKmS <= MAX_END_SPEED_RELATIVE_SIGMA * speed.speedKmS;
  return isMeasured ? speed : null;
}

function getInertialVelocity({ origin, direction }: Path, groundSpeedKmS: number): Vector3 {
  return addScaledVector(getCrossProduct(EARTH_ROTATION_ECEF, origin), direction, groundSpeedKmS);
}

function solveOrbit(fit: PathFit, speed: SpeedEstimate, timeMs: number): OrbitSolution | null {
  const velocity = getInertialVelocity(fit.path, speed.speedKmS);
  return computeMeteoroidOrbit({ timeMs, positionEcef: fit.path.origin, velocity }, [
    scaleVector(fit.path.direction, speed.sigmaKmS),
    ...fit.perturbedPaths.map((path) =>
      subtractVectors(getInertialVelocity(path, speed.speedKmS), velocity),
    ),
  ]);
}

/** Derives the reported figures and their uncertainties from the fitted path and motion. */
export function describeSolution(
  fit: PathFit,
  motion: MotionFit | null,
  timeMs: number,
  windProfile: WindLevel[] | null,
): FireballSolution {
  const { path, first, last } = fit;
  const lengthKm = last.distanceKm;
  const track = range(TRACK_POINT_COUNT).map((index) =>
    getPosition(path, (lengthKm * index) / (TRACK_POINT_COUNT - 1)),
  );
  const end = track[TRACK_POINT_COUNT - 1];
  const speed = motion && addScaleError(fit, motion.initial);
  const endSpeed = motion && getEndSpeed(fit, motion);
  const velocity = speed && getInertialVelocity(path, speed.speedKmS);
  const orbitSolution = speed && solveOrbit(fit, speed, timeMs);
  return {
    track,
    startHeightKm: track[0].heightKm,
    endHeightKm: end.heightKm,
    lengthKm,
    ...getCourse(path, 0),
    speedKmS: velocity && getVectorLength(velocity),
    endSpeedKmS: endSpeed?.speedKmS ?? null,
    durationS: motion?.durationS ?? null,
    radiant: getRadiant(velocity ?? path.direction, timeMs),
    geocentricRadiant: orbitSolution?.geocentricRadiant ?? null,
    orbit: orbitSolution?.orbit ?? null,
    uncertainty: {
      startHeightKm: getHeightSigmaKm(fit, first),
      endHeightKm: getHeightSigmaKm(fit, last),
      radiantDeg: propagatePathError(fit, ({ direction }) =>
        getSeparationDeg(direction, path.direction),
      ),
      speedKmS: speed?.sigmaKmS ?? null,
      endSpeedKmS: endSpeed?.sigmaKmS ?? null,
      orbit: orbitSolution?.sigmas ?? null,
    },
    ...predictFall({
      ...end,
      ...getCourse(path, lengthKm),
      // There is no terrain model; the cameras stand in the same region.
      groundElevationM:
        median(fit.samples, ([{ station }]) => station.observation.site.elevationM) ?? 0,
      speed: endSpeed,
      positionSigmaKm: Math.hypot(
        ...range(3).map((axis) => getCoordinateSigmaKm(fit, last, (position) => position[axis])),
      ),
      windProfile,
    }),
  };
}
