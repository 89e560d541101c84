import type { TimeInterval } from '@nightdome/astronomy';
import { type HorizontalDirection, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import {
  createAircraft,
  createAurora,
  createLightning,
  createMeteor,
  createRandom,
  type Transient,
} from '../simulator/index.ts';
import { FRAME_INTERVAL_MS, type Scene } from './scenes.ts';
import { getSceneWeather, getTimeNoise } from './weather.ts';

/** Probabilities per frame. They exceed real rates, so that a developer soon sees each event. */
const METEOR_PROBABILITY = 0.07;
const AIRCRAFT_PROBABILITY = 0.012;
const LIGHTNING_PROBABILITY = 0.2;
const MIN_STORM_CLOUD_PCT = 72;
const AIRCRAFT_DURATION_MS = 3 * FRAME_INTERVAL_MS;
/** Early enough in a frame to fall within the short exposure of a moonlit night. */
const EVENT_DELAY_MS = 200;
const MIN_AURORA_LATITUDE_DEG = 60;
const AURORA_PERIOD_MS = 3 * HOUR_MS;

function createRandomDirection(random: () => number): HorizontalDirection {
  return { azimuthDeg: 360 * random(), altitudeDeg: 42 + 30 * random() };
}

/** The events that begin during frame number `frameIndex` since the Unix epoch. */
function createFrameEvents(scene: Scene, frameIndex: number): Transient[] {
  const random = createRandom(scene.name, 'events', frameIndex);
  const startMs = frameIndex * FRAME_INTERVAL_MS + EVENT_DELAY_MS;
  const from = createRandomDirection(random);
  if (getSceneWeather(scene, startMs).cloudPct > MIN_STORM_CLOUD_PCT) {
    if (random() > LIGHTNING_PROBABILITY) return [];
    return [createLightning({ startMs, direction: from, hasBolt: random() < 0.4 })];
  }
  if (random() < METEOR_PROBABILITY) {
    const to = {
      azimuthDeg: from.azimuthDeg + 50 * (random() - 0.5),
      altitudeDeg: from.altitudeDeg - 10 - 12 * random(),
    };
    return [
      createMeteor({ startMs, from, to, durationMs: 800, peakMagnitude: -4 - 2.5 * random() }),
    ];
  }
  if (random() > AIRCRAFT_PROBABILITY) return [];
  const to = { azimuthDeg: from.azimuthDeg + 130 + 100 * random(), altitudeDeg: 25 };
  return [createAircraft({ startMs, from, to, durationMs: AIRCRAFT_DURATION_MS })];
}

function createAuroraDisplay({ name }: Scene, timeMs: number): Transient {
  const periodIndex = Math.floor(timeMs / AURORA_PERIOD_MS);
  const durationMs = (50 + 60 * createRandom(name, 'aurora', periodIndex)()) * MINUTE_MS;
  const activity = getTimeNoise(`${name} aurora`, 20 * MINUTE_MS, timeMs);
  return createAurora({
    startMs: periodIndex * AURORA_PERIOD_MS,
    endMs: periodIndex * AURORA_PERIOD_MS + durationMs,
    brightness: 18.6 - 0.6 * activity,
    distanceKm: 130 - 110 * activity,
  });
}

/** The meteors, aircraft, lightning and aurora of `scene` that overlap one frame's `interval`. */
export function listSceneEvents(scene: Scene, interval: TimeInterval): Transient[] {
  const events = range(
    Math.floor((interval.startMs - AIRCRAFT_DURATION_MS) / FRAME_INTERVAL_MS),
    Math.ceil(interval.endMs / FRAME_INTERVAL_MS),
  ).flatMap((frameIndex) => createFrameEvents(scene, frameIndex));
  if (Math.abs(scene.site.lat) > MIN_AURORA_LATITUDE_DEG) {
    events.push(createAuroraDisplay(scene, interval.startMs));
  }
  return events.filter(
    ({ startMs, endMs }) => startMs < interval.endMs && endMs > interval.startMs,
  );
}

/**
 * Frame starts that sample `interval` every `spacingMs`, a multiple of `FRAME_INTERVAL_MS`. A frame
 * with a short event comes with its adjacent frames, which the detectors compare it with.
 */
export function listFrameStarts(scene: Scene, interval: TimeInterval, spacingMs: number): number[] {
  const firstStartMs = Math.ceil(interval.startMs / spacingMs) * spacingMs;
  const startsMs = range(firstStartMs, interval.endMs, spacingMs).flatMap((startMs) => {
    const events = listSceneEvents(scene, { startMs, endMs: startMs + FRAME_INTERVAL_MS });
    const offsets = events.some(({ kind }) => kind !== 'aurora') ? [-2, -1, 0, 1] : [0];
    return offsets.map((offset) => startMs + offset * FRAME_INTERVAL_MS);
  });
  return [...new Set(startsMs)]
    .filter((startMs) => startMs >= interval.startMs && startMs < interval.endMs)
    .sort((a, b) => a - b);
}
