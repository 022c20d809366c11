import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { InquiryThread } from '@/components/inquiries/InquiryThread';
import { ReplyForm } from '@/components/inquiries/ReplyForm';
import { Callout } from '@/components/ui/Callout';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function InquiryReplyScreen() {
  const { t } = useCopy();
  const { id } = useLocalSearchParams<{ id: string }>();
  const inquiryQuery = useQuery(queries.inquiries.getReview(id));
  return (
    <Screen header={<BackHeader title={t('inquiries.detailTitle')} fallback="/admin/inquiries" />}>
      <QueryView query={inquiryQuery} placeholder={<CardPlaceholder />}>
        {(inquiry) => (
          <>
            {inquiry.suspensionReason !== null && (
              <Callout
                tone="warning"
                message={t('inquiries.senderSuspended', { reason: inquiry.suspensionReason })}
              />
            )}
            <InquiryThread inquiry={inquiry} />
            {inquiry.status === 'open' && <ReplyForm inquiryId={inquiry.id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
