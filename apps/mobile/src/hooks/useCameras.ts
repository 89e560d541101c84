import { SECOND_MS, type Camera, type Page } from '@nightdome/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery, type ApiQueryOptions } from './useApiQuery.ts';

export const CAMERA_POLL_INTERVAL_MS = 30 * SECOND_MS;

export function useCameras(options?: ApiQueryOptions): UseQueryResult<Page<Camera>> {
  return useApiQuery('listCameras', {}, options);
}
