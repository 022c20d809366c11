import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { createPagedQueryOptions } from './paged-query';

export function createRoundQueries(api: ApiClient) {
  return {
    listByArtist: (artistId: string) =>
      createPagedQueryOptions(['rounds', artistId, 'list'], (cursor) =>
        api.listRounds({ params: { artistId }, query: { cursor } }),
      ),
    getOne: (artistId: string, round: number) =>
      queryOptions({
        queryKey: ['rounds', artistId, round],
        queryFn: () => api.getRound({ params: { artistId, round } }),
      }),
    getLatestEntries: (artistId: string) =>
      queryOptions({
        queryKey: ['rounds', artistId, 'latest'],
        queryFn: () => api.getLatestGaugeEntries({ params: { artistId } }),
      }),
  };
}
