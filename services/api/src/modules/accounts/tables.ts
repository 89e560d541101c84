import type { Units } from '@nightdome/contracts';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  createdAtMs: integer().notNull(),
  redLight: integer({ mode: 'boolean' }).notNull().default(false),
  units: text().$type<Units>().notNull().default('metric'),
  pushToken: text(),
});

export const sessions = sqliteTable(
  'sessions',
  {
    /** Hash of the session token. */
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAtMs: integer().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const signInCodes = sqliteTable(
  'sign_in_codes',
  {
    id: integer().primaryKey(),
    /** Keyed hash, so that no address is stored before its owner has signed in. */
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    createdAtMs: integer().notNull(),
    failedAttemptCount: integer().notNull().default(0),
  },
  (table) => [index('sign_in_codes_by_email').on(table.emailHash)],
);

export type UserRow = typeof users.$inferSelect;
