import { SECOND_MS } from '@nightdome/contracts';
import { useEffect } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive.ts';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

interface PolledQuery {
  isFetching: boolean;
  isError: boolean;
  refetch: () => unknown;
}

/** Refetches `query` while its reply says that the server is building products. */
export function useBuildPolling(
  { isFetching, isError, refetch }: PolledQuery,
  isUpdating: boolean,
): void {
  const shouldPoll = useIsScreenActive() && isUpdating && !isFetching && !isError;
  useEffect(() => {
    if (!shouldPoll) return;
    const timer = setInterval(refetch, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldPoll, refetch]);
}
