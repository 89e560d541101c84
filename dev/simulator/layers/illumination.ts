import {
  convertHorizontalToEnu,
  getBodyBrightness,
  getBodyDirection,
  type Vector3,
} from '@nightdome/astronomy';
import { scaleLinear } from 'd3-scale';
import { convertMagnitudeToFlux, createColor, getAirTransmission } from '../radiometry.ts';
import type { Color, SkySettings } from '../types.ts';

/** Zenith mag/arcsec² of airglow and zodiacal light at a site without artificial light. */
const NATURAL_SKY_BRIGHTNESS = 21.9;
/** Zenith radiance per unit of flux; a high full Moon gives about 18.3 mag/arcsec². */
const SCATTERING_EFFICIENCY = 3.6e-13;
const MOONLIT_SKY_COLOR = createColor(0.55, 0.95, 1.9);

/** Zenith mag/arcsec² due to the Sun, by solar altitude in degrees. */
const getSunlitSkyBrightness = scaleLinear(
  [-24, -18, -15, -12, -9, -6, -3, 0, 5, 15, 40],
  [40, 25, 21.6, 19, 16, 12.9, 9.8, 8, 7, 6.4, 6],
).clamp(true);

/** A source that is bright enough to light the air and the cloud. */
export interface Illuminant {
  directionEnu: Vector3;
  /** Zenith radiance of its scattered light. */
  radiance: number;
  color: Color;
  /** Radius of the aureole's flat core. */
  radiusDeg: number;
}

/** The light sources of one moment, each as its radiance at the zenith of a clear sky. */
export interface Illumination {
  naturalRadiance: number;
  townRadiance: number;
  sunRadiance: number;
  sunEnu: Vector3;
  sunAltitudeDeg: number;
  illuminants: Illuminant[];
}

export function createIlluminant(
  source: Omit<Illuminant, 'radiance'>,
  flux: number,
  extinctionMag: number,
): Illuminant {
  const transmission = getAirTransmission(source.directionEnu[2], extinctionMag);
  return { ...source, radiance: flux * transmission * SCATTERING_EFFICIENCY };
}

function getMoonIlluminants(settings: SkySettings, timeMs: number): Illuminant[] {
  if (!settings.hasMoon) return [];
  const moonEnu = convertHorizontalToEnu(getBodyDirection('Moon', settings.site, timeMs));
  if (moonEnu[2] < 0) return [];
  const flux = convertMagnitudeToFlux(getBodyBrightness('Moon', timeMs).magnitude);
  const moon = { directionEnu: moonEnu, color: MOONLIT_SKY_COLOR, radiusDeg: 2 };
  return [createIlluminant(moon, flux, settings.extinctionMag)];
}

export function getIllumination(settings: SkySettings, timeMs: number): Illumination {
  const sun = getBodyDirection('Sun', settings.site, timeMs);
  const nightRadiance = convertMagnitudeToFlux(settings.skyBrightness);
  const naturalRadiance = Math.min(nightRadiance, convertMagnitudeToFlux(NATURAL_SKY_BRIGHTNESS));
  return {
    naturalRadiance,
    townRadiance: nightRadiance - naturalRadiance,
    sunRadiance: convertMagnitudeToFlux(getSunlitSkyBrightness(sun.altitudeDeg)),
    sunEnu: convertHorizontalToEnu(sun),
    sunAltitudeDeg: sun.altitudeDeg,
    illuminants: getMoonIlluminants(settings, timeMs),
  };
}
