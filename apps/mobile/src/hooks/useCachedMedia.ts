import { useEffect, useState } from 'react';
import type { MediaHandle } from '../platform/media-cache.ts';
import { usePlatform } from '../platform/usePlatform.ts';
import { resolveServerUrl } from '../services/api-client.ts';
import { useIsOffline } from './useIsOffline.ts';

interface CachedMedia {
  uri: string | null;
  hasFailed: boolean;
}

/**
 * Opens the local copy of one file; `mediaKey` must not change while the component is mounted.
 * A failed download is retried when `url` gets a new signature or connectivity changes.
 */
export function useCachedMedia(mediaKey: string, url: string): CachedMedia {
  const { mediaCache } = usePlatform();
  const isOffline = useIsOffline();
  const [handle, setHandle] = useState<MediaHandle | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (handle) return;
    let isCancelled = false;
    mediaCache.openMedia(mediaKey, resolveServerUrl(url)).then(
      (openedHandle) => (isCancelled ? openedHandle.release() : setHandle(openedHandle)),
      () => isCancelled || setHasFailed(true),
    );
    return () => {
      isCancelled = true;
    };
  }, [mediaCache, mediaKey, url, handle, isOffline]);

  useEffect(() => () => handle?.release(), [handle]);

  return { uri: handle?.uri ?? null, hasFailed: hasFailed && handle === null };
}
