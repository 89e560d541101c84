import type { Vector3 } from '@nightdome/astronomy';
import { getAirTransmission } from './radiometry.ts';

const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** Unit directions in east, north, up, stored by component for the layers' loops. */
export interface DirectionSet {
  count: number;
  east: Float32Array;
  north: Float32Array;
  /** Clamped to the horizon. */
  up: Float32Array;
  airTransmission: Float32Array;
}

/** Linear radiance and cloud transmission for each direction of a `DirectionSet`. */
export interface SkySamples {
  red: Float32Array;
  green: Float32Array;
  blue: Float32Array;
  cloudTransmission: Float32Array;
}

export function createDirectionSet(
  directionsEnu: readonly Vector3[],
  extinctionMag: number,
): DirectionSet {
  const up = new Float32Array(directionsEnu.map((direction) => Math.max(direction[2], 0)));
  return {
    count: directionsEnu.length,
    east: new Float32Array(directionsEnu.map((direction) => direction[0])),
    north: new Float32Array(directionsEnu.map((direction) => direction[1])),
    up,
    airTransmission: up.map((sine) => getAirTransmission(sine, extinctionMag)),
  };
}

export function createSkySamples(count: number): SkySamples {
  return {
    red: new Float32Array(count),
    green: new Float32Array(count),
    blue: new Float32Array(count),
    cloudTransmission: new Float32Array(count).fill(1),
  };
}

/** A Fibonacci lattice of equal solid angles, from the zenith down to the sine `minUp`. */
export function createSkyLattice(count: number, minUp: number): Vector3[] {
  return Array.from({ length: count }, (_, index) => {
    const up = 1 - ((index + 0.5) / count) * (1 - minUp);
    const radius = Math.sqrt(1 - up * up);
    const azimuthRad = index * GOLDEN_ANGLE_RAD;
    return [radius * Math.sin(azimuthRad), radius * Math.cos(azimuthRad), up];
  });
}
