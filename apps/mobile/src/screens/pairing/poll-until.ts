import { PAIRING_POLL_INTERVAL_MS, PAIRING_TIMEOUT_MS } from '@nightdome/contracts';
import { hasErrorCode } from '../../services/request-error.ts';

/** These occur while the phone switches between its own network and the hotspot. */
function ignoreNetworkError(error: unknown): null {
  if (
    hasErrorCode(
      error,
      'NETWORK_UNREACHABLE',
      'REQUEST_TIMEOUT',
      'UNEXPECTED_RESPONSE',
      'SERVER_BUSY',
    )
  )
    return null;
  throw error;
}

function waitForTimeoutOrAbort(timeoutMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, timeoutMs);
    signal.addEventListener('abort', () => resolve());
  });
}

/** Calls `fetchValue` every 3 s until it gives a value. Gives null after 3 minutes or on abort. */
export async function pollUntilValue<Value>(
  fetchValue: () => Promise<Value | null>,
  signal: AbortSignal,
): Promise<Value | null> {
  const deadlineMs = Date.now() + PAIRING_TIMEOUT_MS;
  while (!signal.aborted) {
    const startMs = Date.now();
    const value = await fetchValue().catch(ignoreNetworkError);
    if (value !== null || startMs >= deadlineMs) return value;
    await waitForTimeoutOrAbort(startMs + PAIRING_POLL_INTERVAL_MS - Date.now(), signal);
  }
  return null;
}
