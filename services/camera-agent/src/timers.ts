import { setTimeout } from 'node:timers/promises';

export async function waitForTimeoutOrAbort(timeoutMs: number, signal: AbortSignal): Promise<void> {
  await setTimeout(timeoutMs, undefined, { signal }).catch(() => undefined);
}
