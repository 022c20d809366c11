import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { RightsRequestReview } from '@/components/rights/RightsRequestReview';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function RightsRequestReviewScreen() {
  const { t } = useCopy();
  const { id } = useLocalSearchParams<{ id: string }>();
  const requestQuery = useQuery(queries.rights.getRequest(id));
  return (
    <Screen header={<BackHeader title={t('rights.title')} fallback="/admin/rights-requests" />}>
      <QueryView query={requestQuery} placeholder={<CardPlaceholder bodyHeight={240} />}>
        {(request) => <RightsRequestReview request={request} />}
      </QueryView>
    </Screen>
  );
}
