import { SECOND_MS, type Image } from '@nightdome/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { CAMERA_POLL_INTERVAL_MS } from '../../hooks/useCameras.ts';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused.ts';
import type { MediaCache } from '../../platform/media-cache.ts';
import { usePlatform } from '../../platform/usePlatform.ts';
import { callApi, resolveServerUrl } from '../../services/api-client.ts';
import { buildMediaKey } from '../../services/media-key.ts';
import { buildQueryKey } from '../../services/query-client.ts';
import { hasErrorCode } from '../../services/request-error.ts';

const FIRST_IMAGE_POLL_INTERVAL_MS = 3 * SECOND_MS;

function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'NOT_FOUND')) return null;
  throw error;
}

async function fetchLatestImage(cameraId: string, mediaCache: MediaCache): Promise<Image | null> {
  const image = await callApi('getLatestImage', { params: { id: cameraId } }).catch(ignoreNotFound);
  if (image) {
    await mediaCache
      .openMedia(buildMediaKey(image.url), resolveServerUrl(image.url))
      .then((handle) => handle.release(), ignoreNotFound);
  }
  return image;
}

/**
 * Polls the newest image; null before the first one. The data changes only once the file is in
 * the media cache, so the caption matches the picture and an offline restart can show both.
 */
export function useLatestImage(cameraId: string): UseQueryResult<Image | null> {
  const { mediaCache } = usePlatform();
  return useQuery({
    queryKey: [...buildQueryKey('getLatestImage', { params: { id: cameraId } }), 'downloaded'],
    queryFn: () => fetchLatestImage(cameraId, mediaCache),
    enabled: useIsScreenFocused(),
    refetchInterval: ({ state }) =>
      state.data === null ? FIRST_IMAGE_POLL_INTERVAL_MS : CAMERA_POLL_INTERVAL_MS,
  });
}
