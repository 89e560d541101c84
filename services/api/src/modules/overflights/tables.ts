import type { ReceiverKind } from '@nightdome/contracts';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';

export const receivers = sqliteTable(
  'receivers',
  {
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    kind: text().$type<ReceiverKind>().notNull(),
    reportedAtMs: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cameraId, table.kind] })],
);

export const receiverPositions = sqliteTable(
  'receiver_positions',
  {
    cameraId: text()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    atMs: integer().notNull(),
    kind: text().$type<ReceiverKind>().notNull(),
    objectId: text().notNull(),
    name: text(),
    lat: real().notNull(),
    lon: real().notNull(),
    heightM: real().notNull(),
    expiresAtMs: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.cameraId, table.atMs, table.kind, table.objectId] }),
    index('receiver_positions_by_expiry').on(table.expiresAtMs),
  ],
);
