import { parseDate } from '@cheerline/shared/rules/date-input';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { DayRanking } from '@/components/ranking/DayRanking';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { useDayKey } from '@/hooks/app/useServerClock';

function showDay(dayKey: string): void {
  router.setParams({ dayKey });
}

export default function RankingDayScreen() {
  const { t } = useCopy();
  const today = useDayKey();
  const day = parseDate(useLocalSearchParams<{ dayKey: string }>().dayKey);
  return (
    <Screen layout="list" header={<BackHeader title={t('ranking.dayTitle')} fallback="/ranking" />}>
      {day.error === undefined ? (
        <DayRanking dayKey={day.value} onChangeDay={showDay} />
      ) : (
        <StateMessage
          icon={CalendarX}
          title={t('common.notFoundTitle')}
          message={t('common.notFoundBody')}
          action={{ label: t('ranking.seeToday'), onPress: () => showDay(today) }}
        />
      )}
    </Screen>
  );
}
