import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { createPagedQueryOptions } from './paged-query';

export function createTargetQueries(api: ApiClient) {
  return {
    listAll: () =>
      createPagedQueryOptions(['admin', 'targets'], (cursor) => api.listGaugeTargets({ query: { cursor } })),
    /** Returns the default target and, as its only item, the artist's own if there is one. */
    getForArtist: (artistId: string) =>
      queryOptions({
        queryKey: ['admin', 'target', artistId],
        queryFn: () => api.listGaugeTargets({ query: { artistId } }),
      }),
  };
}
