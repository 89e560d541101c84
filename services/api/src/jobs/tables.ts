import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const jobs = sqliteTable(
  'jobs',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    type: text().notNull(),
    payload: text({ mode: 'json' }).notNull(),
    /** Jobs with the same key run one at a time, in order of priority and then insertion. */
    queueKey: text().notNull(),
    /** At most one waiting job has this key. It is cleared when the job starts. */
    deduplicationKey: text().unique(),
    priority: integer().notNull(),
    runAtMs: integer().notNull(),
    failureCount: integer().notNull().default(0),
  },
  (table) => [
    index('jobs_by_order').on(table.priority, table.id, table.runAtMs, table.queueKey),
    index('jobs_by_queue').on(table.queueKey),
  ],
);

export type JobRow = typeof jobs.$inferSelect;
