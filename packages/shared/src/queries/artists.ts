import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { createPagedQueryOptions } from './paged-query';

export function createArtistQueries(api: ApiClient) {
  return {
    listAll: () =>
      createPagedQueryOptions(['artists', 'list'], (cursor) => api.listArtists({ query: { cursor } })),
    getOne: (id: string) =>
      queryOptions({ queryKey: ['artists', id], queryFn: () => api.getArtist({ params: { id } }) }),
  };
}
