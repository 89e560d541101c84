import { RADIANS_PER_DEGREE, type TimeInterval } from '@nightdome/astronomy';
import type { DirectionSet, SkySamples } from '../direction-set.ts';
import { sampleNoise } from '../noise-texture.ts';
import { convertMagnitudeToFlux } from '../radiometry.ts';
import type { Flash } from '../types.ts';

/** Share of a flash's light that clear air scatters, relative to cloud. */
const CLEAR_AIR_REFLECTANCE = 0.5;

/** Adds the mean radiance of `flash` over `exposure`, which it must overlap. */
export function addFlash(
  { red, green, blue, cloudTransmission }: SkySamples,
  { count, east, north, up }: DirectionSet,
  flash: Flash,
  exposure: TimeInterval,
): void {
  const { centerEnu, color } = flash;
  const overlapMs =
    Math.min(flash.endMs, exposure.endMs) - Math.max(flash.startMs, exposure.startMs);
  const peakRadiance =
    (convertMagnitudeToFlux(flash.brightness) * overlapMs) / (exposure.endMs - exposure.startMs);
  const halfPowerVersine = 1 - Math.cos(flash.radiusDeg * RADIANS_PER_DEGREE);
  for (let index = 0; index < count; index++) {
    const cosine =
      east[index] * centerEnu[0] + north[index] * centerEnu[1] + up[index] * centerEnu[2];
    const textureScale = 0.2 / (up[index] + 0.3);
    const cloudReflectance = Math.exp(
      0.25 * sampleNoise(east[index] * textureScale, north[index] * textureScale),
    );
    const reflectance =
      cloudReflectance + (CLEAR_AIR_REFLECTANCE - cloudReflectance) * cloudTransmission[index];
    const radiance = (peakRadiance * reflectance) / (1 + (1 - cosine) / halfPowerVersine);
    red[index] += radiance * color[0];
    green[index] += radiance * color[1];
    blue[index] += radiance * color[2];
  }
}
