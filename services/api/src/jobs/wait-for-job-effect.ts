import { setTimeout } from 'node:timers/promises';
import type { ServerContext } from '../context.ts';

const TIMEOUT_MS = 2500;
const CHECK_INTERVAL_MS = 20;

/** Briefly holds a reply until `isEffectVisible`. After the timeout, the job finishes unobserved. */
export async function waitForJobEffect(
  { shutdownSignal }: ServerContext,
  isEffectVisible: () => boolean,
): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!shutdownSignal.aborted && !isEffectVisible() && performance.now() < deadlineMs) {
    await setTimeout(CHECK_INTERVAL_MS);
  }
}
