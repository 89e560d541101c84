import type { TimeInterval } from '@nightdome/astronomy';
import { and, desc, eq, gte, lt, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { MAX_CLOCK_LEAD_MS } from '../images/capture-time.ts';
import {
  hourlyRollups,
  type NightlyRollupRow,
  nightlyRollups,
  type ReadingRow,
  readings,
} from './tables.ts';

export function matchReadings(cameraId: string, { startMs, endMs }: TimeInterval): SQL | undefined {
  return and(
    eq(readings.cameraId, cameraId),
    gte(readings.atMs, startMs),
    lt(readings.atMs, endMs),
  );
}

/** Matches the hours that start within the interval. */
export function matchHours(cameraId: string, { startMs, endMs }: TimeInterval): SQL | undefined {
  return and(
    eq(hourlyRollups.cameraId, cameraId),
    gte(hourlyRollups.startMs, startMs),
    lt(hourlyRollups.startMs, endMs),
  );
}

/** The newest reading since `startMs` that satisfies `condition`. */
export function findLatestReading(
  { database, clock }: ServerContext,
  cameraId: string,
  startMs = 0,
  condition?: SQL,
): ReadingRow | undefined {
  const endMs = clock.getTimeMs() + MAX_CLOCK_LEAD_MS;
  return database
    .select()
    .from(readings)
    .where(and(matchReadings(cameraId, { startMs, endMs }), condition))
    .orderBy(desc(readings.atMs))
    .get();
}

/** In date order. */
export function listNightlyRollups(
  { database }: ServerContext,
  cameraId: string,
  condition?: SQL,
): Omit<NightlyRollupRow, 'cameraId'>[] {
  return database
    .select({ nightDate: nightlyRollups.nightDate, aggregate: nightlyRollups.aggregate })
    .from(nightlyRollups)
    .where(and(eq(nightlyRollups.cameraId, cameraId), condition))
    .orderBy(nightlyRollups.nightDate)
    .all();
}
