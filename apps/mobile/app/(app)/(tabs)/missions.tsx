import { AttendanceCard } from '@/components/missions/AttendanceCard';
import { CompletedMissions } from '@/components/missions/CompletedMissions';
import { DefendCard } from '@/components/missions/DefendCard';
import { MissionsHeader } from '@/components/missions/MissionsHeader';
import { MoreWaysToHelp } from '@/components/missions/MoreWaysToHelp';
import { OpenMissions } from '@/components/missions/OpenMissions';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { BannerSlot } from '@/components/sponsored/BannerSlot';
import { CardPlaceholder, RowsPlaceholder } from '@/components/ui/Placeholders';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useMissionStatus } from '@/hooks/missions/useMissionStatus';

const placeholder = (
  <>
    <CardPlaceholder bodyHeight={120} />
    <RowsPlaceholder rowCount={3} />
  </>
);

export default function MissionsScreen() {
  const statusQuery = useMissionStatus();
  const refresh = usePullToRefresh();
  return (
    <Screen header={<MissionsHeader />} refresh={refresh}>
      <SuspensionNotice />
      <QueryView query={statusQuery} placeholder={placeholder}>
        {(status) => (
          <>
            <AttendanceCard status={status} />
            <DefendCard status={status} />
            <OpenMissions status={status} />
            <CompletedMissions status={status} />
            <MoreWaysToHelp status={status} />
            <BannerSlot />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
