import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect } from 'react';
import { BalanceCard } from '@/components/points/BalanceCard';
import { PointTransactionRow } from '@/components/points/PointTransactionRow';
import { BackHeader } from '@/components/ui/Headers';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextButton } from '@/components/ui/TextButton';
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
  const roundsLink = artistId !== null && (
    <TextButton label={t('points.openRounds')} onPress={() => router.push(`/rounds/${artistId}`)} />
  );

  return (
    <Screen
      layout="list"
      header={<BackHeader title={t('points.title')} fallback="/my" trailing={roundsLink} />}
    >
      <PagedList
        query={transactionsQuery}
        header={<BalanceCard balance={points} />}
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
