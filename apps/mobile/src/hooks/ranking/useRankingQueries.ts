import type { DayKey } from '@cheerline/shared/rules/calendar';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { queries } from '@/lib/api/client';
import { useFocusSubscription } from '../app/useFocusSubscription';
import { useDayKey } from '../app/useServerClock';
import { useOptionalProfile } from '../auth/useProfile';

/** Pins the viewer's own artist, when there is one. */
export function useDayRankingQuery(dayKey: DayKey) {
  const artistId = useOptionalProfile()?.artistId ?? null;
  return useInfiniteQuery({ ...queries.ranking.listDay(dayKey, artistId), ...useFocusSubscription() });
}

export function useStandingQuery(artistId: string) {
  return useQuery({ ...queries.ranking.getStanding(artistId, useDayKey()), ...useFocusSubscription() });
}

export function useRankHistoryQuery(artistId: string) {
  return useQuery({ ...queries.ranking.getHistory(artistId, useDayKey()), ...useFocusSubscription() });
}
