import type { Color } from './types.ts';

const LUMINANCE_WEIGHTS: Color = [0.2126, 0.7152, 0.0722];

/** Flux relative to magnitude 0. Applied to mag/arcsec², it gives radiance in flux per arcsec². */
export function convertMagnitudeToFlux(magnitude: number): number {
  return 10 ** (-0.4 * magnitude);
}

export function convertFluxToMagnitude(flux: number): number {
  return -2.5 * Math.log10(flux);
}

/** Fraction of full scale per unit of radiance and millisecond, at gain 1. */
export const SENSOR_RESPONSE = 0.02 / (convertMagnitudeToFlux(21) * 16_000);

export function getLuminance(red: number, green: number, blue: number): number {
  return LUMINANCE_WEIGHTS[0] * red + LUMINANCE_WEIGHTS[1] * green + LUMINANCE_WEIGHTS[2] * blue;
}

/** A colour of unit luminance, so that tinting changes no magnitude. */
export function createColor(red: number, green: number, blue: number): Color {
  const luminance = getLuminance(red, green, blue);
  return [red / luminance, green / luminance, blue / luminance];
}

export function mixColors(from: Color, to: Color, fraction: number): Color {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
    from[2] + (to[2] - from[2]) * fraction,
  ];
}

/** Rozenberg's airmass for `up`, the sine of the altitude: 1 at the zenith, 40 at the horizon. */
export function getAirmass(up: number): number {
  const sine = Math.max(up, 0);
  return 1 / (sine + 0.025 * Math.exp(-11 * sine));
}

/** Transmission of clear air relative to the zenith. */
export function getAirTransmission(up: number, extinctionMag: number): number {
  return Math.exp(-0.4 * Math.LN10 * extinctionMag * (getAirmass(up) - 1));
}
