import type { Heartbeat } from '@nightdome/contracts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';

/** The last heartbeat of each own camera. */
export const heartbeats = sqliteTable('heartbeats', {
  cameraId: text()
    .primaryKey()
    .references(() => cameras.id, { onDelete: 'cascade' }),
  receivedAtMs: integer().notNull(),
  heartbeat: text({ mode: 'json' }).$type<Heartbeat>().notNull(),
  /** Kept across heartbeats, because a weak power supply fails only under load. */
  lastUndervoltageAtMs: integer(),
});
