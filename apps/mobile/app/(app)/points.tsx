import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useEffect } from 'react';
import { BalanceCard } from '@/components/points/BalanceCard';
import { PointTransactionRow } from '@/components/points/PointTransactionRow';
import { RowGroup } from '@/components/ui/Card';
import { BackHeader } from '@/components/ui/Headers';
import { MenuRow } from '@/components/ui/MenuRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { queries } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';

export default function PointsScreen() {
  const { t } = useCopy();
  const { points, artistId } = useProfile();
  const transactionsQuery = useInfiniteQuery(queries.points.listTransactions());
  // The balance must agree with the fetched list, also after a change on another device.
  useEffect(() => invalidateScopes('profile'), []);

  return (
    <Screen layout="list" header={<BackHeader title={t('points.title')} fallback="/my" />}>
      <PagedList
        query={transactionsQuery}
        header={
          <>
            <BalanceCard balance={points} />
            {artistId !== null && (
              <RowGroup>
                <MenuRow
                  icon={TrainFront}
                  title={t('points.openRounds')}
                  description={t('points.openRoundsHint')}
                  onPress={() => router.push(`/rounds/${artistId}`)}
                />
              </RowGroup>
            )}
          </>
        }
        getKey={(transaction) => transaction.id}
        renderItem={(transaction) => <PointTransactionRow transaction={transaction} />}
        emptyState={
          <StateMessage
            icon={ReceiptText}
            title={t('points.emptyTitle')}
            message={t('points.emptyBody')}
            action={{ label: t('points.openMissions'), onPress: () => router.dismissTo('/missions') }}
          />
        }
      />
    </Screen>
  );
}
