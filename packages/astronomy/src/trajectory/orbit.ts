import {
  DAY_MS,
  type FireballSolution,
  type MeteoroidOrbit,
  SECOND_MS,
} from '@nightdome/contracts';
import {
  Body,
  HelioState,
  KM_PER_AU,
  MakeTime,
  MassProduct,
  Rotation_EQD_EQJ,
  Rotation_EQJ_ECL,
  type RotationMatrix,
  SiderealTime,
} from 'astronomy-engine';
import { DEGREES_PER_RADIAN, normalizeDegrees, subtractDegrees } from '../math/angles.ts';
import {
  addVectors,
  applyMatrix,
  getCrossProduct,
  getDotProduct,
  getSeparationDeg,
  getVectorLength,
  type Matrix3,
  normalizeVector,
  rotateVector,
  scaleVector,
  subtractVectors,
  transposeMatrix,
  type Vector3,
} from '../math/vectors.ts';
import { convertVectorToEquatorial, type EquatorialDirection } from '../sky/directions.ts';
import { EARTH_GM_KM3_S2 } from './earth.ts';

const AU_PER_DAY_PER_KM_S = DAY_MS / SECOND_MS / KM_PER_AU;
/** Errors are propagated with this fraction of a standard deviation, to stay in the linear range. */
const DIFFERENCE_STEP = 0.01;

/** Position (km) and inertial velocity (km/s), on the Earth-fixed axes of the instant `timeMs`. */
export interface EntryState {
  timeMs: number;
  positionEcef: Vector3;
  velocity: Vector3;
}

export interface OrbitSolution {
  geocentricRadiant: NonNullable<FireballSolution['geocentricRadiant']>;
  orbit: MeteoroidOrbit;
  sigmas: MeteoroidOrbit;
}

function applyRotation({ rot }: RotationMatrix, vector: Vector3): Vector3 {
  // astronomy-engine stores columns first.
  return applyMatrix(transposeMatrix(rot as unknown as Matrix3), vector);
}

function createJ2000Rotation(timeMs: number): (vectorEcef: Vector3) => Vector3 {
  const time = MakeTime(new Date(timeMs));
  const siderealAngleRad = (SiderealTime(time) * Math.PI) / 12;
  const precession = Rotation_EQD_EQJ(time);
  return (vector) => applyRotation(precession, rotateVector(vector, [0, 0, 1], siderealAngleRad));
}

/** The J2000 direction opposite to `velocity`, which is given on the Earth-fixed axes. */
export function getRadiant(velocity: Vector3, timeMs: number): EquatorialDirection {
  return convertVectorToEquatorial(createJ2000Rotation(timeMs)(scaleVector(velocity, -1)));
}

/** Velocity on the incoming asymptote of the geocentric hyperbola; null below the escape speed. */
function removeEarthGravity(position: Vector3, velocity: Vector3): Vector3 | null {
  const speed = getVectorLength(velocity);
  const excessSpeed = Math.sqrt(speed ** 2 - (2 * EARTH_GM_KM3_S2) / getVectorLength(position));
  if (!(excessSpeed > 0)) return null;
  const zenithAngleRad = Math.PI - getSeparationDeg(position, velocity) / DEGREES_PER_RADIAN;
  const attractionRad =
    2 * Math.atan(((speed - excessSpeed) / (speed + excessSpeed)) * Math.tan(zenithAngleRad / 2));
  const axis = normalizeVector(getCrossProduct(velocity, position));
  const direction = attractionRad > 0 ? rotateVector(velocity, axis, attractionRad) : velocity;
  return scaleVector(direction, excessSpeed / speed);
}

/** Elements from a heliocentric ecliptic state in AU and AU per day. */
function convertStateToElements(position: Vector3, velocity: Vector3): MeteoroidOrbit {
  const sunGm = MassProduct(Body.Sun);
  const momentum = getCrossProduct(position, velocity);
  const node: Vector3 = [-momentum[1], momentum[0], 0];
  const eccentricityVector = subtractVectors(
    scaleVector(getCrossProduct(velocity, momentum), 1 / sunGm),
    normalizeVector(position),
  );
  const eccentricity = getVectorLength(eccentricityVector);
  const perihelionAu = getDotProduct(momentum, momentum) / sunGm / (1 + eccentricity);
  const argumentRad = Math.atan2(
    getDotProduct(getCrossProduct(node, eccentricityVector), normalizeVector(momentum)),
    getDotProduct(node, eccentricityVector),
  );
  return {
    semiMajorAxisAu: perihelionAu / (1 - eccentricity),
    eccentricity,
    perihelionAu,
    inclinationDeg: getSeparationDeg(momentum, [0, 0, 1]),
    argumentOfPerihelionDeg: normalizeDegrees(argumentRad * DEGREES_PER_RADIAN),
    ascendingNodeDeg: normalizeDegrees(Math.atan2(node[1], node[0]) * DEGREES_PER_RADIAN),
  };
}

function getElementSigmas(orbit: MeteoroidOrbit, variants: MeteoroidOrbit[]): MeteoroidOrbit {
  const sigmas = { ...orbit };
  for (const name of Object.keys(orbit) as (keyof MeteoroidOrbit)[]) {
    const differences = variants.map((variant) =>
      name.endsWith('Deg')
        ? subtractDegrees(variant[name], orbit[name])
        : variant[name] - orbit[name],
    );
    sigmas[name] = Math.hypot(...differences) / DIFFERENCE_STEP;
  }
  return sigmas;
}

/**
 * The orbit before the encounter, by patched conics. `velocityErrors` are independent errors of
 * one standard deviation. Returns null for a body bound to the Earth, such as a re-entering satellite.
 */
export function computeMeteoroidOrbit(
  { timeMs, positionEcef, velocity }: EntryState,
  velocityErrors: Vector3[],
): OrbitSolution | null {
  const geocentricVelocity = removeEarthGravity(positionEcef, velocity);
  if (!geocentricVelocity) return null;
  const rotateToJ2000 = createJ2000Rotation(timeMs);
  const { x, y, z, vx, vy, vz } = HelioState(Body.Earth, new Date(timeMs));
  const addToEarth = (earth: Vector3, vector: Vector3, factor: number): Vector3 =>
    applyRotation(
      Rotation_EQJ_ECL(),
      addVectors(earth, rotateToJ2000(scaleVector(vector, factor))),
    );
  const getElements = (asymptote: Vector3): MeteoroidOrbit =>
    convertStateToElements(
      addToEarth([x, y, z], positionEcef, 1 / KM_PER_AU),
      addToEarth([vx, vy, vz], asymptote, AU_PER_DAY_PER_KM_S),
    );

  const orbit = getElements(geocentricVelocity);
  const variants = velocityErrors.map((error) => {
    const variedVelocity = addVectors(velocity, scaleVector(error, DIFFERENCE_STEP));
    return getElements(removeEarthGravity(positionEcef, variedVelocity) ?? [0, 0, 0]);
  });
  return {
    geocentricRadiant: {
      ...getRadiant(geocentricVelocity, timeMs),
      speedKmS: getVectorLength(geocentricVelocity),
    },
    orbit,
    sigmas: getElementSigmas(orbit, variants),
  };
}
