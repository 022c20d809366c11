import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { FixedRewardMissionKind } from '@cheerline/shared/rules/missions';
import { useCopy } from '@/hooks/app/useCopy';
import { useClaimMission } from '@/hooks/missions/useClaimMission';
import { calculateReward } from '@/lib/missions/progress';
import { Button } from '../ui/Button';

export function ClaimButton({ kind, status }: { kind: FixedRewardMissionKind; status: MissionStatus }) {
  const { t } = useCopy();
  const { submitClaim, isClaiming } = useClaimMission(kind, status);
  return (
    <Button
      requiresNetwork
      label={t(`missions.${kind}Action`, { amount: calculateReward(status, kind) })}
      isDisabled={!status.canEarnPoints}
      isLoading={isClaiming}
      onPress={submitClaim}
    />
  );
}
