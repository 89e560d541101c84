import type { HorizontalDirection } from '@nightdome/contracts';
import { DEGREES_PER_RADIAN, normalizeDegrees, RADIANS_PER_DEGREE } from '../math/angles.ts';
import type { Vector3 } from '../math/vectors.ts';

/** Right ascension and declination in the J2000 frame. */
export interface EquatorialDirection {
  raDeg: number;
  decDeg: number;
}

/** Unit vector with x towards the equinox and z towards the north celestial pole. */
export function convertEquatorialToVector({ raDeg, decDeg }: EquatorialDirection): Vector3 {
  const raRad = raDeg * RADIANS_PER_DEGREE;
  const decRad = decDeg * RADIANS_PER_DEGREE;
  return [Math.cos(decRad) * Math.cos(raRad), Math.cos(decRad) * Math.sin(raRad), Math.sin(decRad)];
}

export function convertVectorToEquatorial([x, y, z]: Vector3): EquatorialDirection {
  return {
    raDeg: normalizeDegrees(Math.atan2(y, x) * DEGREES_PER_RADIAN),
    decDeg: Math.atan2(z, Math.sqrt(x * x + y * y)) * DEGREES_PER_RADIAN,
  };
}

/** Unit vector in the local east, north, up (ENU) frame. */
export function convertHorizontalToEnu({ azimuthDeg, altitudeDeg }: HorizontalDirection): Vector3 {
  const northEastUp = convertEquatorialToVector({ raDeg: azimuthDeg, decDeg: altitudeDeg });
  return [northEastUp[1], northEastUp[0], northEastUp[2]];
}

export function convertEnuToHorizontal([east, north, up]: Vector3): HorizontalDirection {
  const { raDeg, decDeg } = convertVectorToEquatorial([north, east, up]);
  return { azimuthDeg: raDeg, altitudeDeg: decDeg };
}
