import type { FrameReport } from '@nightdome/contracts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';

/** The report of each camera's newest analysed frame. */
export const latestReports = sqliteTable('latest_reports', {
  cameraId: text()
    .primaryKey()
    .references(() => cameras.id, { onDelete: 'cascade' }),
  measuredAtMs: integer().notNull(),
  report: text({ mode: 'json' }).$type<FrameReport>().notNull(),
});
