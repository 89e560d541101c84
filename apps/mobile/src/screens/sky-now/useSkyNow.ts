import type { SkyNow } from '@nightdome/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks/useApiQuery.ts';
import { CAMERA_POLL_INTERVAL_MS } from '../../hooks/useCameras.ts';

export function useSkyNow(id: string): UseQueryResult<SkyNow> {
  return useApiQuery('getSkyNow', { params: { id } }, { pollIntervalMs: CAMERA_POLL_INTERVAL_MS });
}
