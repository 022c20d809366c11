import type { Artist } from '@cheerline/shared/api/endpoints/artists';
import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useCopy } from '@/hooks/app/useCopy';
import { useOptionalProfile } from '@/hooks/auth/useProfile';
import { invalidateScopes } from '@/lib/api/query-client';
import { colors } from '@/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';

function openArtistPicker(): void {
  // The cached profile can still hold the artist-change cooldown, which hiding lifts.
  invalidateScopes('profile', 'artists');
  router.push('/pick-artist');
}

export function HiddenArtistNotice({ artist }: { artist: Pick<Artist, 'id' | 'name' | 'hiddenReason'> }) {
  const { t } = useCopy();
  const profile = useOptionalProfile();
  if (artist.hiddenReason === null) return null;

  return (
    <Card>
      <Column gap="xs">
        <Row gap="xs">
          <CirclePause size={16} color={colors.warning} />
          <AppText variant="eyebrow" color="warning">
            {t('rights.hiddenEyebrow')}
          </AppText>
        </Row>
        <AppText role="heading" variant="heading">
          {t('rights.hiddenTitle', { name: artist.name })}
        </AppText>
      </Column>
      <Callout tone="warning" message={t('rights.reasonLine', { reason: artist.hiddenReason })} />
      <AppText color="quiet">{t('rights.hiddenBody')}</AppText>
      {profile?.artistId === artist.id && (
        <>
          <AppText variant="strong">{t('rights.hiddenOwnBody', { balance: profile.points })}</AppText>
          <Button label={t('rights.chooseAnotherArtist')} onPress={openArtistPicker} />
        </>
      )}
    </Card>
  );
}
