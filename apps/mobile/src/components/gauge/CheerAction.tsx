import { endpoints } from '@cheerline/shared/api';
import type { ArtistSummary } from '@cheerline/shared/api/endpoints/artists';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { useOptionalProfile } from '@/hooks/auth/useProfile';
import { useEntryLinkStore } from '@/lib/stores/entry-link';
import { openFillSheet } from '@/lib/stores/fill-sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

function startSignUp(artistId: string, linkInviteCode: string | undefined): void {
  // A malformed code is dropped, because the sign-in request would be refused with it.
  const inviteCode = endpoints.signUp.body.shape.inviteCode.safeParse(linkInviteCode).data;
  void useEntryLinkStore.setState((entryLink) => ({
    artistId,
    inviteCode: inviteCode ?? entryLink.inviteCode,
    destination: null,
  }));
  router.push('/welcome');
}

/** The Fill sheet exists on signed-in routes only. */
function openFillSheetOnHome(): void {
  router.dismissTo('/');
  openFillSheet();
}

/** The main action of an artist's public page, which depends on who is viewing it. */
export function CheerAction({
  artist: { id, name },
  inviteCode,
}: {
  artist: ArtistSummary;
  inviteCode?: string;
}) {
  const { t } = useCopy();
  const profile = useOptionalProfile();

  if (profile?.artistId === id)
    return (
      <Button
        requiresNetwork
        label={t('gauge.fillAction', { balance: profile.points })}
        onPress={openFillSheetOnHome}
      />
    );
  if (profile)
    return (
      <Button
        variant="secondary"
        label={t('gauge.cheerAction', { name })}
        onPress={() => router.push(`/pick-artist?artistId=${id}`)}
      />
    );
  return (
    <>
      <Button label={t('gauge.joinAction', { name })} onPress={() => startSignUp(id, inviteCode)} />
      <AppText variant="caption" color="quiet" align="center">
        {t('gauge.joinHint')}
      </AppText>
    </>
  );
}
