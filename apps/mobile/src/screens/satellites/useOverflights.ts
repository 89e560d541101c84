import { type OverflightSnapshot, SECOND_MS } from '@nightdome/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks/useApiQuery.ts';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Paths of satellites, aircraft and balloons around `at`; without `at`, it follows the present. */
export function useOverflights(
  cameraId: string | undefined,
  at?: string,
): UseQueryResult<OverflightSnapshot> {
  return useApiQuery(
    'getOverflights',
    { params: { id: cameraId ?? '' }, query: { at } },
    {
      isEnabled: cameraId !== undefined,
      pollIntervalMs: at ? undefined : POLL_INTERVAL_MS,
      keepsPreviousData: true,
      isPersisted: false,
    },
  );
}
