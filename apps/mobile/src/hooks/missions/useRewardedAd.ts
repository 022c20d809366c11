import { useMutation } from '@tanstack/react-query';
import { storeAdReceipt } from '@/lib/missions/ad-receipt';
import { showToast } from '@/lib/stores/toast';
import { useDeviceServices } from '@/providers/device-services';
import { useCopy } from '../app/useCopy';
import { useProfile } from '../auth/useProfile';

/** Calls `onCompleted` once the receipt of a fully watched ad is on disk. */
export function useRewardedAd(onCompleted: () => void) {
  const { t } = useCopy();
  const { ads } = useDeviceServices();
  const { id: userId } = useProfile();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      if (!ads) throw new Error('showAd requires the `ads` device service');
      const result = await ads.showRewardedAd(userId);
      if (result.status === 'completed') await storeAdReceipt(result.receipt);
      return result.status;
    },
    onError: () => showToast(t('missions.adLoadFailed')),
  });

  function showAd(): void {
    // A callback passed to `mutate` is skipped after unmount. The stored receipt then becomes an unused spin.
    mutate(undefined, {
      onSuccess: (adStatus) => {
        if (adStatus === 'completed') onCompleted();
        else showToast(t('missions.adDismissed'));
      },
    });
  }
  return { showAd, isShowingAd: isPending };
}
