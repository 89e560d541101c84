import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { MediaCache } from '../platform/media-cache.ts';
import type { PlatformServices } from '../platform/platform-services.ts';
import { usePreferenceStore } from '../stores/preference-store.ts';
import { setServerUrl, useSessionStore } from '../stores/session-store.ts';
import { monitorConnectivity } from './connectivity.ts';
import { queryClient } from './query-client.ts';
import { persistenceOptions } from './query-persistence.ts';

async function clearCaches(mediaCache: MediaCache): Promise<void> {
  queryClient.clear();
  await Promise.allSettled([persistenceOptions.persister.removeClient(), mediaCache.clear()]);
}

/** Restores the persisted state and starts the process-wide subscriptions. Call it once. */
export async function initializeApp({
  defaultServerUrl,
  mediaCache,
}: PlatformServices): Promise<void> {
  // Unreadable storage is equivalent to a first start.
  await Promise.allSettled([
    useSessionStore.persist.rehydrate(),
    usePreferenceStore.persist.rehydrate(),
    persistQueryClientRestore(persistenceOptions),
  ]);
  // Persistence is throttled, so even a recent reply can predate a saved change.
  void queryClient.invalidateQueries();
  useSessionStore.subscribe((session, previous) => {
    if (session.userId !== previous.userId || session.serverUrl !== previous.serverUrl)
      void clearCaches(mediaCache);
  });
  if (useSessionStore.getState().serverUrl === '') setServerUrl(defaultServerUrl);
  persistQueryClientSubscribe(persistenceOptions);
  monitorConnectivity();
}
