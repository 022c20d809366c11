import { router } from 'expo-router';
import { NoticeList } from '@/components/notices/NoticeList';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function NoticesScreen() {
  const { t } = useCopy();
  return (
    <Screen layout="list" header={<BackHeader title={t('notices.title')} fallback="/my" />}>
      <NoticeList onSelect={(noticeId) => router.push(`/notices/${noticeId}`)} />
    </Screen>
  );
}
