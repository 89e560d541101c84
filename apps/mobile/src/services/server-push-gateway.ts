import { type PushMessage, SECOND_MS } from '@nightdome/contracts';
import type { PushGateway } from '../platform/push-gateway.ts';
import { usePreferenceStore } from '../stores/preference-store.ts';
import { callApi, REQUEST_TIMEOUT_MS } from './api-client.ts';

/** Below the idle timeout of common proxies. */
const LONG_POLL_WAIT_MS = 25 * SECOND_MS;
const RETRY_DELAY_MS = 10 * SECOND_MS;

/**
 * Receives messages by long-polling the Nightdome server. The id of the last one is stored on the
 * device, so the next connection delivers what was missed, newest first.
 */
export function createServerPushGateway(): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  let connection: AbortController | undefined;

  async function receiveMessages(token: string, signal: AbortSignal): Promise<void> {
    const cursorKey = `push.cursor.${token}`;
    while (!signal.aborted) {
      const after = Number(usePreferenceStore.getState()[cursorKey] ?? 0);
      const page = await callApi(
        'listPushMessages',
        { query: { after, waitMs: LONG_POLL_WAIT_MS } },
        { signal, timeoutMs: LONG_POLL_WAIT_MS + REQUEST_TIMEOUT_MS },
      ).catch(() => new Promise<void>((resolve) => setTimeout(resolve, RETRY_DELAY_MS)));
      if (!page || page.items.length === 0) continue;
      usePreferenceStore.setState({ [cursorKey]: page.items[0].id });
      for (const message of page.items) handlers.forEach((handler) => handler(message));
    }
  }

  return {
    register(token) {
      connection?.abort();
      connection = new AbortController();
      if (token !== null) void receiveMessages(token, connection.signal);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
