import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { addDays, type DayKey } from '../rules/calendar';
import { createPagedQueryOptions } from './paged-query';

const POLL_INTERVAL_MS = 3_000;
const OPERATOR_POLL_INTERVAL_MS = 15_000;

export function createRankingQueries(api: ApiClient) {
  return {
    listDay: (dayKey: DayKey, pinnedArtistId: string | null) =>
      infiniteQueryOptions({
        ...createPagedQueryOptions(['ranking', 'day', dayKey, pinnedArtistId], (cursor) =>
          api.getRanking({ query: { dayKey, pinnedArtistId: pinnedArtistId ?? undefined, cursor } }),
        ),
        refetchInterval: ({ state }) => (state.data?.pages[0]?.final ? false : POLL_INTERVAL_MS),
      }),
    /** `today` is in the key so that a cached standing is never shown for a later day. */
    getStanding: (artistId: string, today: DayKey) =>
      queryOptions({
        queryKey: ['ranking', 'standing', artistId, today],
        queryFn: () => api.getStanding({ params: { artistId } }),
        refetchInterval: POLL_INTERVAL_MS,
      }),
    getPreview: (artistId: string, amount: number) =>
      queryOptions({
        queryKey: ['ranking', 'preview', artistId, amount],
        queryFn: () => api.previewRank({ params: { artistId }, query: { amount } }),
        refetchInterval: POLL_INTERVAL_MS,
        // Every typed amount is a query of its own, and none is worth keeping.
        gcTime: 0,
      }),
    /** Polls until the history reaches the day before `today`. */
    getHistory: (artistId: string, today: DayKey) =>
      queryOptions({
        queryKey: ['ranking', 'history', artistId],
        queryFn: () => api.getRankHistory({ params: { artistId } }),
        refetchInterval: ({ state }) =>
          state.data?.days.at(-1)?.dayKey === addDays(today, -1) ? false : POLL_INTERVAL_MS,
      }),
    getDailyResult: (artistId: string, dayKey: DayKey) =>
      queryOptions({
        queryKey: ['ranking', 'result', artistId, dayKey],
        queryFn: () => api.getDailyResult({ params: { artistId, dayKey } }),
      }),
    listClosedDays: () => ({
      ...createPagedQueryOptions(['admin', 'closedDays'], (cursor) =>
        api.listClosedDays({ query: { cursor } }),
      ),
      refetchInterval: OPERATOR_POLL_INTERVAL_MS,
    }),
    getCloseOverview: () =>
      queryOptions({
        queryKey: ['admin', 'closeOverview'],
        queryFn: () => api.getCloseOverview(),
        refetchInterval: OPERATOR_POLL_INTERVAL_MS,
      }),
  };
}
