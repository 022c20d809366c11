import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { addDays, type DayKey } from '../rules/calendar';
import { createPagedQueryOptions } from './paged-query';

export const RANKING_WINDOW_SIZE = 80;
const POLL_INTERVAL_MS = 3_000;
const OPERATOR_POLL_INTERVAL_MS = 15_000;

export function createRankingQueries(api: ApiClient) {
  return {
    /** Loads the rows from `offset` on, so that a poll is one request however far the list is scrolled. */
    getWindow: (dayKey: DayKey, pinnedArtistId: string | undefined, offset: number) =>
      queryOptions({
        queryKey: ['ranking', 'window', dayKey, pinnedArtistId, offset],
        queryFn: async () => ({
          ...(await api.getRanking({
            query: { dayKey, pinnedArtistId, offset, limit: RANKING_WINDOW_SIZE },
          })),
          offset,
        }),
        // Keeps the list's length and scroll position while the next window loads.
        placeholderData: (previous) => (previous?.dayKey === dayKey ? previous : undefined),
        refetchInterval: ({ state }) => (state.data?.final ? false : POLL_INTERVAL_MS),
        // Only the first window is kept for offline reading.
        ...(offset > 0 && { gcTime: 0 }),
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
