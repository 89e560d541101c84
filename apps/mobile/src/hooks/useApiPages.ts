import type { Page, RouteName } from '@nightdome/contracts';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { callApi, type ApiInput, type ApiOutput } from '../services/api-client.ts';
import { buildQueryKey } from '../services/query-client.ts';
import { useObserverOptions, type ApiQueryOptions } from './useApiQuery.ts';

type PagedRouteName = {
  [Name in RouteName]: ApiOutput<Name> extends Page<unknown> ? Name : never;
}[RouteName];

export interface PagedData<Reply> {
  /** The items of all loaded pages. */
  items: Reply extends Page<infer Item> ? Item[] : never;
  pages: Reply[];
}

function mergePages({ pages }: InfiniteData<Page<unknown>>): PagedData<Page<unknown>> {
  return { items: pages.flatMap((page) => page.items), pages };
}

/** Loads a list route page by page, following `nextCursor`. */
export function useApiPages<Name extends PagedRouteName>(
  name: Name,
  input: ApiInput<Name>,
  options: ApiQueryOptions = {},
): UseInfiniteQueryResult<PagedData<ApiOutput<Name>>> {
  const result: UseInfiniteQueryResult<unknown> = useInfiniteQuery({
    ...useObserverOptions(options),
    queryKey: [...buildQueryKey(name, input), 'pages'],
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...(input as { query?: object }).query, cursor: pageParam };
      return (await callApi(name, { ...input, query }, { signal })) as Page<unknown>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<unknown>) => page.nextCursor,
    select: mergePages,
  });
  return result as UseInfiniteQueryResult<PagedData<ApiOutput<Name>>>;
}
