import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { AccountReview } from '@/components/moderation/AccountReview';
import { BackHeader } from '@/components/ui/Headers';
import { RowsPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';

export default function AccountReviewScreen() {
  const { t } = useCopy();
  const { id } = useLocalSearchParams<{ id: string }>();
  const accountQuery = useQuery(queries.moderation.getAccount(id));
  return (
    <Screen header={<BackHeader title={t('moderation.accountTitle')} fallback="/admin/accounts" />}>
      <QueryView query={accountQuery} placeholder={<RowsPlaceholder rowCount={2} />}>
        {(account) => <AccountReview account={account} />}
      </QueryView>
    </Screen>
  );
}
