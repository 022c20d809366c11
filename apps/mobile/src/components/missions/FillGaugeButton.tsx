import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { openFillSheet } from '@/lib/stores/fill-sheet';
import { Button } from '../ui/Button';

function openHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

function openFillOverHome(): void {
  openHome();
  openFillSheet();
}

/** Opens Fill over Home, where the fan sees the gauge move. Offers another step when a fill is impossible. */
export function FillGaugeButton({ status }: { status: MissionStatus }) {
  const { t } = useCopy();
  const { points } = useProfile();

  if (!status.artist)
    return <Button label={t('artists.chooseArtist')} onPress={() => router.push('/pick-artist')} />;
  if (points <= 0) return <Button variant="secondary" label={t('common.goHome')} onPress={openHome} />;
  return (
    <Button requiresNetwork label={t('missions.fillNext', { balance: points })} onPress={openFillOverHome} />
  );
}
