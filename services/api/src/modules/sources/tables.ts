import type { ErrorCode } from '@nightdome/contracts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';

/** Polling state of each camera that has an address. */
export const imageSources = sqliteTable('image_sources', {
  cameraId: text()
    .primaryKey()
    .references(() => cameras.id, { onDelete: 'cascade' }),
  nextPollAtMs: integer().notNull(),
  /** Validators and hash of the last reply that had a body. */
  etag: text(),
  lastModified: text(),
  contentHash: text(),
  /** The source's current picture, which may be a skipped placard, and when it appeared. */
  imageId: text(),
  publishedAtMs: integer(),
  /** Consecutive failed polls, and the cause of the last one. */
  failureCount: integer().notNull().default(0),
  errorCode: text().$type<ErrorCode>(),
});

export type ImageSourceRow = typeof imageSources.$inferSelect;
