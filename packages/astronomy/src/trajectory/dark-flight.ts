import type { GroundPoint } from '@nightdome/contracts';
import {
  convertEcefToGeodetic,
  convertGeodeticToEcef,
  EARTH_EQUATORIAL_RADIUS_KM,
  type GeodeticPosition,
  getEnuAxes,
} from '../math/geodesy.ts';
import {
  applyMatrix,
  getVectorLength,
  scaleVector,
  subtractVectors,
  transposeMatrix,
  type Vector3,
} from '../math/vectors.ts';
import { convertHorizontalToEnu } from '../sky/directions.ts';
import type { Atmosphere } from './atmosphere.ts';
import { getFreeFallAcceleration } from './earth.ts';
import { interpolateClamped } from './interpolation.ts';
import { addScaledVector } from './line.ts';

/** Drag factor Γ of a meteorite, half the drag coefficient, by Mach number. */
const DRAG_TABLE = {
  machNumbers: [0.2, 0.4, 0.6, 0.8, 1, 1.2, 1.5, 2, 3, 4],
  factors: [0.328, 0.351, 0.389, 0.441, 0.504, 0.552, 0.596, 0.632, 0.618, 0.58],
};
/** Of stony fireballs: the mass at the speed v is the final mass times exp(σ·v² / 2). */
const ABLATION_COEFFICIENT_S2_KM2 = 0.014;
/** A step lasts at most this fraction of the time in which drag would stop the body. */
const MAX_DRAG_PER_STEP = 0.15;
const MAX_STEP_S = 2;
const MAX_STEP_KM = 1;
/** Far above the 3,000 steps of the lightest stone; ends a path that leaves the atmosphere. */
const MAX_STEP_COUNT = 20_000;

/** The last observed point of a fireball, with its motion over the ground. */
export interface TerminalState extends GeodeticPosition {
  speedKmS: number;
  /** Azimuth of the direction of travel. */
  headingDeg: number;
  /** Angle of descent below the horizontal. */
  slopeDeg: number;
  groundElevationM: number;
}

export interface Meteorite {
  /** Mass on the ground. */
  massKg: number;
  densityKgM3: number;
  /** Cross-section divided by volume^(2/3); 1.21 for a sphere. */
  shapeFactor: number;
}

/** An ordinary chondrite with rounded edges, between a sphere and a tumbling cube (1.5). */
export const TYPICAL_STONE = { densityKgM3: 3500, shapeFactor: 1.4 };

/** Cross-section per mass, the only property of a meteorite that its flight depends on. */
export function getAreaToMassM2Kg({ massKg, densityKgM3, shapeFactor }: Meteorite): number {
  return shapeFactor / Math.cbrt(massKg * densityKgM3 ** 2);
}

/**
 * Integrates drag, ablation, wind, gravity and the Coriolis force with the midpoint method.
 * Returns the point of impact, or null for a body that does not come down.
 */
export function simulateDarkFlight(
  state: TerminalState,
  areaToMassM2Kg: number,
  atmosphere: Atmosphere,
): GroundPoint | null {
  const enuAxes = getEnuAxes(state);
  const ecefFromEnu = transposeMatrix(enuAxes);
  const heading = convertHorizontalToEnu({
    azimuthDeg: state.headingDeg,
    altitudeDeg: -state.slopeDeg,
  });
  // Positions are relative to the centre of the sphere that touches the ellipsoid below `state`,
  // so that gravity follows the local vertical and a height is one square root.
  let position = scaleVector(enuAxes[2], EARTH_EQUATORIAL_RADIUS_KM + state.heightKm);
  let velocity = scaleVector(applyMatrix(ecefFromEnu, heading), state.speedKmS);
  const centerEcef = subtractVectors(convertGeodeticToEcef(state), position);
  const getClearanceKm = (point: Vector3): number =>
    getVectorLength(point) - EARTH_EQUATORIAL_RADIUS_KM - state.groundElevationM / 1000;

  const getForces = (
    point: Vector3,
    motion: Vector3,
  ): { acceleration: Vector3; dragPerS: number } => {
    const air = atmosphere(getVectorLength(point) - EARTH_EQUATORIAL_RADIUS_KM);
    const airVelocity = addScaledVector(motion, applyMatrix(ecefFromEnu, air.windEnu), -1 / 1000);
    const airspeedKmS = getVectorLength(airVelocity);
    const machNumber = (1000 * airspeedKmS) / air.soundSpeedMS;
    const dragPerS =
      interpolateClamped(DRAG_TABLE.machNumbers, DRAG_TABLE.factors, machNumber) *
      areaToMassM2Kg *
      Math.exp((-ABLATION_COEFFICIENT_S2_KM2 * airspeedKmS ** 2) / 6) *
      air.densityKgM3 *
      (1000 * airspeedKmS);
    const acceleration = addScaledVector(
      getFreeFallAcceleration(point, motion),
      airVelocity,
      -dragPerS,
    );
    return { acceleration, dragPerS };
  };

  for (let step = 0; step < MAX_STEP_COUNT; step++) {
    const { acceleration, dragPerS } = getForces(position, velocity);
    const stepS = Math.min(
      MAX_STEP_S,
      MAX_DRAG_PER_STEP / dragPerS,
      MAX_STEP_KM / getVectorLength(velocity),
    );
    const midVelocity = addScaledVector(velocity, acceleration, stepS / 2);
    const midForces = getForces(addScaledVector(position, velocity, stepS / 2), midVelocity);
    const nextPosition = addScaledVector(position, midVelocity, stepS);
    if (getClearanceKm(nextPosition) <= 0) {
      const fraction = 1 / (1 - getClearanceKm(nextPosition) / getClearanceKm(position));
      const impact = addScaledVector(position, midVelocity, fraction * stepS);
      const { lat, lon } = convertEcefToGeodetic(addScaledVector(centerEcef, impact, 1));
      return { lat, lon };
    }
    position = nextPosition;
    velocity = addScaledVector(velocity, midForces.acceleration, stepS);
  }
  return null;
}
