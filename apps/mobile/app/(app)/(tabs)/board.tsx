import type { ReactNode } from 'react';
import { NoArtistState } from '@/components/artists/NoArtistState';
import { ArtistBoardScreen } from '@/components/board/ArtistBoardScreen';
import { TitleHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';

export default function BoardScreen() {
  const { t } = useCopy();
  const { artistId } = useProfile();

  function renderHeader(artistName = t('common.appName'), uploadButton?: ReactNode) {
    return <TitleHeader eyebrow={artistName} title={t('board.title')} trailing={uploadButton} />;
  }

  if (artistId !== null) return <ArtistBoardScreen artistId={artistId} renderHeader={renderHeader} />;
  return (
    <Screen header={renderHeader()}>
      <NoArtistState />
    </Screen>
  );
}
