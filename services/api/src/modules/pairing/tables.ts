import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { cameras } from '../cameras/tables.ts';

/** The unused enrollment token of a camera. Exchanging it deletes the row. */
export const enrollmentTokens = sqliteTable('enrollment_tokens', {
  cameraId: text()
    .primaryKey()
    .references(() => cameras.id, { onDelete: 'cascade' }),
  /** Names the token to the camera that still holds the previous device token. */
  setupRequestId: text().notNull(),
  tokenHash: text().notNull().unique(),
  expiresAtMs: integer().notNull(),
});

export type EnrollmentTokenRow = typeof enrollmentTokens.$inferSelect;
