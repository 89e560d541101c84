import type { TimeInterval } from '@nightdome/astronomy';
import { DAY_MS, type HorizontalDirection, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import {
  createAircraft,
  createAurora,
  createLightning,
  createMeteor,
  createRandom,
  type Transient,
} from '../simulator/index.ts';
import { getShowerTrackEnd, listShowerFrameTimesMs } from './meteor-shower.ts';
import { FRAME_INTERVAL_MS, type Scene } from './scenes.ts';
import { getSceneWeather, getTimeNoise } from './weather.ts';

/** Probabilities per frame. They exceed real rates, so that a developer soon sees each event. */
const METEOR_PROBABILITY = 0.06;
const SHOWER_METEOR_PROBABILITY = 0.8;
const AIRCRAFT_PROBABILITY = 0.008;
const LIGHTNING_PROBABILITY = 0.2;
const MIN_STORM_CLOUD_PCT = 72;
const AIRCRAFT_DURATION_MS = 3 * FRAME_INTERVAL_MS;
/** Early enough in a frame to fall within the short exposure of a moonlit night. */
const EVENT_DELAY_MS = 200;
const MIN_AURORA_LATITUDE_DEG = 60;
const AURORA_PERIOD_MS = 3 * HOUR_MS;
/** Every site has one distant thunderstorm and one aurora in each cycle. */
const RARE_EVENT_CYCLE_MS = 3 * DAY_MS;
/** Offsets from the solar midnight that starts the cycle. */
const DISTANT_STORM = { startMs: HOUR_MS, endMs: 2 * HOUR_MS };
const LOW_LATITUDE_AURORA = { startMs: 46.5 * HOUR_MS, endMs: 48.5 * HOUR_MS };
/** A multiple of the seeded nights' frame spacings, so that they include the flashes. */
const DISTANT_FLASH_INTERVAL_MS = 12 * MINUTE_MS;

/** The occurrence of `offsets` in the cycle that contains `timeMs`. */
function getRareEventInterval(
  { site }: Scene,
  offsets: TimeInterval,
  timeMs: number,
): TimeInterval {
  const cycleStartMs = timeMs - ((timeMs + (site.lon / 360) * DAY_MS) % RARE_EVENT_CYCLE_MS);
  return { startMs: cycleStartMs + offsets.startMs, endMs: cycleStartMs + offsets.endMs };
}

function hasDistantFlash(scene: Scene, frameStartMs: number): boolean {
  const { startMs, endMs } = getRareEventInterval(scene, DISTANT_STORM, frameStartMs);
  return (
    frameStartMs % DISTANT_FLASH_INTERVAL_MS === 0 &&
    frameStartMs >= startMs &&
    frameStartMs < endMs
  );
}

function isShowerFrame({ site }: Scene, frameStartMs: number): boolean {
  const year = new Date(frameStartMs).getUTCFullYear();
  return listShowerFrameTimesMs(site, year).includes(frameStartMs);
}

function createRandomDirection(random: () => number): HorizontalDirection {
  return { azimuthDeg: 360 * random(), altitudeDeg: 42 + 30 * random() };
}

/** The events that begin during frame number `frameIndex` since the Unix epoch. */
function createFrameEvents(scene: Scene, frameIndex: number): Transient[] {
  const random = createRandom(scene.name, 'events', frameIndex);
  const startMs = frameIndex * FRAME_INTERVAL_MS + EVENT_DELAY_MS;
  const from = createRandomDirection(random);
  if (hasDistantFlash(scene, frameIndex * FRAME_INTERVAL_MS)) {
    const direction = { azimuthDeg: 70 + 40 * random(), altitudeDeg: 38 };
    return [createLightning({ startMs, direction, brightness: 13.6, hasBolt: true })];
  }
  if (getSceneWeather(scene, startMs).cloudPct > MIN_STORM_CLOUD_PCT) {
    if (random() > LIGHTNING_PROBABILITY) return [];
    return [createLightning({ startMs, direction: from, hasBolt: random() < 0.4 })];
  }
  if (
    isShowerFrame(scene, frameIndex * FRAME_INTERVAL_MS) &&
    random() < SHOWER_METEOR_PROBABILITY
  ) {
    const to = getShowerTrackEnd(scene.site, startMs, from, 12 + 8 * random());
    return [createMeteor({ startMs, from, to })];
  }
  if (random() < METEOR_PROBABILITY) {
    const to = {
      azimuthDeg: from.azimuthDeg + 50 * (random() - 0.5),
      altitudeDeg: from.altitudeDeg - 14 - 12 * random(),
    };
    return [
      createMeteor({
        startMs,
        from,
        to,
        durationMs: 800,
        peakMagnitude: -3.9 - 2.6 * random() ** 5,
      }),
    ];
  }
  if (random() > AIRCRAFT_PROBABILITY) return [];
  const to = { azimuthDeg: from.azimuthDeg + 130 + 100 * random(), altitudeDeg: 25 };
  return [createAircraft({ startMs, from, to, durationMs: AIRCRAFT_DURATION_MS })];
}

function createAuroraDisplay(scene: Scene, timeMs: number): Transient {
  const { name, site } = scene;
  if (Math.abs(site.lat) < MIN_AURORA_LATITUDE_DEG) {
    const interval = getRareEventInterval(scene, LOW_LATITUDE_AURORA, timeMs);
    return createAurora({ ...interval, brightness: 18.8, redFraction: 0.3, distanceKm: 210 });
  }
  const periodIndex = Math.floor(timeMs / AURORA_PERIOD_MS);
  const durationMs = (50 + 60 * createRandom(name, 'aurora', periodIndex)()) * MINUTE_MS;
  const activity = getTimeNoise(`${name} aurora`, 20 * MINUTE_MS, timeMs);
  return createAurora({
    startMs: periodIndex * AURORA_PERIOD_MS,
    endMs: periodIndex * AURORA_PERIOD_MS + durationMs,
    brightness: 18.1 - 0.6 * activity,
    distanceKm: 130 - 110 * activity,
  });
}

/** The meteors, aircraft, lightning and aurora of `scene` that overlap one frame's `interval`. */
export function listSceneEvents(scene: Scene, interval: TimeInterval): Transient[] {
  const events = range(
    Math.floor((interval.startMs - AIRCRAFT_DURATION_MS) / FRAME_INTERVAL_MS),
    Math.ceil(interval.endMs / FRAME_INTERVAL_MS),
  ).flatMap((frameIndex) => createFrameEvents(scene, frameIndex));
  return [...events, createAuroraDisplay(scene, interval.startMs)].filter(
    ({ startMs, endMs }) => startMs < interval.endMs && endMs > interval.startMs,
  );
}
