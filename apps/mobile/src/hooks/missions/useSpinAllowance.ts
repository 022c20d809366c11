import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { FREE_SPINS_PER_DAY, MAX_EXTRA_SPINS_PER_DAY } from '@cheerline/shared/rules/missions';
import { countAvailableSpins } from '@cheerline/shared/rules/roulette';
import { useQuery } from '@tanstack/react-query';
import { queries } from '@/lib/api/client';
import { useAdReceiptStore } from '@/lib/missions/ad-receipt';
import { useDeviceServices } from '@/providers/device-services';
import { useCopy } from '../app/useCopy';

interface SpinAllowance {
  /** What pays for the next spin, or null when none is left today. */
  source: 'grantedSpin' | 'storedReceipt' | 'rewardedAd' | null;
  label: string;
}

export function useSpinAllowance(status: MissionStatus): SpinAllowance {
  const { t } = useCopy();
  const { ads } = useDeviceServices();
  const { data: features } = useQuery(queries.system.getFeatures());
  const hasStoredReceipt = useAdReceiptStore((state) => state.receipt !== null);
  const availableCount = countAvailableSpins(status);
  const remainingAdCount = MAX_EXTRA_SPINS_PER_DAY - status.extraSpins;

  if (!status.canEarnPoints) return { source: null, label: t('missions.startTomorrow') };
  if (status.spinsUsed === 0 && availableCount === FREE_SPINS_PER_DAY)
    return { source: 'grantedSpin', label: t('missions.freeSpin') };
  if (availableCount > 0)
    return { source: 'grantedSpin', label: t('missions.spinsReady', { count: availableCount }) };
  if (remainingAdCount > 0 && hasStoredReceipt)
    return { source: 'storedReceipt', label: t('missions.spinsReady', { count: 1 }) };
  if (remainingAdCount > 0 && ads && features?.rewardedAds)
    return { source: 'rewardedAd', label: t('missions.adSpinsLeft', { count: remainingAdCount }) };
  return { source: null, label: t('missions.noSpinsLeft') };
}
