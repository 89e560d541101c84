import {
  createSkyTransform,
  getCameraAxes,
  getSeparationDeg,
  type Vector3,
} from '@nightdome/astronomy';
import { type CalibrationDiagnosis, HOUR_MS, type LensModel } from '@nightdome/contracts';
import { least, range } from 'd3-array';
import type { Observation } from './sky-stars.ts';

/**
 * A wrong site or time rotates the sky, which looks exactly like a tilted camera. A larger tilt is
 * therefore refused, and a smaller one is blamed on a mistake only if that levels the camera.
 */
const MAX_TILT_DEG = 15;
const MIN_SUSPICIOUS_TILT_DEG = 7;
const MAX_CORRECTED_TILT_DEG = 10;
const MAX_CORRECTED_TILT_SHARE = 0.3;
/** There are 23 clock offsets but one flipped sign, so the sign wins when they fit equally. */
const CLOCK_PENALTY_DEG = 1;

/** A common setup mistake, with the observation that would be true under it. */
export interface SetupMistake {
  diagnosis: CalibrationDiagnosis;
  observation: Observation;
}

export interface SetupAssessment {
  /** Whether the stated site and time can be true. */
  isPlausible: boolean;
  diagnosis: CalibrationDiagnosis | null;
}

export function listSetupMistakes({ site, timeMs }: Observation): SetupMistake[] {
  const clockMistakes = range(-11, 13)
    .filter((offsetHours) => offsetHours !== 0)
    .sort((a, b) => Math.abs(a) - Math.abs(b))
    .map((offsetHours): SetupMistake => ({
      diagnosis: { code: 'clockOffset', offsetHours },
      observation: { site, timeMs: timeMs - offsetHours * HOUR_MS },
    }));
  return [
    {
      diagnosis: { code: 'longitudeFlipped' },
      observation: { site: { ...site, lon: -site.lon }, timeMs },
    },
    {
      diagnosis: { code: 'latitudeFlipped' },
      observation: { site: { ...site, lat: -site.lat }, timeMs },
    },
    ...clockMistakes,
  ];
}

export function getZenithJ2000({ site, timeMs }: Observation): Vector3 {
  return createSkyTransform(site, timeMs).convertTrueEnuToJ2000([0, 0, 1]);
}

/** Judges the `stated` observation by a `lens` that was solved against the sky of `solved`. */
export function assessSetup(
  stated: Observation,
  solved: Observation,
  lens: LensModel,
): SetupAssessment {
  const transform = createSkyTransform(solved.site, solved.timeMs);
  const axisJ2000 = transform.convertTrueEnuToJ2000(getCameraAxes(lens)[2]);
  const getTiltDeg = (observation: Observation): number =>
    getSeparationDeg(axisJ2000, getZenithJ2000(observation));

  const tiltDeg = getTiltDeg(stated);
  if (tiltDeg < MIN_SUSPICIOUS_TILT_DEG) return { isPlausible: true, diagnosis: null };
  const mistake = least(
    listSetupMistakes(stated),
    ({ diagnosis, observation }) =>
      getTiltDeg(observation) + (diagnosis.code === 'clockOffset' ? CLOCK_PENALTY_DEG : 0),
  );
  const maxCorrectedTiltDeg = Math.min(MAX_CORRECTED_TILT_DEG, MAX_CORRECTED_TILT_SHARE * tiltDeg);
  return mistake && getTiltDeg(mistake.observation) <= maxCorrectedTiltDeg
    ? { isPlausible: false, diagnosis: mistake.diagnosis }
    : { isPlausible: tiltDeg <= MAX_TILT_DEG, diagnosis: null };
}
