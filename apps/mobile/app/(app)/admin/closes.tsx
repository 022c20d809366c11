import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { ClosedDayRow } from '@/components/ranking/ClosedDayRow';
import { CloseOverviewView } from '@/components/ranking/CloseOverviewView';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { queries } from '@/lib/api/client';

export default function DailyClosesScreen() {
  const { t } = useCopy();
  const overviewQuery = useQuery({ ...queries.ranking.getCloseOverview(), ...useFocusSubscription() });
  const closedDaysQuery = useInfiniteQuery({
    ...queries.ranking.listClosedDays(),
    ...useFocusSubscription(),
  });
  return (
    <Screen layout="list" header={<BackHeader title={t('ranking.closesTitle')} fallback="/admin" />}>
      <PagedList
        query={closedDaysQuery}
        getKey={(day) => day.dayKey}
        renderItem={(day) => <ClosedDayRow day={day} />}
        header={
          <>
            <QueryView query={overviewQuery} placeholder={<CardPlaceholder />}>
              {(overview) => <CloseOverviewView overview={overview} />}
            </QueryView>
            <Section title={t('ranking.lastCloses')} />
          </>
        }
        emptyState={
          <StateMessage
            icon={MoonStar}
            title={t('ranking.closesEmptyTitle')}
            message={t('ranking.closesEmptyBody')}
          />
        }
      />
    </Screen>
  );
}
