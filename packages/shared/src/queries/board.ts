import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { PhotoSort } from '../rules/photos';
import { createPagedQueryOptions } from './paged-query';

export function createBoardQueries(api: ApiClient) {
  return {
    listPhotos: (artistId: string, sort: PhotoSort) =>
      createPagedQueryOptions(['board', 'photos', artistId, sort], (cursor) =>
        api.listPhotos({ query: { artistId, sort, cursor } }),
      ),
    getPhoto: (id: string) =>
      queryOptions({ queryKey: ['board', 'photo', id], queryFn: () => api.getPhoto({ params: { id } }) }),
    getMonthlyWinner: (artistId: string) =>
      queryOptions({
        queryKey: ['board', 'winner', artistId],
        queryFn: () => api.getMonthlyWinner({ params: { id: artistId } }),
      }),
    listBlockedFans: () =>
      createPagedQueryOptions(['board', 'blockedFans'], (cursor) =>
        api.listBlockedFans({ query: { cursor } }),
      ),
  };
}
