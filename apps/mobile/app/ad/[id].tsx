import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { AdDetails, AdDetailsPlaceholder } from '@/components/ads/AdDetails';
import { AdHeader } from '@/components/ads/AdHeader';
import { IndependenceNote } from '@/components/brand/IndependenceNote';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { queries } from '@/lib/api/client';

export default function AdScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const campaignQuery = useQuery(queries.campaigns.getOne(id));
  const refresh = usePullToRefresh();
  return (
    <Screen header={<AdHeader campaign={campaignQuery.data} />} refresh={refresh}>
      <QueryView query={campaignQuery} placeholder={<AdDetailsPlaceholder />}>
        {(campaign) => <AdDetails campaign={campaign} />}
      </QueryView>
      <IndependenceNote />
    </Screen>
  );
}
