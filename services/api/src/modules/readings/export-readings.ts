import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import type { TimeInterval } from '@nightdome/astronomy';
import {
  formatTimestamp,
  HOUR_MS,
  READING_METRICS,
  type ReadingValues,
  type Routes,
} from '@nightdome/contracts';
import { and, gte } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import type { RouteRequest } from '../../http/route-handler.ts';
import { getMeans } from './aggregate.ts';
import { resolvePeriod } from './reading-period.ts';
import { matchHours, matchReadings } from './reading-queries.ts';
import { hourlyRollups, readings } from './tables.ts';

/** One batch occupies the request thread for a few milliseconds. */
const BATCH_ROW_COUNT = 500;

type BatchLoader = (interval: TimeInterval) => (ReadingValues & { atMs: number })[];

/** No field needs quoting: each is a timestamp, a number, or empty for null. */
function formatLine(fields: (string | number | null)[]): string {
  return `${fields.join(',')}\r\n`;
}

async function* generateCsv(
  loadBatch: BatchLoader,
  { startMs, endMs }: TimeInterval,
): AsyncGenerator<string> {
  yield formatLine(['at', ...READING_METRICS]);
  let rows = loadBatch({ startMs, endMs });
  while (rows.length > 0) {
    yield rows
      .map((row) =>
        formatLine([formatTimestamp(row.atMs), ...READING_METRICS.map((metric) => row[metric])]),
      )
      .join('');
    await setImmediate();
    rows = loadBatch({ startMs: rows[rows.length - 1].atMs + 1, endMs });
  }
}

export async function exportReadings(
  context: ServerContext,
  { camera, query, response }: RouteRequest<Routes['exportReadings']>,
): Promise<void> {
  const { database } = context;
  const { firstDate, lastDate, startMs, endMs } = resolvePeriod(context, camera, query);
  const loadFrames: BatchLoader = (interval) =>
    database
      .select()
      .from(readings)
      .where(matchReadings(camera.id, interval))
      .orderBy(readings.atMs)
      .limit(BATCH_ROW_COUNT)
      .all();
  const loadHours: BatchLoader = (interval) =>
    database
      .select({ atMs: hourlyRollups.startMs, aggregate: hourlyRollups.aggregate })
      .from(hourlyRollups)
      .where(and(matchHours(camera.id, interval), gte(hourlyRollups.nightDate, firstDate)))
      .orderBy(hourlyRollups.startMs)
      .limit(BATCH_ROW_COUNT)
      .all()
      .map(({ atMs, aggregate }) => ({ atMs, ...getMeans(aggregate) }));
  // The period's first hour may begin before its solar noon.
  const csv =
    query.resolution === 'hour'
      ? generateCsv(loadHours, { startMs: startMs - HOUR_MS, endMs })
      : generateCsv(loadFrames, { startMs, endMs });

  response.attachment(`readings-${firstDate}-to-${lastDate}.csv`);
  await pipeline(csv, response).catch((error: NodeJS.ErrnoException) => {
    // A cancelled download is not a server fault.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
