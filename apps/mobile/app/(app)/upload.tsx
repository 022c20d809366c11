import { useLocalSearchParams } from 'expo-router';
import { NoArtistState } from '@/components/artists/NoArtistState';
import { UploadForm } from '@/components/board/UploadForm';
import { UploadSummary } from '@/components/board/UploadSummary';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';

export default function UploadScreen() {
  const { t } = useCopy();
  const profile = useProfile();
  const { artistId = profile.artistId } = useLocalSearchParams<{ artistId?: string }>();
  return (
    <Screen header={<BackHeader title={t('board.uploadTitle')} fallback="/board" />}>
      <SuspensionNotice />
      {artistId === null && <NoArtistState />}
      {artistId !== null && profile.suspensionReason === null && (
        <>
          <UploadSummary artistId={artistId} />
          <UploadForm artistId={artistId} />
        </>
      )}
    </Screen>
  );
}
