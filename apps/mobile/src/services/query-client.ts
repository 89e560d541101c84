import { HOUR_MS, SECOND_MS, type RouteName } from '@nightdome/contracts';
import { QueryClient } from '@tanstack/react-query';
import type { ApiInput } from './api-client.ts';
import { hasErrorCode } from './request-error.ts';

/** A timeout is not retried automatically: the user has already waited and gets a retry button. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount < 1 && hasErrorCode(error, 'NETWORK_UNREACHABLE', 'SERVER_BUSY', 'INTERNAL_ERROR')
  );
}

// With networkMode 'always', an offline request fails visibly instead of waiting in a queue.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: shouldRetry,
      staleTime: 5 * SECOND_MS,
      gcTime: 24 * HOUR_MS,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches the queries of the focused screen, for pull-to-refresh. */
export function refetchVisibleQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}

export function buildQueryKey<Name extends RouteName>(
  name: Name,
  input: ApiInput<Name>,
): readonly unknown[] {
  return [name, input];
}
