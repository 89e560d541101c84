import type { Nowcast } from '@nightdome/imaging';
import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';

/** Each camera's newest extrapolation of cloud motion. */
export const nowcasts = sqliteTable('nowcasts', {
  cameraId: text()
    .primaryKey()
    .references(() => cameras.id, { onDelete: 'cascade' }),
  issuedAtMs: integer().notNull(),
  isOriented: integer({ mode: 'boolean' }).notNull(),
  /** Null where motion had no skill. */
  nowcast: text({ mode: 'json' }).$type<Nowcast>(),
});

/** Issued forecasts of the mean cloud cover over the whole UTC hours from `startMs` to `endMs`. */
export const forecasts = sqliteTable(
  'forecasts',
  {
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    issuedAtMs: integer().notNull(),
    horizon: text({ enum: ['nextHour', 'tonight'] }).notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    cloudPct: real().notNull(),
    /** The cover at the time of issue, which is the forecast "no change". */
    initialCloudPct: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cameraId, table.issuedAtMs, table.horizon] })],
);

export type NowcastRow = typeof nowcasts.$inferSelect;
export type ForecastRow = typeof forecasts.$inferSelect;
