import { isClientError } from '@cheerline/shared/api';
import type { QueryScope } from '@cheerline/shared/queries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';
import Constants from 'expo-constants';
import { serializeQueryCache } from './serialize-query-cache';

const STALE_TIME_MS = 2_000;
/** Operator data stays off the disk, and the profile store keeps its own copy of the profile. */
const UNPERSISTED_SCOPES: unknown[] = ['admin', 'profile'] satisfies QueryScope[];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: millisecondsInWeek,
      retry: (failureCount, error) => failureCount < 1 && !isClientError(error),
    },
    // The default mode would hold an offline mutation and send it after reconnecting.
    mutations: { networkMode: 'always' },
  },
});

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'cheerline.queries',
    serialize: serializeQueryCache,
  }),
  maxAge: millisecondsInWeek,
  // Response shapes can change between app versions.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // The default predicate would drop cached data whose latest refetch failed.
    shouldDehydrateQuery: (query: Query) =>
      query.state.data !== undefined && !UNPERSISTED_SCOPES.includes(query.queryKey[0]),
  },
};

/** Marks every query in `scopes` as stale, and refetches the mounted ones in the background. */
export function invalidateScopes(...scopes: QueryScope[]): void {
  for (const scope of scopes) void queryClient.invalidateQueries({ queryKey: [scope] });
}
