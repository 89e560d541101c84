import type { Detection, EventType, PixelPoint, TrackPoint } from '@nightdome/contracts';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';
import { nights } from '../nights/tables.ts';

export const events = sqliteTable(
  'events',
  {
    id: text().primaryKey(),
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    nightId: text()
      .notNull()
      .references(() => nights.id, { onDelete: 'cascade' }),
    type: text().$type<EventType>().notNull(),
    /** The type before the owner first corrected it; `objectName` belongs to that type. */
    detectedType: text().$type<EventType>(),
    objectName: text(),
    confidence: real().notNull(),
    /** Best estimate of the time; `startAtMs` to `endAtMs` certainly contains the event. */
    atMs: integer().notNull(),
    startAtMs: integer().notNull(),
    endAtMs: integer().notNull(),
    /** Joins `images.takenAtMs`. An agent may upload a detection before its frame. */
    frameTakenAtMs: integer().notNull(),
    cropKey: text().notNull(),
    cropBox: text({ mode: 'json' }).$type<Detection['cropBox']>().notNull(),
    startPx: text({ mode: 'json' }).$type<PixelPoint>(),
    endPx: text({ mode: 'json' }).$type<PixelPoint>(),
    track: text({ mode: 'json' }).$type<TrackPoint[]>().notNull(),
    magnitude: real(),
    showerName: text(),
    fireballId: text(),
    /** A dismissed event is hidden and never counted. */
    isDismissed: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('events_by_camera').on(table.cameraId, table.atMs, table.id),
    index('events_by_camera_and_type').on(
      table.cameraId,
      table.isDismissed,
      table.type,
      table.atMs,
      table.id,
    ),
    index('events_by_night').on(table.nightId, table.isDismissed, table.type),
    index('events_by_type').on(table.type, table.startAtMs),
    index('events_by_fireball').on(table.fireballId),
  ],
);

export type EventRow = typeof events.$inferSelect;
export type NewEventRow = typeof events.$inferInsert;
