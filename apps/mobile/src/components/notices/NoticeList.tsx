import { useInfiniteQuery } from '@tanstack/react-query';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { MenuRow } from '../ui/MenuRow';
import { PagedList } from '../ui/PagedList';
import { StateMessage } from '../ui/StateMessage';

export function NoticeList({ onSelect }: { onSelect: (noticeId: string) => void }) {
  const { t, format } = useCopy();
  const noticesQuery = useInfiniteQuery(queries.notices.listAll());
  return (
    <PagedList
      query={noticesQuery}
      getKey={(notice) => notice.id}
      renderItem={(notice) => (
        <MenuRow
          icon={Megaphone}
          title={notice.title}
          description={format.localDate(notice.publishedAt)}
          onPress={() => onSelect(notice.id)}
        />
      )}
      emptyState={
        <StateMessage icon={Megaphone} title={t('notices.emptyTitle')} message={t('notices.emptyBody')} />
      }
    />
  );
}
