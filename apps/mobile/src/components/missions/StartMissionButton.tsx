import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { MissionKind } from '@cheerline/shared/rules/missions';
import { router } from 'expo-router';
import { useClaimMission } from '@/hooks/missions/useClaimMission';
import { isReadyToClaim } from '@/lib/missions/progress';
import { Button, type ButtonProps } from '../ui/Button';

interface StartMissionButtonProps extends Omit<ButtonProps, 'onPress'> {
  kind: MissionKind;
  status: MissionStatus;
  navigationMethod?: 'navigate' | 'replace';
}

/** Opens a mission's screen. A mission that needs no further input is claimed by the same tap. */
export function StartMissionButton({
  kind,
  status,
  navigationMethod = 'navigate',
  ...buttonProps
}: StartMissionButtonProps) {
  const { submitClaim, isClaiming } = useClaimMission(kind, status);
  const claimsOnPress = isReadyToClaim(status, kind);

  function startMission(): void {
    if (claimsOnPress) submitClaim();
    router[navigationMethod](`/mission/${kind}`);
  }
  return (
    <Button {...buttonProps} requiresNetwork={claimsOnPress} isLoading={isClaiming} onPress={startMission} />
  );
}
