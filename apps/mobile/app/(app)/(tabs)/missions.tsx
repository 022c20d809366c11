import { useQuery } from '@tanstack/react-query';
import { AttendanceCard } from '@/components/missions/AttendanceCard';
import { MissionsHeader } from '@/components/missions/MissionsHeader';
import { CardPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { queries } from '@/lib/api/client';

export default function MissionsScreen() {
  const statusQuery = useQuery({ ...queries.missions.getStatus(), ...useFocusSubscription() });
  const refresh = usePullToRefresh();
  return (
    <Screen header={<MissionsHeader />} refresh={refresh}>
      <QueryView query={statusQuery} placeholder={<CardPlaceholder bodyHeight={120} />}>
        {(status) => <AttendanceCard status={status} />}
      </QueryView>
    </Screen>
  );
}
