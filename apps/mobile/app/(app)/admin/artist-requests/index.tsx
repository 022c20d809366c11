import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { ArtistRequestRow } from '@/components/artist-requests/ArtistRequestRow';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function ArtistRequestQueueScreen() {
  const { t } = useCopy();
  const requestsQuery = useInfiniteQuery(queries.artistRequests.listPending());
  return (
    <Screen layout="list" header={<BackHeader title={t('artistRequests.queueTitle')} fallback="/admin" />}>
      <PagedList
        query={requestsQuery}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <ArtistRequestRow
            request={request}
            onPress={() => router.push(`/admin/artist-requests/${request.id}`)}
          />
        )}
        emptyState={
          <StateMessage
            icon={Inbox}
            title={t('artistRequests.queueEmptyTitle')}
            message={t('artistRequests.queueEmptyBody')}
            action={{ label: t('artistRequests.title'), onPress: () => router.push('/request-artist') }}
          />
        }
      />
    </Screen>
  );
}
