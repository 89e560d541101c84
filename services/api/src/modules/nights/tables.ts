import type {
  NightReport,
  NightTimeline,
  TimelapseFailure,
  TwilightKind,
} from '@nightdome/contracts';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';

export const nights = sqliteTable(
  'nights',
  {
    id: text().primaryKey(),
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    /** Local date of the evening. */
    date: text().notNull(),
    /** Solar noon to solar noon. */
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    twilightKind: text().$type<TwilightKind>().notNull(),
    duskMs: integer(),
    dawnMs: integer(),
    imageCount: integer().notNull().default(0),

    /** Frames have been added since the products were built. */
    isOutdated: integer({ mode: 'boolean' }).notNull().default(false),
    /** Time of the scheduled or running build; null once the night is finalized. */
    buildDueAtMs: integer(),
    builtAtMs: integer(),
    /** Part of the products' file names, so that each build has new addresses; null without any. */
    productVersion: integer(),
    coveragePct: real(),
    timelapseFailure: text().$type<TimelapseFailure>(),
    /** Failures of a running encoder, each of which reduces the video's size. */
    encoderFailureCount: integer().notNull().default(0),
    /** Consecutive builds after dawn that left the night without a timelapse. */
    failedBuildCount: integer().notNull().default(0),

    /** An import has not finished this night, so retention must wait. */
    isImporting: integer({ mode: 'boolean' }).notNull().default(false),
    /** Frames have arrived since retention last ran on this night. */
    hasPurgeableFiles: integer({ mode: 'boolean' }).notNull().default(false),
    /** Retention has removed the frames of the products, which can never be built again. */
    isPurged: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('nights_by_date').on(table.cameraId, table.date),
    index('nights_by_start').on(table.cameraId, table.startMs, table.id),
    index('nights_by_retention').on(table.hasPurgeableFiles, table.endMs),
  ],
);

/** The large results of the last build, apart from the rows that lists and uploads read. */
export const nightDetails = sqliteTable('night_details', {
  nightId: text()
    .primaryKey()
    .references(() => nights.id, { onDelete: 'cascade' }),
  aspectRatio: real(),
  report: text({ mode: 'json' }).$type<NightReport>().notNull(),
  strip: text({ mode: 'json' }).$type<Array<{ id: string; takenAt: string }>>().notNull(),
  timeline: text({ mode: 'json' }).$type<NightTimeline>(),
});

export type NightRow = typeof nights.$inferSelect;
export type NightDetailRow = typeof nightDetails.$inferSelect;
