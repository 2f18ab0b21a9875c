import { DAY_MS } from '@kerbwise/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

// Android cannot read back an entry of over 2 MB, and a character takes up to three bytes.
export const MAX_STORED_CHARACTERS = 600_000;
const MAX_KEPT_QUERIES = 60;
const FORMAT_VERSION = '1';

/** Spread into a query's options: it is there after a restart, if among the newest that fit. */
export const keptOffline = { meta: { offline: 'recent' }, gcTime: DAY_MS };

/** The same for the few small queries that nothing may push out. */
export const alwaysKeptOffline = { meta: { offline: 'always' }, gcTime: Infinity };

const isAlwaysKept = (query) => query.meta?.offline === 'always';
const mostWantedFirst = (one, other) =>
  isAlwaysKept(other) - isAlwaysKept(one) || other.state.dataUpdatedAt - one.state.dataUpdatedAt;

function dropOldest(cache) {
  cache
    .findAll({
      predicate: (query) => query.meta?.offline === 'recent' && !query.getObserversCount(),
    })
    .filter((query) => query.state.dataUpdatedAt > 0)
    .sort(mostWantedFirst)
    .slice(MAX_KEPT_QUERIES)
    .forEach((query) => cache.remove(query));
}

export function createQueryClient() {
  const client = new QueryClient({
    defaultOptions: {
      // Calls are always tried, and fail at once, since the phone can be wrong about being offline.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
  const cache = client.getQueryCache();
  cache.subscribe(({ type }) => type === 'added' && dropOldest(cache));
  return client;
}

// A query is stored as it last succeeded, also when its latest refetch failed.
const asSucceeded = ({ state, ...query }) => ({
  ...query,
  state: {
    ...state,
    status: 'success',
    fetchStatus: 'idle',
    error: null,
    fetchFailureReason: null,
  },
});

function serialiseWhatFits({ buster, timestamp, clientState }) {
  const queries = [];
  let room = MAX_STORED_CHARACTERS;
  for (const query of [...clientState.queries].sort(mostWantedFirst)) {
    const text = JSON.stringify(asSucceeded(query));
    if (text.length > MAX_STORED_CHARACTERS) continue;
    room -= text.length + 1;
    if (room < 0) break;
    queries.push(text);
  }
  const state = `{"mutations":[],"queries":[${queries.join()}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'account:query-cache',
    serialize: serialiseWhatFits,
  }),
  buster: FORMAT_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => Boolean(query.meta?.offline) && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};
