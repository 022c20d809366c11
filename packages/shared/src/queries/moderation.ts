import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { createPagedQueryOptions } from './paged-query';

export type PhotoQueue = 'reported' | 'hidden';

export function createModerationQueries(api: ApiClient) {
  const fetchPageByQueue = { reported: api.listReportedPhotos, hidden: api.listHiddenPhotos };
  return {
    listPhotos: (queue: PhotoQueue) =>
      createPagedQueryOptions(['admin', 'photos', queue], (cursor) =>
        fetchPageByQueue[queue]({ query: { cursor } }),
      ),
    searchAccounts: (search: string) =>
      createPagedQueryOptions(['admin', 'accounts', search], (cursor) =>
        api.searchAccounts({ query: { search, cursor } }),
      ),
    getAccount: (id: string) =>
      queryOptions({
        queryKey: ['admin', 'account', id],
        queryFn: () => api.getModeratedAccount({ params: { id } }),
      }),
  };
}
