import type { InquiryStatus } from '@cheerline/shared/api/endpoints/inquiries';
import { useInfiniteQuery } from '@tanstack/react-query';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { InquiryCard } from '@/components/inquiries/InquiryCard';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function InquiryQueueScreen() {
  const { t } = useCopy();
  const [status, setStatus] = useState<InquiryStatus>('open');
  const inquiriesQuery = useInfiniteQuery(queries.inquiries.listReviews(status));
  return (
    <Screen layout="list" header={<BackHeader title={t('inquiries.queueTitle')} fallback="/admin" />}>
      <PagedList
        query={inquiriesQuery}
        itemLayout="cards"
        header={
          <SegmentedTabs
            value={status}
            onChange={setStatus}
            options={[
              { value: 'open', label: t('inquiries.open') },
              { value: 'answered', label: t('inquiries.answered') },
            ]}
          />
        }
        getKey={(inquiry) => inquiry.id}
        renderItem={(inquiry) => <InquiryCard inquiry={inquiry} href={`/admin/inquiries/${inquiry.id}`} />}
        emptyState={
          <StateMessage
            icon={Inbox}
            title={t(`inquiries.${status}EmptyTitle`)}
            message={t(`inquiries.${status}EmptyBody`)}
          />
        }
      />
    </Screen>
  );
}
