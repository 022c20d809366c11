import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { MissionKind } from '@cheerline/shared/rules/missions';
import { useCopy } from '@/hooks/app/useCopy';
import { listOpenMissions } from '@/lib/missions/progress';
import { FillGaugeButton } from './FillGaugeButton';
import { StartMissionButton } from './StartMissionButton';

interface NextStepButtonProps {
  currentKind: MissionKind;
  status: MissionStatus;
}

/** Leads to the next open mission, or to Fill when none is left. */
export function NextStepButton({ currentKind, status }: NextStepButtonProps) {
  const { t } = useCopy();
  const nextKind = listOpenMissions(status).find((kind) => kind !== currentKind);
  if (!nextKind) return <FillGaugeButton status={status} />;
  return (
    <StartMissionButton
      kind={nextKind}
      status={status}
      navigationMethod="replace"
      label={t('missions.next', { mission: t(`missions.${nextKind}`) })}
    />
  );
}
