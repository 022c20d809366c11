import type { RightsRequestSummary } from '@cheerline/shared/api/endpoints/rights';
import { useInfiniteQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { RightsQueueCard } from '@/components/rights/RightsQueueCard';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function RightsQueueScreen() {
  const { t } = useCopy();
  const [status, setStatus] = useState<RightsRequestSummary['status']>('open');
  const requestsQuery = useInfiniteQuery(queries.rights.listRequests(status));
  return (
    <Screen layout="list" header={<BackHeader title={t('rights.queueTitle')} fallback="/admin" />}>
      <PagedList
        query={requestsQuery}
        itemLayout="cards"
        header={
          <SegmentedTabs
            value={status}
            onChange={setStatus}
            options={[
              { value: 'open', label: t('rights.openTab') },
              { value: 'answered', label: t('rights.answeredTab') },
            ]}
          />
        }
        getKey={(request) => request.id}
        renderItem={(request) => <RightsQueueCard request={request} />}
        emptyState={
          <StateMessage
            icon={Mail}
            title={t(`rights.${status}EmptyTitle`)}
            message={t('rights.queueEmptyBody')}
          />
        }
      />
    </Screen>
  );
}
