import { useLocalSearchParams } from 'expo-router';
import { ArtistBoardScreen } from '@/components/board/ArtistBoardScreen';
import { BackHeader } from '@/components/ui/Headers';
import { useCopy } from '@/hooks/app/useCopy';

export default function ArtistPhotosScreen() {
  const { t } = useCopy();
  const { artistId } = useLocalSearchParams<{ artistId: string }>();
  return (
    <ArtistBoardScreen
      artistId={artistId}
      renderHeader={(artistName, uploadButton) => (
        <BackHeader title={artistName ?? t('board.title')} trailing={uploadButton} fallback="/board" />
      )}
    />
  );
}
