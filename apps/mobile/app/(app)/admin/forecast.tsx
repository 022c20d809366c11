import { useInfiniteQuery } from '@tanstack/react-query';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { ForecastRow } from '@/components/ads/desk/ForecastRow';
import { ForecastSummary } from '@/components/ads/desk/ForecastSummary';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function ForecastScreen() {
  const { t } = useCopy();
  const forecastQuery = useInfiniteQuery(queries.campaigns.getForecast());
  const forecast = forecastQuery.data?.pages[0];
  return (
    <Screen layout="list" header={<BackHeader title={t('campaigns.forecastTitle')} fallback="/admin" />}>
      <PagedList
        query={forecastQuery}
        getKey={(gauge) => gauge.artist.id}
        renderItem={(gauge) => <ForecastRow gauge={gauge} />}
        header={forecast && <ForecastSummary forecast={forecast} />}
        placeholder={<CardPlaceholder />}
        emptyState={
          <StateMessage
            icon={TrendingUp}
            title={t('campaigns.forecastEmptyTitle')}
            message={t('campaigns.forecastEmptyBody')}
          />
        }
      />
    </Screen>
  );
}
