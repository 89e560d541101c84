import { existsSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { MIGRATIONS_DIRECTORY } from '../paths.ts';
import { definePreparedQuery } from './prepared-queries.ts';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

const BUSY_TIMEOUT_MS = 10_000;

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'nightdome.sqlite');
}

export function assertDatabaseExists(dataDirectory: string): void {
  if (!existsSync(getDatabasePath(dataDirectory))) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} contains no Nightdome database`);
  }
}

export function openDatabase(dataDirectory: string): Database {
  const client = new Sqlite(getDatabasePath(dataDirectory), { timeout: BUSY_TIMEOUT_MS });
  client.pragma('journal_mode = WAL');
  // A camera deletes an acknowledged frame, so a commit must survive a power loss.
  client.pragma('synchronous = FULL');
  client.pragma('secure_delete = ON');
  const database = drizzle({ client, casing: 'snake_case' });
  // A migration that rebuilds a table would otherwise cascade its DROP TABLE to the child rows.
  client.pragma('foreign_keys = OFF');
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  client.pragma('foreign_keys = ON');
  return database;
}

const getTransaction = definePreparedQuery(({ $client }) =>
  $client.transaction((operation: () => unknown) => operation()),
);

/**
 * Runs the synchronous `operation` atomically; nested calls become savepoints. The write lock is
 * taken first, so that a command-line process on the same database causes a wait, not an error.
 */
export function runTransaction<Result>(database: Database, operation: () => Result): Result {
  return getTransaction(database).immediate(operation) as Result;
}
