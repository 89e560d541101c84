import { addVectors, clampValue, scaleVector } from '@nightdome/astronomy';
import { MINUTE_MS } from '@nightdome/contracts';
import type { DirectionSet, SkySamples } from '../direction-set.ts';
import { sampleNoise } from '../noise-texture.ts';
import { createColor, mixColors } from '../radiometry.ts';
import { createRandom } from '../random.ts';
import type { CloudOptions, Color, SkyAppearance, SkySettings } from '../types.ts';
import { SUNSET_COLOR } from './clear-sky.ts';
import type { Illumination } from './illumination.ts';

/** Periods of the noise fields. They are incommensurate, so the sum does not repeat. */
const PRIMARY_TILE_KM = 31;
const SECONDARY_TILE_KM = 23.3;
const DETAIL_TILE_KM = 4.7;
const DETAIL_AMPLITUDE = 0.26;
const FRONT_WIDTH_KM = 2;
/** In standard deviations of the density; beyond it the sky is entirely clear or overcast. */
const MAX_THRESHOLD = 5;
const OPTICAL_DEPTH_SCALE = 4;
/** Density above the cloud's outer edge at which half of the light is blocked. */
const HALF_OPACITY_EXCESS = Math.sqrt(Math.LN2 / OPTICAL_DEPTH_SCALE);
const KM_PER_MS_AT_ONE_M_S = 1e-6;
const DAYLIT_CLOUD_COLOR = createColor(0.95, 1, 1.12);

/** The density that `coverPct` of a standard normal field exceeds (logistic approximation). */
function getDensityThreshold(coverPct: number): number {
  const fraction = clampValue(coverPct / 100, 0, 1);
  return clampValue(Math.log((1 - fraction) / fraction) / 1.7, -MAX_THRESHOLD, MAX_THRESHOLD);
}

/** Radiance of thin cloud: it dims the natural sky, reflects the town and scatters Sun and Moon. */
function getCloudRadiance(light: Illumination, appearance: SkyAppearance): Color {
  const sunsetFraction = 0.55 * Math.exp(-((light.sunAltitudeDeg / 5) ** 2));
  const sunlitColor = mixColors(DAYLIT_CLOUD_COLOR, SUNSET_COLOR, sunsetFraction);
  const sunlitFactor = clampValue(3 + light.sunAltitudeDeg / 3, 0.9, 6.5);
  return [
    scaleVector(appearance.zenithColor, 0.9 * light.naturalRadiance),
    scaleVector(appearance.townLitCloudColor, 7.5 * light.townRadiance),
    scaleVector(sunlitColor, sunlitFactor * light.sunRadiance),
    ...light.illuminants.map(({ radiance }) => scaleVector(DAYLIT_CLOUD_COLOR, 6 * radiance)),
  ].reduce(addVectors);
}

/** Density above the cloud's outer edge for each direction; null when the sky is cloudless. */
function getExcessDensities(
  { count, east, north, up }: DirectionSet,
  options: CloudOptions,
  seed: number,
  timeMs: number,
): Float32Array | null {
  const {
    windEastMS = 8,
    windNorthMS = 3,
    heightKm = 2,
    evolutionMs = 45 * MINUTE_MS,
    front,
  } = options;
  const coverPct =
    typeof options.coverPct === 'number' ? options.coverPct : options.coverPct(timeMs);
  if (coverPct <= 0 && !front) return null;

  const random = createRandom(seed, 'cloud');
  const shiftEastKm = 1000 * random() - windEastMS * KM_PER_MS_AT_ONE_M_S * timeMs;
  const shiftNorthKm = 1000 * random() - windNorthMS * KM_PER_MS_AT_ONE_M_S * timeMs;
  // Rotating between two independent fields changes the shapes and preserves the variance.
  const evolutionRad = 0.6 + ((timeMs / evolutionMs) * Math.PI) / 2;
  const primaryWeight = Math.cos(evolutionRad);
  const secondaryWeight = Math.sin(evolutionRad);
  const threshold = getDensityThreshold(coverPct);
  const frontStep = front ? getDensityThreshold(front.coverPct) - threshold : 0;
  const windSpeedMS = Math.hypot(windEastMS, windNorthMS) || 1;
  const frontKm = front ? (timeMs - front.arrivalMs) * windSpeedMS * KM_PER_MS_AT_ONE_M_S : 0;

  const excessDensities = new Float32Array(count);
  for (let index = 0; index < count; index++) {
    // The constant term bounds the range at the horizon.
    const rangeKm = heightKm / Math.sqrt(up[index] * up[index] + 0.006);
    const eastKm = east[index] * rangeKm + shiftEastKm;
    const northKm = north[index] * rangeKm + shiftNorthKm;
    const density =
      primaryWeight * sampleNoise(eastKm / PRIMARY_TILE_KM, northKm / PRIMARY_TILE_KM) +
      secondaryWeight * sampleNoise(northKm / SECONDARY_TILE_KM, eastKm / SECONDARY_TILE_KM) +
      DETAIL_AMPLITUDE * up[index] * sampleNoise(eastKm / DETAIL_TILE_KM, northKm / DETAIL_TILE_KM);
    const downwindKm =
      ((east[index] * windEastMS + north[index] * windNorthMS) * rangeKm) / windSpeedMS;
    const frontFraction = Math.min(1, Math.max(0, 0.5 + (frontKm - downwindKm) / FRONT_WIDTH_KM));
    excessDensities[index] = density - threshold - frontStep * frontFraction + HALF_OPACITY_EXCESS;
  }
  return excessDensities;
}

/** Covers the layers already in `samples` with cloud, and records its transmission. */
export function applyCloud(
  { red, green, blue, cloudTransmission }: SkySamples,
  directions: DirectionSet,
  illumination: Illumination,
  { cloud, seed, appearance }: SkySettings,
  timeMs: number,
): void {
  const excessDensities = getExcessDensities(directions, cloud, seed, timeMs);
  if (!excessDensities) return;
  const radiance = getCloudRadiance(illumination, appearance);
  for (let index = 0; index < directions.count; index++) {
    const excess = excessDensities[index];
    if (excess <= 0) continue;
    const transmission = Math.exp(-OPTICAL_DEPTH_SCALE * excess * excess);
    // Forward scattering keeps part of the glow around the Sun and the Moon visible.
    const diffuseFraction = transmission + ((1 - transmission) * 0.3) / (1 + excess * excess);
    const shading = ((1 - transmission) * (1.5 - 0.4 * directions.up[index])) / (1 + 0.42 * excess);
    red[index] = red[index] * diffuseFraction + radiance[0] * shading;
    green[index] = green[index] * diffuseFraction + radiance[1] * shading;
    blue[index] = blue[index] * diffuseFraction + radiance[2] * shading;
    cloudTransmission[index] = transmission;
  }
}
