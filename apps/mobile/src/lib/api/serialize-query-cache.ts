import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

const MAX_PERSISTED_QUERY_COUNT = 50;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Keeps the newest queries and the first page of each list, since Android cannot read a value over 2 MB. */
export function serializeQueryCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map((query) => ({
      ...query,
      // Restored data is shown at once and always refetched.
      state: {
        ...query.state,
        data: keepFirstPage(query.state.data),
        status: 'success',
        error: null,
        isInvalidated: true,
      },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
