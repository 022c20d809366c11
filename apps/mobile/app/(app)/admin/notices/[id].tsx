import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { NoticeForm } from '@/components/notices/NoticeForm';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function EditNoticeScreen() {
  const { t } = useCopy();
  const { id } = useLocalSearchParams<{ id: string }>();
  const noticeQuery = useQuery(queries.notices.getForEditing(id));
  return (
    <Screen header={<BackHeader title={t('notices.editTitle')} fallback="/admin/notices" />}>
      <QueryView query={noticeQuery} placeholder={<CardPlaceholder />}>
        {(notice) => <NoticeForm notice={notice} />}
      </QueryView>
    </Screen>
  );
}
