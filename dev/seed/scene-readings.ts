import {
  clampValue,
  getBodyBrightness,
  getBodyDirection,
  getNightInterval,
  getSunAltitudeDeg,
  NAUTICAL_TWILIGHT_ALTITUDE_DEG,
  RADIANS_PER_DEGREE,
  type TimeInterval,
} from '@nightdome/astronomy';
import { DAY_MS, HOUR_MS, type SkyMeasurements } from '@nightdome/contracts';
import { range } from 'd3-array';
import type { CameraRow } from '../../services/api/src/modules/cameras/tables.ts';
import type { NewReading } from '../../services/api/src/modules/readings/reading-recorder.ts';
import { formatLocalDate } from '../../services/api/src/modules/sites/local-time.ts';
import type { Scene } from '../scenes/scenes.ts';
import { getSceneWeather, getTimeNoise, type SceneWeather } from '../scenes/weather.ts';

/** In mag/arcsec²: the sky under a full Moon at the zenith, and at nautical dusk. */
const FULL_MOON_SKY_BRIGHTNESS = 18;
const NAUTICAL_DUSK_SKY_BRIGHTNESS = 18.6;
const TWILIGHT_MAG_PER_DEGREE = 0.95;
/** Light pollution grows by about 6 % a year. */
const BRIGHTENING_MAG_PER_MS = 0.065 / (365 * DAY_MS);
/** As measured in the rendered frames. */
const DARK_SKY_STAR_COUNT = 1400;
const STAR_FWHM_PX = 2.6;

type StarValues = Omit<SkyMeasurements, 'cloudPct'>;

function getRadiance(skyBrightness: number): number {
  return 10 ** (-0.4 * skyBrightness);
}

function getStarValues(
  { name, site, climate }: Scene,
  { cloudPct, tempC }: SceneWeather,
  night: { skyBrightness: number; moonFraction: number },
  timeMs: number,
): StarValues {
  const sunDepthDeg = NAUTICAL_TWILIGHT_ALTITUDE_DEG - getSunAltitudeDeg(site, timeMs);
  if (sunDepthDeg < 0) return { skyBrightness: null, starCount: null, starFwhmPx: null };
  const moonAltitudeRad = getBodyDirection('Moon', site, timeMs).altitudeDeg * RADIANS_PER_DEGREE;
  const radiance =
    getRadiance(
      night.skyBrightness + 0.1 * getTimeNoise(name, 5 * HOUR_MS, timeMs) - cloudPct / 200,
    ) +
    getRadiance(NAUTICAL_DUSK_SKY_BRIGHTNESS + TWILIGHT_MAG_PER_DEGREE * sunDepthDeg) +
    getRadiance(FULL_MOON_SKY_BRIGHTNESS) *
      night.moonFraction ** 3 *
      Math.max(0, Math.sin(moonAltitudeRad));
  const skyBrightness = -2.5 * Math.log10(radiance);
  const contrast = clampValue(1 - (night.skyBrightness - skyBrightness) / 5, 0, 1);
  // The lens defocuses as the temperature departs from that at which it was focused.
  const starFwhmPx =
    STAR_FWHM_PX +
    0.015 * Math.abs(tempC - climate.tempC) +
    0.07 * getTimeNoise(name, 2 * HOUR_MS, timeMs);
  return {
    skyBrightness,
    starCount: Math.round(DARK_SKY_STAR_COUNT * contrast * (1 - cloudPct / 100)),
    starFwhmPx: cloudPct < 90 ? starFwhmPx : null,
  };
}

/** Plausible readings at multiples of `spacingMs` within `interval`, by night, newest night first. */
export function* generateSceneReadings(
  scene: Scene,
  camera: CameraRow,
  interval: TimeInterval,
  spacingMs: number,
): Generator<NewReading[]> {
  for (let endMs = interval.endMs; endMs > interval.startMs;) {
    const { startMs } = getNightInterval(camera, endMs - 1);
    const nightDate = formatLocalDate(startMs, camera.timeZone);
    const night = {
      skyBrightness: scene.skyBrightness + BRIGHTENING_MAG_PER_MS * (interval.endMs - startMs),
      moonFraction: getBodyBrightness('Moon', startMs + DAY_MS / 2).illuminatedFraction,
    };
    const firstMs = Math.ceil(Math.max(startMs, interval.startMs) / spacingMs) * spacingMs;
    yield range(firstMs, endMs, spacingMs).map((atMs) => {
      const weather = getSceneWeather(scene, atMs);
      return { atMs, nightDate, ...weather, ...getStarValues(scene, weather, night, atMs) };
    });
    endMs = startMs;
  }
}
