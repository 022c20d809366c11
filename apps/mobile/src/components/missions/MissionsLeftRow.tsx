import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { Translator } from '@cheerline/shared/copy';
import { getDayEnd } from '@cheerline/shared/rules/calendar';
import { router } from 'expo-router';
import Stamp from 'lucide-react-native/icons/stamp';
import { useCopy } from '@/hooks/app/useCopy';
import { useMissionStatus } from '@/hooks/missions/useMissionStatus';
import { calculateReward, listOpenMissions } from '@/lib/missions/progress';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

function summarizeMissions(t: Translator['t'], status: MissionStatus) {
  const openKinds = listOpenMissions(status);
  if (openKinds.length === 0) {
    return {
      title: t(status.canEarnPoints ? 'missions.allDone' : 'missions.startTomorrow'),
      description: t('missions.nextMissionsAt', { instant: getDayEnd(status.dayKey) }),
    };
  }
  const amount = openKinds.reduce((sum, kind) => sum + calculateReward(status, kind), 0);
  return {
    title: t('missions.left', { count: openKinds.length }),
    description: t('missions.minimumReward', { amount }),
  };
}

export function MissionsLeftRow() {
  const { t } = useCopy();
  const { data: status } = useMissionStatus();
  const summary = status
    ? summarizeMissions(t, status)
    : { title: t('common.tabMissions'), description: '–' };
  return (
    <RowGroup>
      <MenuRow {...summary} icon={Stamp} onPress={() => router.navigate('/missions')} />
    </RowGroup>
  );
}
