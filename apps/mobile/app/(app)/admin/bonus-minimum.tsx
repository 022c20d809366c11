import { useQuery } from '@tanstack/react-query';
import { BonusMinimumForm } from '@/components/ranking/BonusMinimumForm';
import { Callout } from '@/components/ui/Callout';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function BonusMinimumScreen() {
  const { t } = useCopy();
  const overviewQuery = useQuery(queries.ranking.getCloseOverview());
  return (
    <Screen header={<BackHeader title={t('ranking.minimumTitle')} fallback="/admin/closes" />}>
      <Callout message={t('ranking.minimumIntro')} />
      <QueryView query={overviewQuery} placeholder={<CardPlaceholder bodyHeight={200} />}>
        {(overview) => <BonusMinimumForm minimum={overview.tomorrowMinimum} />}
      </QueryView>
    </Screen>
  );
}
