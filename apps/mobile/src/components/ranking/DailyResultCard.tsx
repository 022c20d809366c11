import { addDays, type DayKey } from '@cheerline/shared/rules/calendar';
import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { useStandingQuery } from '@/hooks/ranking/useRankingQueries';
import { queries } from '@/lib/api/client';
import { dailyResultStore } from '@/lib/stores/daily-result';
import { CountingNotice } from './CountingNotice';
import { ResultCard } from './ResultCard';

/** Stays until it is dismissed or the app restarts. */
function UnseenResult({ artistId, dayKey }: { artistId: string; dayKey: DayKey }) {
  const { t } = useCopy();
  const [isVisible, setIsVisible] = useState(() => dailyResultStore.getState().shownDayKey !== dayKey);
  const result = useQuery({
    ...queries.ranking.getDailyResult(artistId, dayKey),
    ...useFocusSubscription(),
    enabled: isVisible,
  }).data?.result;

  useFocusEffect(
    useCallback(() => {
      if (result) void dailyResultStore.setState({ shownDayKey: result.dayKey });
    }, [result]),
  );

  if (!isVisible || !result) return null;
  return (
    <ResultCard
      result={result}
      action={{ label: t('ranking.seeFinalRanking'), onPress: () => router.push(`/ranking-day/${dayKey}`) }}
      onDismiss={() => setIsVisible(false)}
    />
  );
}

/** Yesterday's result on Home, once per closed day. */
export function DailyResultCard({ artistId }: { artistId: string }) {
  const { data: standing } = useStandingQuery(artistId);
  const isHydrated = useSyncExternalStore(
    dailyResultStore.persist.onFinishHydration,
    dailyResultStore.persist.hasHydrated,
  );
  if (!standing || standing.isHidden || !isHydrated) return null;

  const yesterday = addDays(standing.dayKey, -1);
  if (standing.isCounting) return <CountingNotice dayKey={yesterday} />;
  return <UnseenResult key={yesterday} artistId={artistId} dayKey={yesterday} />;
}
