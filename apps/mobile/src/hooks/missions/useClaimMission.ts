import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import type { MissionKind } from '@cheerline/shared/rules/missions';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { claimMission, showClaimError } from '@/lib/missions/claim';
import { calculateReward } from '@/lib/missions/progress';
import { useCopy } from '../app/useCopy';

/** `isClaiming` also covers a claim of `kind` that the previous screen started. */
export function useClaimMission(kind: MissionKind, status: MissionStatus) {
  const { t } = useCopy();
  const mutationKey = ['claimMission', kind];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => claimMission(kind, status),
    onSuccess: (claimedStatus) => {
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(
        t('missions.earned', { amount: calculateReward(claimedStatus, kind) }),
      );
    },
    onError: showClaimError,
  });
  return { submitClaim: () => mutate(), isClaiming: useIsMutating({ mutationKey }) > 0 };
}
