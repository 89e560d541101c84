import { RADIANS_PER_DEGREE } from '../math/angles.ts';
import type { Vector3 } from '../math/vectors.ts';
import { interpolateClamped, interpolateTable } from './interpolation.ts';

const DRY_AIR_GAS_CONSTANT = 287.053;
const HEAT_CAPACITY_RATIO = 1.4;

/** The U.S. Standard Atmosphere of 1976, with density as the natural logarithm of kg/m³. */
const STANDARD = {
  heightsKm: [0, 5, 11, 20, 25, 32, 40, 50, 60, 70, 80, 90, 100, 110, 120, 150],
  temperaturesK: [288, 256, 217, 217, 222, 228, 250, 271, 247, 220, 199, 187, 195, 240, 360, 634],
  logDensities: [
    0.203, -0.306, -1.008, -2.42, -3.217, -4.301, -5.523, -6.881, -8.08, -9.399, -10.9, -12.587,
    -14.395, -16.148, -17.622, -19.993,
  ],
};

/** One level of a sounding or weather model. */
export interface WindLevel {
  heightM: number;
  windSpeedMS: number;
  /** Azimuth from which the wind blows. */
  windFromDeg: number;
  temperatureK: number | null;
  pressurePa: number | null;
}

export interface AirState {
  densityKgM3: number;
  soundSpeedMS: number;
  /** Metres per second in east, north, up. */
  windEnu: Vector3;
}

export type Atmosphere = (heightKm: number) => AirState;

export function getDryAirDensityKgM3(pressurePa: number, temperatureK: number): number {
  return pressurePa / (DRY_AIR_GAS_CONSTANT * temperatureK);
}

export function getStandardDensityKgM3(heightKm: number): number {
  return Math.exp(interpolateTable(STANDARD.heightsKm, STANDARD.logDensities, heightKm));
}

function getStandardTemperatureK(heightKm: number): number {
  return interpolateClamped(STANDARD.heightsKm, STANDARD.temperaturesK, heightKm);
}

function getStandardAir(heightKm: number): AirState {
  return {
    densityKgM3: getStandardDensityKgM3(heightKm),
    soundSpeedMS: Math.sqrt(
      HEAT_CAPACITY_RATIO * DRY_AIR_GAS_CONSTANT * getStandardTemperatureK(heightKm),
    ),
    windEnu: [0, 0, 0],
  };
}

/**
 * The atmosphere that `levels` (ascending) describe, or the calm standard atmosphere for null.
 * Density and sound speed are ratios to the standard, so they stay realistic above the top level.
 */
export function createAtmosphere(levels: WindLevel[] | null): Atmosphere {
  if (!levels) return getStandardAir;
  const heightsKm = levels.map(({ heightM }) => heightM / 1000);
  const densityRatios = levels.map(({ pressurePa, temperatureK }, index) =>
    pressurePa && temperatureK
      ? getDryAirDensityKgM3(pressurePa, temperatureK) / getStandardDensityKgM3(heightsKm[index])
      : 1,
  );
  const soundSpeedRatios = levels.map(({ temperatureK }, index) =>
    temperatureK ? Math.sqrt(temperatureK / getStandardTemperatureK(heightsKm[index])) : 1,
  );
  const [eastWindsMS, northWindsMS] = [Math.sin, Math.cos].map((getComponent) =>
    levels.map(
      (level) => -level.windSpeedMS * getComponent(level.windFromDeg * RADIANS_PER_DEGREE),
    ),
  );
  return (heightKm) => {
    const standard = getStandardAir(heightKm);
    const interpolate = (values: number[]): number =>
      interpolateClamped(heightsKm, values, heightKm);
    return {
      densityKgM3: standard.densityKgM3 * interpolate(densityRatios),
      soundSpeedMS: standard.soundSpeedMS * interpolate(soundSpeedRatios),
      windEnu: [interpolate(eastWindsMS), interpolate(northWindsMS), 0],
    };
  };
}
