import type { FireballSolution, Site, UnsolvedReason } from '@nightdome/contracts';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';
import { events } from '../events/tables.ts';

/** Its contributions are the events whose `fireballId` names it. */
export const fireballs = sqliteTable(
  'fireballs',
  {
    id: text().primaryKey(),
    atMs: integer().notNull(),
    /** Null exactly when there is a `solution`. */
    reason: text().$type<UnsolvedReason>(),
    /** All that remains of the contributions of deleted cameras. */
    deletedCameraCount: integer().notNull().default(0),
    solution: text({ mode: 'json' }).$type<FireballSolution>(),
  },
  (table) => [index('fireballs_by_time').on(table.atMs, table.id)],
);

export type FireballRow = typeof fireballs.$inferSelect;

/** A meteor event that was admitted to the network, with its camera's state at that time. */
export const networkObservations = sqliteTable(
  'network_observations',
  {
    eventId: text()
      .primaryKey()
      .references(() => events.id, { onDelete: 'cascade' }),
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    startAtMs: integer().notNull(),
    site: text({ mode: 'json' }).$type<Site>().notNull(),
    calibrationRmsDeg: real().notNull(),
    residualDeg: real(),
    clockOffsetS: real(),
  },
  (table) => [
    index('network_observations_by_camera').on(table.cameraId),
    index('network_observations_by_time').on(table.startAtMs),
  ],
);

export type NetworkObservationRow = typeof networkObservations.$inferSelect;
