import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';
import type { Aggregate } from './aggregate.ts';

export const readings = sqliteTable(
  'readings',
  {
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    atMs: integer().notNull(),
    skyBrightness: real(),
    tempC: real(),
    humidityPct: real(),
    starCount: integer(),
    starFwhmPx: real(),
    cloudPct: real(),
  },
  (table) => [primaryKey({ columns: [table.cameraId, table.atMs] })],
);

/** One row for each UTC hour with readings. */
export const hourlyRollups = sqliteTable(
  'hourly_rollups',
  {
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    startMs: integer().notNull(),
    /** The earlier night, for the hour that contains solar noon. */
    nightDate: text().notNull(),
    /** `night` lies between civil dusk and dawn; `moonless` also has neither twilight nor Moon. */
    lighting: text({ enum: ['day', 'night', 'moonless'] }).notNull(),
    /** Means from `aggregate`, for queries. */
    cloudPct: real(),
    tempC: real(),
    skyBrightness: real(),
    aggregate: text({ mode: 'json' }).$type<Aggregate>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.cameraId, table.startMs] }),
    // Covers the yearly statistics, which therefore read no table rows.
    index('hourly_rollups_by_night')
      .on(table.cameraId, table.nightDate, table.lighting, table.cloudPct, table.skyBrightness)
      .where(sql`lighting <> 'day'`),
  ],
);

export const nightlyRollups = sqliteTable(
  'nightly_rollups',
  {
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    nightDate: text().notNull(),
    aggregate: text({ mode: 'json' }).$type<Aggregate>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cameraId, table.nightDate] })],
);

export type ReadingRow = typeof readings.$inferSelect;
export type HourlyRollupRow = typeof hourlyRollups.$inferSelect;
export type NightlyRollupRow = typeof nightlyRollups.$inferSelect;
