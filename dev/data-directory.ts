import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { acquireRunnerLock, type RunnerLock } from '../services/api/src/jobs/runner-lock.ts';
import { getElementsDirectory } from './local-server.ts';

/** Creates and locks `dataDirectory`; null while another development server holds the lock. */
export function lockDataDirectory(dataDirectory: string): RunnerLock | null {
  mkdirSync(getElementsDirectory(dataDirectory), { recursive: true });
  return acquireRunnerLock(dataDirectory);
}

/** The key persists, because it encrypts the stored API keys and signs media URLs. */
export function ensureSecretKey(dataDirectory: string): string {
  const keyFile = path.join(dataDirectory, 'secret-key');
  if (!existsSync(keyFile))
    writeFileSync(keyFile, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(keyFile, 'utf8');
}
