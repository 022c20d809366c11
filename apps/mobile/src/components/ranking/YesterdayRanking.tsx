import { addDays } from '@cheerline/shared/rules/calendar';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { useDayKey } from '@/hooks/app/useServerClock';
import { Section } from '../ui/Section';
import { DaySummary } from './DaySummary';
import { RankingList } from './RankingList';

export function YesterdayRanking() {
  const { t, format } = useCopy();
  const dayKey = addDays(useDayKey(), -1);
  return (
    <RankingList
      key={dayKey}
      dayKey={dayKey}
      renderHeader={(day) => (
        <Section
          title={day?.final ? t('ranking.finalRanking', { dayKey }) : format.shortDate(dayKey)}
          action={{
            label: t('ranking.earlierDays'),
            onPress: () => router.push(`/ranking-day/${addDays(dayKey, -1)}`),
          }}
        >
          {day && <DaySummary day={day} />}
        </Section>
      )}
    />
  );
}
