import { clampValue } from '@nightdome/astronomy';
import { DAY_MS, HOUR_MS } from '@nightdome/contracts';
import { createRandom } from '../simulator/random.ts';
import type { Scene } from './scenes.ts';

const YEAR_MS = 365.2422 * DAY_MS;
/** Fractions of the year and of the solar day at which the northern hemisphere is warmest. */
const WARMEST_YEAR_FRACTION = 0.55;
const WARMEST_DAY_FRACTION = 0.62;

export interface SceneWeather {
  cloudPct: number;
  tempC: number;
  humidityPct: number;
}

/** Smooth noise from -1 to 1, with independent values at multiples of `periodMs`. */
export function getTimeNoise(key: string, periodMs: number, timeMs: number): number {
  const index = Math.floor(timeMs / periodMs);
  const from = createRandom(key, periodMs, index)();
  const to = createRandom(key, periodMs, index + 1)();
  const weight = (1 - Math.cos(Math.PI * (timeMs / periodMs - index))) / 2;
  return 2 * (from + (to - from) * weight) - 1;
}

export function getSceneWeather({ name, site, climate }: Scene, timeMs: number): SceneWeather {
  const cloudAnomalyPct =
    55 * getTimeNoise(name, 9 * HOUR_MS, timeMs) + 25 * getTimeNoise(name, 1.5 * HOUR_MS, timeMs);
  const cloudPct = clampValue(climate.cloudPct + cloudAnomalyPct, 0, 100);
  const seasonalC =
    (site.lat / 5.5) * Math.cos(2 * Math.PI * (timeMs / YEAR_MS - WARMEST_YEAR_FRACTION));
  const solarDays = timeMs / DAY_MS + site.lon / 360;
  const diurnalC = (6 - cloudPct / 25) * Math.cos(2 * Math.PI * (solarDays - WARMEST_DAY_FRACTION));
  return {
    cloudPct,
    tempC: climate.tempC + seasonalC + diurnalC + 3 * getTimeNoise(name, 3 * DAY_MS, timeMs),
    humidityPct: clampValue(climate.humidityPct - 2 * diurnalC + cloudAnomalyPct / 6, 3, 100),
  };
}
