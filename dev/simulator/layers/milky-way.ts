import {
  convertEquatorialToVector,
  DEGREES_PER_RADIAN,
  getCrossProduct,
  type SkyTransform,
  subtractDegrees,
} from '@nightdome/astronomy';
import type { DirectionSet, SkySamples } from '../direction-set.ts';
import { sampleNoise } from '../noise-texture.ts';
import { convertMagnitudeToFlux } from '../radiometry.ts';
import type { SkyAppearance } from '../types.ts';

export const GALACTIC_POLE_J2000 = convertEquatorialToVector({ raDeg: 192.859, decDeg: 27.128 });
const GALACTIC_CENTER_J2000 = convertEquatorialToVector({ raDeg: 266.405, decDeg: -28.936 });

const MAP_WIDTH = 720;
const MAP_HEIGHT = 180;
/** Sine of the highest galactic latitude in the map, which includes the Magellanic Clouds. */
const MAX_SINE_LATITUDE = 0.78;

/** Galactic longitude, latitude, radius (all in degrees) and relative peak of bright patches. */
const STAR_CLOUDS = [
  [2, -4, 8, 1.3], // Sagittarius
  [27, -3, 3.5, 0.8], // Scutum
  [72, 2, 7, 0.7], // Cygnus
  [288, -1, 5, 0.7], // Carina
  [280.5, -32.9, 3, 1.3], // Large Magellanic Cloud
  [302.8, -44.3, 1.7, 0.9], // Small Magellanic Cloud
  [121.2, -21.6, 0.9, 0.8], // Andromeda Galaxy
] as const;

let intensityMap: Float32Array | undefined;

function getGaussian(offset: number, width: number): number {
  return Math.exp(-(offset * offset) / (width * width));
}

function getIntensity(longitudeDeg: number, latitudeDeg: number): number {
  const centrality = getGaussian(longitudeDeg, 80);
  let emission = (0.5 + 0.8 * centrality) * getGaussian(latitudeDeg, 9 + 3 * centrality);
  for (const [cloudLongitudeDeg, cloudLatitudeDeg, radiusDeg, peak] of STAR_CLOUDS) {
    if (Math.abs(latitudeDeg - cloudLatitudeDeg) > 3 * radiusDeg) continue;
    emission +=
      peak *
      getGaussian(subtractDegrees(longitudeDeg, cloudLongitudeDeg), 1.4 * radiusDeg) *
      getGaussian(latitudeDeg - cloudLatitudeDeg, radiusDeg);
  }
  const clumping = sampleNoise(longitudeDeg / 120, latitudeDeg / 100);
  const dustNoise = sampleNoise(longitudeDeg / 180 + 0.3, latitudeDeg / 90 + 0.5);
  const dustLane = getGaussian(latitudeDeg - 1.5 * centrality - 1.3 * dustNoise, 3);
  const dustDepth = dustLane * (0.35 + 1.3 * getGaussian(longitudeDeg - 25, 55));
  return emission * Math.exp(0.22 * clumping - dustDepth);
}

function createIntensityMap(): Float32Array {
  const values = new Float32Array(MAP_WIDTH * MAP_HEIGHT);
  for (let row = 0; row < MAP_HEIGHT; row++) {
    const sine = ((2 * (row + 0.5)) / MAP_HEIGHT - 1) * MAX_SINE_LATITUDE;
    const latitudeDeg = Math.asin(sine) * DEGREES_PER_RADIAN;
    for (let column = 0; column < MAP_WIDTH; column++) {
      const longitudeDeg = ((column + 0.5) / MAP_WIDTH - 0.5) * 360;
      values[row * MAP_WIDTH + column] = getIntensity(longitudeDeg, latitudeDeg);
    }
  }
  return values;
}

export function addMilkyWay(
  { red, green, blue }: SkySamples,
  { count, east, north, up, airTransmission }: DirectionSet,
  transform: SkyTransform,
  { milkyWayColor, milkyWayBrightness, milkyWayContrast }: SkyAppearance,
): void {
  const unitRadiance = convertMagnitudeToFlux(milkyWayBrightness);
  const intensities = (intensityMap ??= createIntensityMap());
  const pole = transform.convertJ2000ToTrueEnu(GALACTIC_POLE_J2000);
  const center = transform.convertJ2000ToTrueEnu(GALACTIC_CENTER_J2000);
  const apex = getCrossProduct(pole, center);
  for (let index = 0; index < count; index++) {
    const z = east[index] * pole[0] + north[index] * pole[1] + up[index] * pole[2];
    if (Math.abs(z) >= MAX_SINE_LATITUDE) continue;
    const x = east[index] * center[0] + north[index] * center[1] + up[index] * center[2];
    const y = east[index] * apex[0] + north[index] * apex[1] + up[index] * apex[2];
    const column = Math.floor((Math.atan2(y, x) / (2 * Math.PI) + 0.5) * MAP_WIDTH) % MAP_WIDTH;
    const row = Math.floor(((z / MAX_SINE_LATITUDE + 1) / 2) * MAP_HEIGHT);
    const intensity = intensities[row * MAP_WIDTH + column] ** milkyWayContrast;
    const radiance = intensity * airTransmission[index] * unitRadiance;
    red[index] += radiance * milkyWayColor[0];
    green[index] += radiance * milkyWayColor[1];
    blue[index] += radiance * milkyWayColor[2];
  }
}
