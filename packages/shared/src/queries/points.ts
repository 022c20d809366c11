import type { ApiClient } from '../api/client';
import { createPagedQueryOptions } from './paged-query';

export function createPointQueries(api: ApiClient) {
  return {
    listTransactions: () =>
      createPagedQueryOptions(['points', 'transactions'], (cursor) =>
        api.listPointTransactions({ query: { cursor } }),
      ),
  };
}
