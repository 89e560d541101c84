import { DAY_MS } from '@nightdome/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import packageManifest from '../../package.json';
import { queryClient } from './query-client.ts';

/** Android reads at most 2 MB per AsyncStorage row, and localStorage holds about 5 MB. */
export const MAX_PERSISTED_LENGTH = 1_500_000;
/** Every signed-in screen needs these queries, so they are evicted last. */
const ESSENTIAL_QUERY_NAMES: unknown[] = ['getAccount', 'listCameras', 'getLatestImage'];

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  const getRank = (query: PersistedQuery): number =>
    ESSENTIAL_QUERY_NAMES.includes(query.queryKey[0]) ? 0 : 1;
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Keeps the last data of a query whose refetch failed; an Error does not survive JSON. */
function removeError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serializes the essential queries, then the newest ones that fit `MAX_PERSISTED_LENGTH`. */
export function serializeQueryCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of client.clientState.queries.map(removeError).sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_PERSISTED_LENGTH) continue;
    totalLength += length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistenceOptions: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'nightdome.queries',
    serialize: serializeQueryCache,
  }),
  maxAge: 30 * DAY_MS,
  buster: packageManifest.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.isPersisted !== false,
  },
};
