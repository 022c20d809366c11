import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { resolveServerUrl } from '@/lib/api/server-url';
import type { AdGateway, RewardedAdResult } from '@/lib/device/services';
import { useTokenStore } from '@/lib/stores/session';
import { colors, spacing } from '@/theme';

type AdOutcome = RewardedAdResult['status'] | 'failed';

/** `resolveOutcome` is set while the rewarded ad is on screen. */
const useRewardedAdStore = create<{ resolveOutcome: ((outcome: AdOutcome) => void) | null }>(() => ({
  resolveOutcome: null,
}));

async function fetchReceipt(): Promise<string> {
  const response = await fetch(resolveServerUrl('/dev/ad-receipts'), {
    method: 'POST',
    headers: { Authorization: `Bearer ${useTokenStore.getState().token}` },
  });
  return z.object({ receipt: z.string() }).parse(await response.json()).receipt;
}

async function showRewardedAd(): Promise<RewardedAdResult> {
  // The receipt loads with the ad, so the connection can drop during playback, as it can with a real provider.
  const receipt = await fetchReceipt();
  const outcome = await new Promise<AdOutcome>((resolveOutcome) =>
    useRewardedAdStore.setState({ resolveOutcome }),
  );
  useRewardedAdStore.setState({ resolveOutcome: null });

  if (outcome === 'failed') throw new Error('Simulated failure to load the rewarded ad');
  return outcome === 'completed' ? { status: 'completed', receipt } : { status: 'dismissed' };
}

function RewardedAdOverlay() {
  const resolveOutcome = useRewardedAdStore((state) => state.resolveOutcome);
  if (!resolveOutcome) return null;
  return (
    <Column
      role="dialog"
      aria-modal
      aria-label="Test ad"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <AppText variant="hero" color="onDark">
        Test ad
      </AppText>
      <AppText color="quietOnDark">An ad provider plays its video here. Choose how this one ends.</AppText>
      <Button label="Watch to the end" onPress={() => resolveOutcome('completed')} />
      <Button variant="onDark" label="Close early" onPress={() => resolveOutcome('dismissed')} />
      <Button variant="onDark" label="Fail to load" onPress={() => resolveOutcome('failed')} />
    </Column>
  );
}

function Banner() {
  return (
    <Card variant="dark" gap="none">
      <AppText variant="strong" color="onDark">
        Test banner
      </AppText>
      <AppText variant="caption" color="quietOnDark">
        An ad provider draws its banner here.
      </AppText>
    </Card>
  );
}

export const devAdGateway: AdGateway = { showRewardedAd, Banner, Overlay: RewardedAdOverlay };

const styles = StyleSheet.create({ overlay: { padding: spacing.xl, backgroundColor: colors.dark } });
