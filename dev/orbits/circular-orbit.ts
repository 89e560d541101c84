import {
  EARTH_GRAVITATIONAL_PARAMETER_KM3_S2,
  type ElementSet,
  normalizeDegrees,
} from '@nightdome/astronomy';
import { DAY_MS, formatTimestamp, SECOND_MS } from '@nightdome/contracts';

export interface CircularOrbit {
  name: string;
  noradId: number;
  epochMs: number;
  radiusKm: number;
  inclinationDeg: number;
  nodeDeg: number;
  /** Angle from the ascending node to the object at the epoch. */
  phaseDeg: number;
}

export function createCircularElements(orbit: CircularOrbit): ElementSet {
  const meanMotionRadS = Math.sqrt(EARTH_GRAVITATIONAL_PARAMETER_KM3_S2 / orbit.radiusKm ** 3);
  return {
    OBJECT_NAME: orbit.name,
    NORAD_CAT_ID: orbit.noradId,
    EPOCH: formatTimestamp(orbit.epochMs),
    MEAN_MOTION: (meanMotionRadS * DAY_MS) / SECOND_MS / (2 * Math.PI),
    ECCENTRICITY: 0.0001,
    INCLINATION: orbit.inclinationDeg,
    RA_OF_ASC_NODE: normalizeDegrees(orbit.nodeDeg),
    ARG_OF_PERICENTER: 0,
    MEAN_ANOMALY: normalizeDegrees(orbit.phaseDeg),
    BSTAR: 0,
  };
}
