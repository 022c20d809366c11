import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { InquiryThread } from '@/components/inquiries/InquiryThread';
import { Callout } from '@/components/ui/Callout';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function InquiryScreen() {
  const { t } = useCopy();
  const { id } = useLocalSearchParams<{ id: string }>();
  const inquiryQuery = useQuery(queries.inquiries.getOwn(id));
  return (
    <Screen header={<BackHeader title={t('inquiries.detailTitle')} fallback="/inquiries" />}>
      <QueryView query={inquiryQuery} placeholder={<CardPlaceholder />}>
        {(inquiry) => (
          <>
            <InquiryThread inquiry={inquiry} />
            {inquiry.status === 'open' && (
              <Callout
                message={t('inquiries.awaitingReply')}
                action={{ label: t('account.settingsTitle'), onPress: () => router.push('/settings') }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
