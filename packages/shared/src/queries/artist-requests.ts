import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { createPagedQueryOptions } from './paged-query';

export function createArtistRequestQueries(api: ApiClient) {
  return {
    listOwn: () =>
      createPagedQueryOptions(['artistRequests'], (cursor) =>
        api.listOwnArtistRequests({ query: { cursor } }),
      ),
    listPending: () =>
      createPagedQueryOptions(['admin', 'artistRequests'], (cursor) =>
        api.listPendingArtistRequests({ query: { cursor } }),
      ),
    getReview: (id: string) =>
      queryOptions({
        queryKey: ['admin', 'artistRequest', id],
        queryFn: () => api.getArtistRequestReview({ params: { id } }),
      }),
  };
}
