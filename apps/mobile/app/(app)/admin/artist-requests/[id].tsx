import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { RequestReview } from '@/components/artist-requests/RequestReview';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function ArtistRequestReviewScreen() {
  const { t } = useCopy();
  const { id } = useLocalSearchParams<{ id: string }>();
  const reviewQuery = useQuery(queries.artistRequests.getReview(id));
  return (
    <Screen header={<BackHeader title={t('artistRequests.reviewTitle')} fallback="/admin/artist-requests" />}>
      <QueryView query={reviewQuery} placeholder={<CardPlaceholder bodyHeight={240} />}>
        {(request) => <RequestReview request={request} />}
      </QueryView>
    </Screen>
  );
}
