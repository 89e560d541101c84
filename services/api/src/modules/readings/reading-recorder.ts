import {
  ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG,
  CIVIL_TWILIGHT_ALTITUDE_DEG,
  getBodyDirection,
  getSunAltitudeDeg,
} from '@nightdome/astronomy';
import { HOUR_MS, mapReadingMetrics, type ReadingValues, type Site } from '@nightdome/contracts';
import { group, min } from 'd3-array';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/open-database.ts';
import type { CameraRow } from '../cameras/tables.ts';
import {
  type Aggregate,
  createAggregate,
  getMeans,
  mergeAggregates,
  roundValue,
} from './aggregate.ts';
import { type HourlyRollupRow, hourlyRollups, nightlyRollups, readings } from './tables.ts';

export interface NewReading extends ReadingValues {
  atMs: number;
  nightDate: string;
}

export type ReadingRecorder = (camera: CameraRow, newReadings: NewReading[]) => void;

const { placeholder } = sql;

function classifyLighting(site: Site, hourStartMs: number): HourlyRollupRow['lighting'] {
  if (getSunAltitudeDeg(site, hourStartMs + HOUR_MS / 2) > CIVIL_TWILIGHT_ALTITUDE_DEG)
    return 'day';
  const isMoonless = [hourStartMs, hourStartMs + HOUR_MS].every(
    (timeMs) =>
      getSunAltitudeDeg(site, timeMs) < ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG &&
      getBodyDirection('Moon', site, timeMs).altitudeDeg < 0,
  );
  return isMoonless ? 'moonless' : 'night';
}

function extendAggregate(stored: Aggregate | undefined, added: NewReading[]): Aggregate {
  return mergeAggregates(added.map(createAggregate).concat(stored ?? []));
}

function createHourlyRecorder(database: Database): ReadingRecorder {
  const key = { cameraId: placeholder('cameraId'), startMs: placeholder('startMs') };
  const selectRollup = database
    .select()
    .from(hourlyRollups)
    .where(and(eq(hourlyRollups.cameraId, key.cameraId), eq(hourlyRollups.startMs, key.startMs)))
    .prepare();
  const upsertRollup = database
    .insert(hourlyRollups)
    .values({
      ...key,
      nightDate: placeholder('nightDate'),
      lighting: placeholder('lighting'),
      cloudPct: placeholder('cloudPct'),
      tempC: placeholder('tempC'),
      skyBrightness: placeholder('skyBrightness'),
      aggregate: placeholder('aggregate'),
    })
    .onConflictDoUpdate({
      target: [hourlyRollups.cameraId, hourlyRollups.startMs],
      set: {
        nightDate: sql`excluded.night_date`,
        cloudPct: sql`excluded.cloud_pct`,
        tempC: sql`excluded.temp_c`,
        skyBrightness: sql`excluded.sky_brightness`,
        aggregate: sql`excluded.aggregate`,
      },
    })
    .prepare();

  return (camera, newReadings) => {
    for (const [startMs, added] of group(newReadings, ({ atMs }) => atMs - (atMs % HOUR_MS))) {
      const stored = selectRollup.get({ cameraId: camera.id, startMs });
      const aggregate = extendAggregate(stored?.aggregate, added);
      upsertRollup.run({
        ...getMeans(aggregate),
        cameraId: camera.id,
        startMs,
        nightDate: min([stored, ...added], (row) => row?.nightDate),
        lighting: stored?.lighting ?? classifyLighting(camera, startMs),
        aggregate,
      });
    }
  };
}

function createNightlyRecorder(database: Database): ReadingRecorder {
  const key = { cameraId: placeholder('cameraId'), nightDate: placeholder('nightDate') };
  const selectRollup = database
    .select()
    .from(nightlyRollups)
    .where(
      and(eq(nightlyRollups.cameraId, key.cameraId), eq(nightlyRollups.nightDate, key.nightDate)),
    )
    .prepare();
  const upsertRollup = database
    .insert(nightlyRollups)
    .values({ ...key, aggregate: placeholder('aggregate') })
    .onConflictDoUpdate({
      target: [nightlyRollups.cameraId, nightlyRollups.nightDate],
      set: { aggregate: sql`excluded.aggregate` },
    })
    .prepare();

  return ({ id: cameraId }, newReadings) => {
    for (const [nightDate, added] of group(newReadings, (reading) => reading.nightDate)) {
      const stored = selectRollup.get({ cameraId, nightDate });
      upsertRollup.run({
        cameraId,
        nightDate,
        aggregate: extendAggregate(stored?.aggregate, added),
      });
    }
  };
}

/**
 * Prepares the statements that store readings and extend their rollups. Call the result inside a
 * transaction. It ignores a reading whose `atMs` the camera already has.
 */
export function createReadingRecorder(database: Database): ReadingRecorder {
  const insertReading = database
    .insert(readings)
    .values({
      cameraId: placeholder('cameraId'),
      atMs: placeholder('atMs'),
      ...mapReadingMetrics((metric) => placeholder(metric)),
    })
    .onConflictDoNothing()
    .prepare();
  const rollupRecorders = [createHourlyRecorder(database), createNightlyRecorder(database)];

  return (camera, newReadings) => {
    const inserted = newReadings.filter((reading) => {
      const values = mapReadingMetrics((metric) => roundValue(reading[metric]));
      return insertReading.run({ cameraId: camera.id, atMs: reading.atMs, ...values }).changes > 0;
    });
    for (const recordRollups of rollupRecorders) recordRollups(camera, inserted);
  };
}
