import type { DayKey } from '@cheerline/shared/rules/calendar';
import { useQuery } from '@tanstack/react-query';
import { queries } from '@/lib/api/client';
import { useFocusSubscription } from '../app/useFocusSubscription';
import { useDayKey } from '../app/useServerClock';
import { useOptionalProfile } from '../auth/useProfile';

/** Pins the viewer's own artist, when there is one. */
export function useDayRankingQuery(dayKey: DayKey, offset = 0) {
  const artistId = useOptionalProfile()?.artistId ?? undefined;
  return useQuery({ ...queries.ranking.getWindow(dayKey, artistId, offset), ...useFocusSubscription() });
}

export function useStandingQuery(artistId: string) {
  return useQuery({ ...queries.ranking.getStanding(artistId, useDayKey()), ...useFocusSubscription() });
}

export function useRankHistoryQuery(artistId: string) {
  return useQuery({ ...queries.ranking.getHistory(artistId, useDayKey()), ...useFocusSubscription() });
}
