import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { createPagedQueryOptions } from './paged-query';

export function createArtistQueries(api: ApiClient) {
  return {
    listAll: () =>
      createPagedQueryOptions(['artists', 'list'], (cursor) => api.listArtists({ query: { cursor } })),
    listHidden: () =>
      createPagedQueryOptions(['admin', 'hiddenArtists'], (cursor) =>
        api.listHiddenArtists({ query: { cursor } }),
      ),
    /** Is not cached, because a form that starts from stale details would write them back. */
    getForEditing: (id: string) =>
      queryOptions({
        queryKey: ['admin', 'artist', id],
        queryFn: () => api.getArtist({ params: { id } }),
        gcTime: 0,
      }),
    getOne: (id: string) =>
      queryOptions({ queryKey: ['artists', id], queryFn: () => api.getArtist({ params: { id } }) }),
  };
}
