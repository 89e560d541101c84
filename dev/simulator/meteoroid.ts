/**
 * A meteoroid with drag, ablation and gravity, and the sight lines that a camera measures of it.
 * It is integrated in the inertial frame, so that it shares no approximation with the solver.
 */
import {
  addVectors,
  applyMatrix,
  convertEcefToGeodetic,
  convertEnuToHorizontal,
  convertGeodeticToEcef,
  convertHorizontalToEnu,
  type GeodeticPosition,
  getCrossProduct,
  getEnuAxes,
  getEnuOffsetKm,
  getVectorLength,
  type MeteorObservation,
  normalizeVector,
  RADIANS_PER_DEGREE,
  rotateVector,
  scaleVector,
  subtractVectors,
  transposeMatrix,
  type Vector3,
} from '@nightdome/astronomy';
import { SECOND_MS, type Site } from '@nightdome/contracts';
import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

const STEP_MS = 2;
const MAX_DURATION_MS = 30 * SECOND_MS;
const MIN_LUMINOUS_SPEED_KM_S = 3;
const EARTH_ROTATION_RAD_S = 7.292115e-5;
const EARTH_GM_KM3_S2 = 398_600.44;
const SURFACE_DENSITY_KG_M3 = 1.3;
const SCALE_HEIGHT_KM = 7;
const ABLATION_COEFFICIENT_S2_KM2 = 0.014;

export interface MeteoroidOptions {
  startMs: number;
  start: GeodeticPosition;
  headingDeg: number;
  slopeDeg: number;
  groundSpeedKmS: number;
  /** The flight ends here, or higher if the body becomes too slow to glow. */
  endHeightKm: number;
  /** Drag factor times cross-section per mass. The default is that of a 20 kg stone. */
  dragM2Kg?: number;
}

export interface Meteoroid {
  startMs: number;
  /** One for each integration step. */
  positionsEcef: Vector3[];
  start: GeodeticPosition;
  end: GeodeticPosition;
  inertialSpeedKmS: number;
  endSpeedKmS: number;
}

export interface ViewOptions {
  noiseDeg?: number;
  frameIntervalMs?: number;
  /** The camera's clock minus true time. */
  clockErrorMs?: number;
  isTimed?: boolean;
  /** The part of the flight's duration that the camera sees. */
  fractions?: [number, number];
  seed?: number;
}

export function simulateMeteoroid(options: MeteoroidOptions): Meteoroid {
  const {
    startMs,
    start,
    headingDeg,
    slopeDeg,
    groundSpeedKmS,
    endHeightKm,
    dragM2Kg = 0.0015,
  } = options;
  const stepS = STEP_MS / SECOND_MS;
  const getAirVelocity = (point: Vector3): Vector3 =>
    getCrossProduct([0, 0, EARTH_ROTATION_RAD_S], point);
  const heading = applyMatrix(
    transposeMatrix(getEnuAxes(start)),
    convertHorizontalToEnu({ azimuthDeg: headingDeg, altitudeDeg: -slopeDeg }),
  );
  let position = convertGeodeticToEcef(start);
  let velocity = addVectors(scaleVector(heading, groundSpeedKmS), getAirVelocity(position));
  const inertialSpeedKmS = getVectorLength(velocity);
  const positionsEcef: Vector3[] = [];

  for (let elapsedMs = 0; ; elapsedMs += STEP_MS) {
    const positionEcef = rotateVector(
      position,
      [0, 0, 1],
      (-EARTH_ROTATION_RAD_S * elapsedMs) / SECOND_MS,
    );
    positionsEcef.push(positionEcef);
    const end = convertEcefToGeodetic(positionEcef);
    const relativeVelocity = subtractVectors(velocity, getAirVelocity(position));
    const speedKmS = getVectorLength(relativeVelocity);
    if (
      end.heightKm <= endHeightKm ||
      speedKmS < MIN_LUMINOUS_SPEED_KM_S ||
      elapsedMs >= MAX_DURATION_MS
    ) {
      return { startMs, positionsEcef, start, end, inertialSpeedKmS, endSpeedKmS: speedKmS };
    }
    const densityKgM3 = SURFACE_DENSITY_KG_M3 * Math.exp(-end.heightKm / SCALE_HEIGHT_KM);
    const shrinkFactor = Math.exp(
      (ABLATION_COEFFICIENT_S2_KM2 * (groundSpeedKmS ** 2 - speedKmS ** 2)) / 6,
    );
    const acceleration = addVectors(
      scaleVector(position, -EARTH_GM_KM3_S2 / getVectorLength(position) ** 3),
      scaleVector(relativeVelocity, -dragM2Kg * shrinkFactor * densityKgM3 * speedKmS * 1000),
    );
    velocity = addVectors(velocity, scaleVector(acceleration, stepS));
    position = addVectors(position, scaleVector(velocity, stepS));
  }
}

export function observeMeteoroid(
  { startMs, positionsEcef }: Meteoroid,
  site: Site,
  options: ViewOptions = {},
): MeteorObservation {
  const {
    noiseDeg = 0,
    frameIntervalMs = 40,
    clockErrorMs = 0,
    isTimed = true,
    fractions = [0, 1],
    seed = 1,
  } = options;
  const sampleNoise = randomNormal.source(randomLcg(seed))(0, noiseDeg * RADIANS_PER_DEGREE);
  const [firstIndex, lastIndex] = fractions.map((fraction) =>
    Math.round(fraction * (positionsEcef.length - 1)),
  );
  const getTimeMs = (index: number): number => startMs + clockErrorMs + index * STEP_MS;
  const indices = [
    ...range(firstIndex, lastIndex, Math.round(frameIntervalMs / STEP_MS)),
    lastIndex,
  ];
  return {
    stationId: `${site.lat.toFixed(3)}_${site.lon.toFixed(3)}`,
    site,
    startMs: getTimeMs(firstIndex),
    endMs: getTimeMs(lastIndex),
    calibrationRmsDeg: noiseDeg || null,
    points: indices.map((index) => {
      const direction = normalizeVector(getEnuOffsetKm(site, positionsEcef[index]));
      return {
        ...convertEnuToHorizontal(
          addVectors(direction, [sampleNoise(), sampleNoise(), sampleNoise()]),
        ),
        timeMs: isTimed ? getTimeMs(index) : null,
      };
    }),
  };
}
