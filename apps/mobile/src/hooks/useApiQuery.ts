import { MINUTE_MS, type RouteName } from '@nightdome/contracts';
import {
  keepPreviousData,
  useQuery,
  type QueryMeta,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi, type ApiInput, type ApiOutput } from '../services/api-client.ts';
import { buildQueryKey } from '../services/query-client.ts';
import { useIsScreenFocused } from './useIsScreenFocused.ts';

export interface ApiQueryOptions {
  /** Polls only while the screen is focused and the app is in the foreground. */
  pollIntervalMs?: number;
  isEnabled?: boolean;
  /** Shows the previous input's data while a changed input loads. */
  keepsPreviousData?: boolean;
  /** False keeps the reply out of the offline cache; use it for inputs that never repeat. */
  isPersisted?: boolean;
  staleTimeMs?: number;
}

interface ObserverOptions {
  enabled: boolean;
  refetchInterval: number | undefined;
  placeholderData: typeof keepPreviousData | undefined;
  meta: QueryMeta;
  staleTime?: number;
  gcTime?: number;
}

/** Maps `ApiQueryOptions` to react-query's. A screen that regains focus refetches stale data. */
export function useObserverOptions({
  pollIntervalMs,
  isEnabled = true,
  keepsPreviousData,
  isPersisted = true,
  staleTimeMs,
}: ApiQueryOptions): ObserverOptions {
  return {
    enabled: useIsScreenFocused() && isEnabled,
    refetchInterval: pollIntervalMs,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    meta: { isPersisted },
    ...(staleTimeMs !== undefined && { staleTime: staleTimeMs }),
    ...(!isPersisted && { gcTime: MINUTE_MS }),
  };
}

export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: ApiInput<Name>,
  options: ApiQueryOptions = {},
): UseQueryResult<ApiOutput<Name>> {
  return useQuery<unknown, Error, ApiOutput<Name>>({
    ...useObserverOptions(options),
    queryKey: buildQueryKey(name, input),
    queryFn: ({ signal }) => callApi(name, input, { signal }),
  });
}
