import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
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
  },
  (table) => [uniqueIndex('nights_by_date').on(table.cameraId, table.date)],
);

export type NightRow = typeof nights.$inferSelect;
