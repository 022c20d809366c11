import { useInfiniteQuery } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import { BlockedFanRow } from '@/components/board/BlockedFanRow';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function BlockedFansScreen() {
  const { t } = useCopy();
  const fansQuery = useInfiniteQuery(queries.board.listBlockedFans());
  return (
    <Screen layout="list" header={<BackHeader title={t('board.blockedFans')} fallback="/my" />}>
      <PagedList
        query={fansQuery}
        getKey={(fan) => fan.id}
        renderItem={(fan) => <BlockedFanRow fan={fan} />}
        emptyState={
          <StateMessage icon={UserX} title={t('board.noBlocksTitle')} message={t('board.noBlocksBody')} />
        }
      />
    </Screen>
  );
}
