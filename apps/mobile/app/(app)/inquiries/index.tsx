import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { InquiryCard } from '@/components/inquiries/InquiryCard';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function InquiriesScreen() {
  const { t } = useCopy();
  const inquiriesQuery = useInfiniteQuery(queries.inquiries.listOwn());
  return (
    <Screen
      layout="list"
      header={<BackHeader title={t('inquiries.title')} fallback="/my" />}
      footer={
        <Button icon={Plus} label={t('inquiries.newTitle')} onPress={() => router.push('/inquiries/new')} />
      }
    >
      <PagedList
        query={inquiriesQuery}
        itemLayout="cards"
        getKey={(inquiry) => inquiry.id}
        renderItem={(inquiry) => <InquiryCard inquiry={inquiry} href={`/inquiries/${inquiry.id}`} />}
        emptyState={
          <StateMessage
            icon={MessageCircle}
            title={t('inquiries.emptyTitle')}
            message={t('inquiries.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
