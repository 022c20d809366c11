import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { createPagedQueryOptions } from './paged-query';

const OPEN_ROUND_REFETCH_INTERVAL_MS = 15_000;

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
        refetchInterval: ({ state }) => state.data?.completedOn === null && OPEN_ROUND_REFETCH_INTERVAL_MS,
      }),
    getLatestEntries: (artistId: string) =>
      queryOptions({
        queryKey: ['rounds', artistId, 'latest'],
        queryFn: () => api.getLatestGaugeEntries({ params: { artistId } }),
      }),
  };
}
