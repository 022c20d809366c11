import type { ClosedDay } from '@cheerline/shared/api/endpoints/ranking';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { Badge } from '../ui/Badge';
import { MenuRow } from '../ui/MenuRow';

export function ClosedDayRow({ day }: { day: ClosedDay }) {
  const { t, format } = useCopy();
  return (
    <MenuRow
      title={format.date(day.dayKey)}
      description={t('ranking.closedDaySummary', day)}
      trailing={
        day.isLate ? (
          <Badge tone="warning" label={t('ranking.late')} />
        ) : (
          <Badge tone="rise" label={t('ranking.onTime')} />
        )
      }
      onPress={() => router.push(`/ranking-day/${day.dayKey}`)}
    />
  );
}
