import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { QueueLinks } from '@/components/admin/QueueLinks';
import { ToolLinks } from '@/components/admin/ToolLinks';
import { Callout } from '@/components/ui/Callout';
import { BackHeader } from '@/components/ui/Headers';
import { StaleDataNotice } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { queries } from '@/lib/api/client';

export default function AdminScreen() {
  const { t } = useCopy();
  const refresh = usePullToRefresh();
  const overviewQuery = useQuery({ ...queries.account.getAdminOverview(), ...useFocusSubscription() });
  const overview = overviewQuery.data;
  return (
    <Screen header={<BackHeader title={t('admin.title')} fallback="/my" />} refresh={refresh}>
      <StaleDataNotice query={overviewQuery} />
      {overview && overview.lateCloseDay !== null && (
        <Callout
          tone="error"
          message={t('admin.lateClose', { dayKey: overview.lateCloseDay })}
          action={{ label: t('admin.viewLateClose'), onPress: () => router.push('/admin/closes') }}
        />
      )}
      <QueueLinks waitingCounts={overview?.waitingCounts} />
      <ToolLinks />
    </Screen>
  );
}
