import path from 'node:path';
import Sqlite from 'better-sqlite3';

export interface RunnerLock {
  close(): void;
}

/**
 * Takes the lock that lets one process at a time run the jobs of `dataDirectory`, or returns null.
 * It is an SQLite file lock, which the operating system releases when its process dies.
 */
export function acquireRunnerLock(dataDirectory: string): RunnerLock | null {
  const lock = new Sqlite(path.join(dataDirectory, 'job-runner.lock'), { timeout: 0 });
  try {
    return lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
}
