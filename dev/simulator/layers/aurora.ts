import { clampValue } from '@nightdome/astronomy';
import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { sum } from 'd3-array';
import type { DirectionSet, SkySamples } from '../direction-set.ts';
import { sampleNoise } from '../noise-texture.ts';
import { convertMagnitudeToFlux, createColor } from '../radiometry.ts';
import type { Aurora } from '../types.ts';

/** The oxygen lines at 557.7 nm and 630 nm, as a colour camera records them. */
const GREEN_LINE_COLOR = createColor(0.2, 1, 0.25);
const RED_LINE_COLOR = createColor(1, 0.1, 0.25);
const MAX_FADE_MS = 5 * MINUTE_MS;

const BASE_HEIGHT_KM = 100;
const LAYER_HEIGHT_RATIO = 1.065;
const LAYER_HEIGHTS_KM = Array.from(
  { length: 18 },
  (_, index) => BASE_HEIGHT_KM * LAYER_HEIGHT_RATIO ** index,
);
const GREEN_WEIGHTS = createLayerWeights((heightKm) => Math.exp((BASE_HEIGHT_KM - heightKm) / 45));
const RED_WEIGHTS = createLayerWeights((heightKm) => Math.exp(-(((heightKm - 230) / 70) ** 2)));

const CURTAIN_HALF_WIDTH_KM = 13;
const PROFILE_LENGTH = 2048;
const PROFILE_STEP_KM = 1.5;
/** Poleward offset from the main curtain, and relative intensity. */
const CURTAINS = [
  { offsetKm: 0, intensity: 1.6 },
  { offsetKm: 170, intensity: 0.9 },
];

/** Position and ray intensity of one curtain, sampled from west to east. */
interface CurtainProfile {
  northKm: Float32Array;
  intensities: Float32Array;
}

function createLayerWeights(getEmission: (heightKm: number) => number): number[] {
  const total = sum(LAYER_HEIGHTS_KM, getEmission);
  return LAYER_HEIGHTS_KM.map((heightKm) => getEmission(heightKm) / total);
}

function createCurtainProfile(meanNorthKm: number, phase: number): CurtainProfile {
  const northKm = new Float32Array(PROFILE_LENGTH);
  const intensities = new Float32Array(PROFILE_LENGTH);
  for (let index = 0; index < PROFILE_LENGTH; index++) {
    const eastKm = (index - PROFILE_LENGTH / 2) * PROFILE_STEP_KM;
    northKm[index] =
      meanNorthKm +
      42 * Math.sin(eastKm / 170 + 9 * phase) +
      16 * Math.sin(eastKm / 47 - 23 * phase) +
      5 * Math.sin(eastKm / 19 + 41 * phase);
    intensities[index] = Math.exp(0.3 * sampleNoise(eastKm / 900, phase % 1));
  }
  return { northKm, intensities };
}

/** Integrates the emission along each sight line through the horizontal layers. */
function addCurtain(
  { red, green, blue }: SkySamples,
  { count, east, north, up, airTransmission }: DirectionSet,
  { northKm, intensities }: CurtainProfile,
  radiance: number,
  redFraction: number,
): void {
  for (let index = 0; index < count; index++) {
    // The constant term approximates the Earth's curvature near the horizon.
    const rangePerHeight = 1 / Math.sqrt(up[index] * up[index] + 0.015);
    const eastSlope = east[index] * rangePerHeight;
    const northSlope = north[index] * rangePerHeight;
    // Widening by the distance between layers keeps the layers from showing as separate bands.
    const widthPerHeight = Math.abs(northSlope) * (LAYER_HEIGHT_RATIO - 1);
    let greenLine = 0;
    let redLine = 0;
    for (let layer = 0; layer < LAYER_HEIGHTS_KM.length; layer++) {
      const heightKm = LAYER_HEIGHTS_KM[layer];
      const column =
        ((eastSlope * heightKm) / PROFILE_STEP_KM + PROFILE_LENGTH / 2) & (PROFILE_LENGTH - 1);
      const offset =
        (northSlope * heightKm - northKm[column]) /
        (CURTAIN_HALF_WIDTH_KM + widthPerHeight * heightKm);
      const density = intensities[column] / (1 + offset * offset);
      greenLine += density * GREEN_WEIGHTS[layer];
      redLine += density * RED_WEIGHTS[layer];
    }
    greenLine *= radiance * airTransmission[index] * (1 - redFraction);
    redLine *= radiance * airTransmission[index] * redFraction;
    red[index] += greenLine * GREEN_LINE_COLOR[0] + redLine * RED_LINE_COLOR[0];
    green[index] += greenLine * GREEN_LINE_COLOR[1] + redLine * RED_LINE_COLOR[1];
    blue[index] += greenLine * GREEN_LINE_COLOR[2] + redLine * RED_LINE_COLOR[2];
  }
}

export function addAurora(
  samples: SkySamples,
  directions: DirectionSet,
  { startMs, endMs, brightness, redFraction, distanceKm }: Aurora,
  latitudeDeg: number,
  timeMs: number,
): void {
  const fadeMs = Math.min(MAX_FADE_MS, (endMs - startMs) / 10);
  const envelope = clampValue(Math.min(timeMs - startMs, endMs - timeMs) / fadeMs, 0, 1);
  const polewardSign = latitudeDeg < 0 ? -1 : 1;
  CURTAINS.forEach(({ offsetKm, intensity }, index) => {
    const phase = timeMs / HOUR_MS + 0.37 * index;
    const profile = createCurtainProfile(polewardSign * (distanceKm + offsetKm), phase);
    const radiance = convertMagnitudeToFlux(brightness) * envelope * intensity;
    addCurtain(samples, directions, profile, radiance, redFraction);
  });
}
