import { setMaxListeners } from 'node:events';

const SHUTDOWN_TIMEOUT_MS = 15_000;

const shutdown = new AbortController();
const cleanups: (() => unknown)[] = [];

export const shutdownSignal = shutdown.signal;
setMaxListeners(0, shutdownSignal);

/** Cleanups run at shutdown, one at a time, in reverse order of registration. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

/** Resolves with whether `task` succeeded. A failure is printed unless shutdown caused it. */
export async function runInBackground(
  name: string,
  task: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await task();
    return true;
  } catch (error) {
    if (!shutdownSignal.aborted) console.error(`${name} failed:`, error);
    return false;
  }
}

async function stopProcess(): Promise<void> {
  // npm and tsx each forward the terminal's signal, so it can arrive more than once.
  if (shutdownSignal.aborted) return;
  shutdown.abort();
  setTimeout(() => {
    console.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  for (const cleanup of cleanups) {
    await Promise.resolve().then(cleanup).catch(console.error);
  }
  process.exit(0);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopProcess);
