import { clampValue, RADIANS_PER_DEGREE } from '@nightdome/astronomy';
import type { DirectionSet, SkySamples } from '../direction-set.ts';
import { createColor, mixColors } from '../radiometry.ts';
import type { SkyAppearance } from '../types.ts';
import type { Illuminant, Illumination } from './illumination.ts';

const DAY_SKY_COLOR = createColor(0.38, 0.98, 2.7);
const TWILIGHT_SKY_COLOR = createColor(0.42, 0.92, 3);
const HAZE_COLOR = createColor(0.85, 1, 1.15);
export const SUNSET_COLOR = createColor(2.1, 0.8, 0.25);

/** Airglow and town light. Both rise towards the horizon; the town adds a dome at one azimuth. */
export function addNightGlow(
  { red, green, blue }: SkySamples,
  { count, east, north, up }: DirectionSet,
  { naturalRadiance, townRadiance }: Illumination,
  { zenithColor, zenithTownLightColor, airglowColor, townGlowColor, townDomeFactor }: SkyAppearance,
  townAzimuthRad: number,
): void {
  const townEast = Math.sin(townAzimuthRad);
  const townNorth = Math.cos(townAzimuthRad);
  const zenith = zenithColor.map(
    (value, channel) => value * naturalRadiance + zenithTownLightColor[channel] * townRadiance,
  );
  for (let index = 0; index < count; index++) {
    const depth = 1 - up[index];
    const alignment = Math.max(0, east[index] * townEast + north[index] * townNorth);
    const dome = alignment * alignment * depth;
    const town = townRadiance * depth * (1.5 * depth + townDomeFactor * dome * dome * dome);
    const airglow = naturalRadiance * depth * (0.7 + 1.1 * depth);
    red[index] += zenith[0] + airglow * airglowColor[0] + town * townGlowColor[0];
    green[index] += zenith[1] + airglow * airglowColor[1] + town * townGlowColor[1];
    blue[index] += zenith[2] + airglow * airglowColor[2] + town * townGlowColor[2];
  }
}

/** Rayleigh scattering in the illuminant's colour, and a white aerosol aureole around it. */
export function addScatteredLight(
  { red, green, blue }: SkySamples,
  { count, east, north, up }: DirectionSet,
  { directionEnu: [x, y, z], radiance, color, radiusDeg }: Illuminant,
): void {
  const coreVersine = 1 - Math.cos(radiusDeg * RADIANS_PER_DEGREE);
  for (let index = 0; index < count; index++) {
    const cosine = Math.min(1, east[index] * x + north[index] * y + up[index] * z);
    const rayleigh = (radiance * (0.9 + 0.4 * cosine * cosine)) / (up[index] + 0.3);
    const aureole = (radiance * 0.05) / (coreVersine + 1 - cosine);
    red[index] += rayleigh * color[0] + aureole;
    green[index] += rayleigh * color[1] + aureole;
    blue[index] += rayleigh * color[2] + aureole;
  }
}

/** 0 for a high Sun, rising to 1 at sunset. */
function getSunsetFraction(sunAltitudeDeg: number): number {
  return clampValue(1 - sunAltitudeDeg / 14, 0, 1);
}

/** Daylight and twilight: blue sky, horizon haze, the aureole and the twilight arch. */
export function addSunlight(
  { red, green, blue }: SkySamples,
  { count, east, north, up }: DirectionSet,
  { sunRadiance, sunEnu: [x, y, z], sunAltitudeDeg }: Illumination,
): void {
  const sunsetFraction = getSunsetFraction(sunAltitudeDeg);
  const skyColor = mixColors(DAY_SKY_COLOR, TWILIGHT_SKY_COLOR, sunsetFraction);
  const glowColor = mixColors([1, 1, 1], SUNSET_COLOR, sunsetFraction);
  const aureoleStrength = 0.04 * clampValue(1 + sunAltitudeDeg / 3, 0, 1);
  for (let index = 0; index < count; index++) {
    const cosine = Math.min(1, east[index] * x + north[index] * y + up[index] * z);
    const depthSquared = (1 - up[index]) * (1 - up[index]);
    const sunward = 0.25 * (1 + cosine) * (1 + cosine);
    const arch = 16 * sunsetFraction * depthSquared * depthSquared * (0.04 + sunward * sunward);
    const sky = sunRadiance * (0.8 + 0.5 * sunward + 0.9 * depthSquared);
    const haze = sunRadiance * depthSquared * (1.3 * depthSquared + 2 * sunward);
    const glow = sunRadiance * (arch + aureoleStrength / (1.0005 - cosine));
    red[index] += sky * skyColor[0] + haze * HAZE_COLOR[0] + glow * glowColor[0];
    green[index] += sky * skyColor[1] + haze * HAZE_COLOR[1] + glow * glowColor[1];
    blue[index] += sky * skyColor[2] + haze * HAZE_COLOR[2] + glow * glowColor[2];
  }
}
