import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { NoArtistState } from '@/components/artists/NoArtistState';
import { UploadForm } from '@/components/board/UploadForm';
import { UploadSummary } from '@/components/board/UploadSummary';
import { HiddenArtistNotice } from '@/components/independence/HiddenArtistNotice';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { queries } from '@/lib/api/client';

export default function UploadScreen() {
  const { t } = useCopy();
  const profile = useProfile();
  const { artistId = profile.artistId } = useLocalSearchParams<{ artistId?: string }>();
  const { data: artist } = useQuery({
    ...queries.artists.getOne(artistId ?? ''),
    enabled: artistId !== null,
  });
  const isBoardClosed = artist?.status === 'hidden';
  return (
    <Screen header={<BackHeader title={t('board.uploadTitle')} fallback="/board" />}>
      <SuspensionNotice />
      {artistId === null && <NoArtistState />}
      {isBoardClosed && <HiddenArtistNotice artist={artist} />}
      {artistId !== null && !isBoardClosed && profile.suspensionReason === null && (
        <>
          <UploadSummary artistId={artistId} />
          <UploadForm artistId={artistId} />
        </>
      )}
    </Screen>
  );
}
