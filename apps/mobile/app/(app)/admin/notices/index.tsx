import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { NoticeList } from '@/components/notices/NoticeList';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function AdminNoticesScreen() {
  const { t } = useCopy();
  return (
    <Screen
      layout="list"
      header={<BackHeader title={t('notices.title')} fallback="/admin" />}
      footer={
        <Button icon={Plus} label={t('notices.newTitle')} onPress={() => router.push('/admin/notices/new')} />
      }
    >
      <NoticeList onSelect={(noticeId) => router.push(`/admin/notices/${noticeId}`)} />
    </Screen>
  );
}
