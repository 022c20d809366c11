import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { NoticeArticle } from '@/components/notices/NoticeArticle';
import { BackHeader } from '@/components/ui/Headers';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function NoticeScreen() {
  const { t } = useCopy();
  const { id } = useLocalSearchParams<{ id: string }>();
  const noticeQuery = useQuery(queries.notices.getOne(id));
  return (
    <Screen header={<BackHeader title={t('notices.detailTitle')} fallback="/notices" />}>
      <QueryView query={noticeQuery} placeholder={<CardPlaceholder />}>
        {(notice) => <NoticeArticle notice={notice} />}
      </QueryView>
    </Screen>
  );
}
