import type { Site } from '@nightdome/contracts';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from './angles.ts';
import { applyMatrix, type Matrix3, subtractVectors, type Vector3 } from './vectors.ts';

export const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
const FLATTENING = 1 / 298.257223563;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
const LATITUDE_STEP_COUNT = 5;

/** Geodetic degrees and height on WGS84. */
export interface GeodeticPosition {
  lat: number;
  lon: number;
  heightKm: number;
}

function getPrimeVerticalRadiusKm(sinLatitude: number): number {
  return EARTH_EQUATORIAL_RADIUS_KM / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLatitude ** 2);
}

/** Rows are the local east, north and up unit vectors in the Earth-fixed (ECEF) frame. */
export function getEnuAxes({ lat, lon }: Pick<Site, 'lat' | 'lon'>): Matrix3 {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  const sinLon = Math.sin(lon * RADIANS_PER_DEGREE);
  const cosLon = Math.cos(lon * RADIANS_PER_DEGREE);
  return [
    [-sinLon, cosLon, 0],
    [-sinLat * cosLon, -sinLat * sinLon, cosLat],
    [cosLat * cosLon, cosLat * sinLon, sinLat],
  ];
}

/** ECEF position in kilometres. */
export function convertGeodeticToEcef(position: GeodeticPosition): Vector3 {
  const up = getEnuAxes(position)[2];
  const radiusKm = getPrimeVerticalRadiusKm(up[2]);
  return [
    (radiusKm + position.heightKm) * up[0],
    (radiusKm + position.heightKm) * up[1],
    (radiusKm * (1 - ECCENTRICITY_SQUARED) + position.heightKm) * up[2],
  ];
}

/** Inverse of `convertGeodeticToEcef`; also valid at the poles. */
export function convertEcefToGeodetic([x, y, z]: Vector3): GeodeticPosition {
  const axisDistanceKm = Math.sqrt(x * x + y * y);
  let latitudeRad = Math.atan2(z, axisDistanceKm * (1 - ECCENTRICITY_SQUARED));
  for (let step = 0; step < LATITUDE_STEP_COUNT; step++) {
    const sine = Math.sin(latitudeRad);
    const polarOffsetKm = ECCENTRICITY_SQUARED * getPrimeVerticalRadiusKm(sine) * sine;
    latitudeRad = Math.atan2(z + polarOffsetKm, axisDistanceKm);
  }
  const sinLatitude = Math.sin(latitudeRad);
  return {
    lat: latitudeRad * DEGREES_PER_RADIAN,
    lon: Math.atan2(y, x) * DEGREES_PER_RADIAN,
    heightKm:
      axisDistanceKm * Math.cos(latitudeRad) +
      z * sinLatitude -
      EARTH_EQUATORIAL_RADIUS_KM ** 2 / getPrimeVerticalRadiusKm(sinLatitude),
  };
}

/** ECEF position of `site` in kilometres. The geoid (at most 0.1 km from WGS84) is ignored. */
export function convertSiteToEcef({ lat, lon, elevationM }: Site): Vector3 {
  return convertGeodeticToEcef({ lat, lon, heightKm: elevationM / 1000 });
}

/** Offset in kilometres from `site` to `targetEcef`, in the site's east, north, up frame. */
export function getEnuOffsetKm(site: Site, targetEcef: Vector3): Vector3 {
  return applyMatrix(getEnuAxes(site), subtractVectors(targetEcef, convertSiteToEcef(site)));
}
