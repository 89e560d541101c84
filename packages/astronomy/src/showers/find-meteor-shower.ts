import type { Site, TrackPoint } from '@nightdome/contracts';
import { Body, GeoVector, RotateVector, Rotation_EQJ_ECL } from 'astronomy-engine';
import {
  DEGREES_PER_RADIAN,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
  subtractDegrees,
} from '../math/angles.ts';
import { getCrossProduct, getSeparationDeg, type Vector3 } from '../math/vectors.ts';
import {
  convertEnuToHorizontal,
  convertEquatorialToVector,
  convertHorizontalToEnu,
  type EquatorialDirection,
} from '../sky/directions.ts';
import { createSkyTransform } from '../sky/sky-transform.ts';
import { METEOR_SHOWERS, type MeteorShower } from './shower-catalog.ts';

/** Escape speed at a height of 100 km. */
const ESCAPE_SPEED_KM_S = 11.1;
/** Earth-grazing meteors still appear with the radiant slightly below the horizon. */
const MIN_RADIANT_ALTITUDE_DEG = -5;
/** Covers the dispersion of a stream and the error of the linear drift. */
const RADIANT_RADIUS_DEG = 3;
/** Cross-track error of one end of a track, which grows when the track is extended. */
const TRACK_END_ERROR_DEG = 0.1;

export interface ActiveShower {
  shower: MeteorShower;
  radiant: EquatorialDirection;
  /** Falls exponentially from the peak to 1 at the limits of the activity period. */
  hourlyRate: number;
}

function getSolarLongitudeDeg(timeMs: number): number {
  const { x, y } = RotateVector(Rotation_EQJ_ECL(), GeoVector(Body.Sun, new Date(timeMs), false));
  return normalizeDegrees(Math.atan2(y, x) * DEGREES_PER_RADIAN);
}

/** The showers that are active at `timeMs`, each with its geocentric radiant at that time. */
export function listActiveShowers(timeMs: number): ActiveShower[] {
  const longitudeDeg = getSolarLongitudeDeg(timeMs);
  return METEOR_SHOWERS.filter(
    (shower) => longitudeDeg >= shower.startLongitudeDeg && longitudeDeg <= shower.endLongitudeDeg,
  ).map((shower) => {
    const { peakRadiant, radiantDrift } = shower;
    const offsetDeg = subtractDegrees(longitudeDeg, shower.peakLongitudeDeg);
    const raDeg = normalizeDegrees(peakRadiant.raDeg + radiantDrift.raDeg * offsetDeg);
    const decDeg = peakRadiant.decDeg + radiantDrift.decDeg * offsetDeg;
    const limitDeg = offsetDeg < 0 ? shower.startLongitudeDeg : shower.endLongitudeDeg;
    const hourlyRate =
      shower.peakHourlyRate ** (1 - offsetDeg / (limitDeg - shower.peakLongitudeDeg));
    return { shower, radiant: { raDeg, decDeg }, hourlyRate };
  });
}

/** Schiaparelli's zenith attraction: the Earth's gravity raises the radiant of a slow stream. */
function applyZenithAttraction(altitudeDeg: number, entrySpeedKmS: number): number {
  const geocentricSpeedKmS = Math.sqrt(entrySpeedKmS ** 2 - ESCAPE_SPEED_KM_S ** 2);
  const speedRatio = (entrySpeedKmS - geocentricSpeedKmS) / (entrySpeedKmS + geocentricSpeedKmS);
  const halfZenithRad = ((90 - altitudeDeg) / 2) * RADIANS_PER_DEGREE;
  return altitudeDeg + 2 * Math.atan(speedRatio * Math.tan(halfZenithRad)) * DEGREES_PER_RADIAN;
}

function isAlignedWithRadiant(track: readonly TrackPoint[], radiantEnu: Vector3): boolean {
  const startEnu = convertHorizontalToEnu(track[0]);
  const endEnu = convertHorizontalToEnu(track[track.length - 1]);
  const lengthDeg = getSeparationDeg(startEnu, endEnu);
  const startDistanceDeg = getSeparationDeg(radiantEnu, startEnu);
  const endDistanceDeg = getSeparationDeg(radiantEnu, endEnu);
  const nearDistanceDeg = Math.min(startDistanceDeg, endDistanceDeg);
  const isOrdered = track.some(({ offsetMs }) => offsetMs !== null);
  if (isOrdered && endDistanceDeg < startDistanceDeg) return false;
  // Perspective shortens a meteor near its radiant; this also excludes a track that crosses it.
  if (lengthDeg < TRACK_END_ERROR_DEG || nearDistanceDeg <= lengthDeg / 2) return false;

  const missDeg = Math.abs(90 - getSeparationDeg(getCrossProduct(startEnu, endEnu), radiantEnu));
  const extensionErrorDeg = (TRACK_END_ERROR_DEG * nearDistanceDeg) / lengthDeg;
  return missDeg <= RADIANT_RADIUS_DEG + Math.min(RADIANT_RADIUS_DEG, extensionErrorDeg);
}

/**
 * The most active shower whose radiant lies on the backward extension of `track`, or null for a
 * sporadic meteor. A track without timed points may run in either direction.
 */
export function findMeteorShower(
  site: Site,
  timeMs: number,
  track: readonly TrackPoint[],
): MeteorShower | null {
  if (track.length < 2) return null;
  const transform = createSkyTransform(site, timeMs);
  const matches = listActiveShowers(timeMs).filter(({ shower, radiant }) => {
    const geocentric = convertEnuToHorizontal(
      transform.convertJ2000ToTrueEnu(convertEquatorialToVector(radiant)),
    );
    const altitudeDeg = applyZenithAttraction(geocentric.altitudeDeg, shower.entrySpeedKmS);
    const radiantEnu = convertHorizontalToEnu({ ...geocentric, altitudeDeg });
    return altitudeDeg >= MIN_RADIANT_ALTITUDE_DEG && isAlignedWithRadiant(track, radiantEnu);
  });
  return matches.sort((a, b) => b.hourlyRate - a.hourlyRate)[0]?.shower ?? null;
}
