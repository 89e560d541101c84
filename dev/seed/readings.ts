import { setImmediate } from 'node:timers/promises';
import {
  CIVIL_TWILIGHT_ALTITUDE_DEG,
  getSunAltitudeDeg,
  type TimeInterval,
} from '@nightdome/astronomy';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { pairs } from 'd3-array';
import { runTransaction } from '../../services/api/src/database/open-database.ts';
import { matchHours } from '../../services/api/src/modules/readings/reading-queries.ts';
import { createReadingRecorder } from '../../services/api/src/modules/readings/reading-recorder.ts';
import { hourlyRollups } from '../../services/api/src/modules/readings/tables.ts';
import type { DevContext, SeededCamera } from '../dev-context.ts';
import { getRenderedHistoryStartMs, HISTORY_YEAR_COUNT } from './nights.ts';
import { generateSceneReadings } from './scene-readings.ts';

const HISTORY_MS = HISTORY_YEAR_COUNT * 365 * DAY_MS;
const DENSE_HISTORY_MS = 4 * DAY_MS;
const DENSE_SPACING_MS = 5 * MINUTE_MS;

/** The parts of `interval` that an earlier start has not seeded. */
function listEmptyIntervals(
  dev: DevContext,
  cameraId: string,
  interval: TimeInterval,
): TimeInterval[] {
  const hourStartsMs = dev.server.context.database
    .select({ startMs: hourlyRollups.startMs })
    .from(hourlyRollups)
    .where(matchHours(cameraId, interval))
    .orderBy(hourlyRollups.startMs)
    .all()
    .map(({ startMs }) => startMs);
  return pairs([interval.startMs - HOUR_MS, ...hourStartsMs, interval.endMs])
    .map(([previousMs, endMs]) => ({ startMs: previousMs + HOUR_MS, endMs }))
    .filter(({ startMs, endMs }) => endMs > startMs);
}

/** Omits the darkness after `renderedStartMs`, whose readings are measured from frames. */
async function seedInterval(
  dev: DevContext,
  { scene, row }: SeededCamera,
  interval: TimeInterval,
  spacingMs: number,
  renderedStartMs = Infinity,
): Promise<void> {
  const { database } = dev.server.context;
  const recordReadings = createReadingRecorder(database);
  for (const readings of generateSceneReadings(scene, row, interval, spacingMs)) {
    const unrendered = readings.filter(
      ({ atMs }) =>
        atMs < renderedStartMs || getSunAltitudeDeg(row, atMs) > CIVIL_TWILIGHT_ALTITUDE_DEG,
    );
    runTransaction(database, () => recordReadings(row, unrendered));
    await setImmediate(undefined, { signal: dev.signal });
  }
}

/** Seeds the last days of all cameras first, because the Night chart and the forecast use them. */
export async function seedReadings(dev: DevContext, cameras: SeededCamera[]): Promise<void> {
  const nowMs = dev.server.context.clock.getTimeMs();
  const recent = { startMs: nowMs - DENSE_HISTORY_MS, endMs: nowMs - DENSE_SPACING_MS };
  const older = { startMs: nowMs - HISTORY_MS, endMs: recent.startMs };
  for (const [index, camera] of cameras.entries()) {
    const renderedStartMs = getRenderedHistoryStartMs(camera, index, nowMs);
    await seedInterval(dev, camera, recent, DENSE_SPACING_MS, renderedStartMs);
  }
  for (const camera of cameras) {
    for (const interval of listEmptyIntervals(dev, camera.row.id, older).reverse()) {
      await seedInterval(dev, camera, interval, HOUR_MS);
    }
  }
}
