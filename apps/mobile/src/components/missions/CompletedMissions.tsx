import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { countClaims, listOpenMissions } from '@/lib/missions/progress';
import { RowGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';
import { FillGaugeButton } from './FillGaugeButton';
import { MISSION_ICONS } from './mission-icons';
import { formatResultHeadline } from './results/headline';

/** Attendance is absent, because its own card shows its result. */
const LISTED_KINDS = ['fortune', 'compat', 'roulette', 'defend'] as const;

export function CompletedMissions({ status }: { status: MissionStatus }) {
  const { t } = useCopy();
  const completedKinds = LISTED_KINDS.filter((kind) => countClaims(status, kind) > 0);
  if (completedKinds.length === 0) return null;

  return (
    <Section title={t('missions.results')}>
      <RowGroup>
        {completedKinds.map((kind) => (
          <MenuRow
            key={kind}
            icon={MISSION_ICONS[kind]}
            title={t(`missions.${kind}`)}
            description={formatResultHeadline(t, status, kind)}
            onPress={() => router.push(`/mission/${kind}`)}
          />
        ))}
      </RowGroup>
      {listOpenMissions(status).length === 0 && <FillGaugeButton status={status} />}
    </Section>
  );
}
