import { NoticeForm } from '@/components/notices/NoticeForm';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function NewNoticeScreen() {
  const { t } = useCopy();
  return (
    <Screen header={<BackHeader title={t('notices.newTitle')} fallback="/admin/notices" />}>
      <NoticeForm />
    </Screen>
  );
}
