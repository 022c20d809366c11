import { isClientError } from '@cheerline/shared/api';
import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { countAvailableSpins } from '@cheerline/shared/rules/roulette';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { redeemStoredAdReceipt, useAdReceiptStore } from '@/lib/missions/ad-receipt';
import { claimMission, showClaimError } from '@/lib/missions/claim';
import { showToast } from '@/lib/stores/toast';
import { useCopy } from '../app/useCopy';
import { useWheelRotation } from './useWheelRotation';

export function useRouletteSpin(status: MissionStatus) {
  const { t } = useCopy();
  const lastPrize = status.spinPrizes.at(-1);
  const { rotation, startRotation, decelerateToPrize, jumpToPrize } = useWheelRotation(lastPrize);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (statusBeforeSpin: MissionStatus) => {
      startRotation();
      if (countAvailableSpins(statusBeforeSpin) === 0) await redeemStoredAdReceipt();
      const prize = (await claimMission('roulette', statusBeforeSpin)).spinPrizes.at(-1);
      await decelerateToPrize(prize);
      return prize;
    },
    onSuccess: (prize) => {
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(t('missions.spinWon', { amount: prize }));
    },
    onError: (error) => {
      const isReceiptUnsent = !isClientError(error) && useAdReceiptStore.getState().receipt !== null;
      if (isReceiptUnsent) showToast(t('missions.adReceiptSaved'));
      else showClaimError(error);
    },
  });

  // At rest the wheel follows the server's record, also after a failure, a new day or a spin on another device.
  useEffect(() => {
    if (!isPending) jumpToPrize(lastPrize);
  }, [isPending, lastPrize, jumpToPrize]);

  return {
    rotation,
    isSpinning: isPending,
    startSpin: () => mutate(status),
    /** Lags behind `status` during a spin, so that no text shows the prize before the wheel stops. */
    displayedStatus: isPending ? variables : status,
  };
}
