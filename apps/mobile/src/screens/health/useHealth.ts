import { type Health, SECOND_MS } from '@nightdome/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks/useApiQuery.ts';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

export function useHealth(id: string): UseQueryResult<Health> {
  return useApiQuery('getHealth', { params: { id } }, { pollIntervalMs: POLL_INTERVAL_MS });
}
