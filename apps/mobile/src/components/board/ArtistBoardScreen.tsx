import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { queries } from '@/lib/api/client';
import { HiddenArtistNotice } from '../independence/HiddenArtistNotice';
import { Button } from '../ui/Button';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { openUploadScreen } from './navigation';
import { PhotoGrid } from './PhotoGrid';
import { PhotoGridPlaceholder } from './PhotoTile';

interface ArtistBoardScreenProps {
  artistId: string;
  /** `artistName` is undefined while loading, and `uploadButton` while the board is not open. */
  renderHeader: (artistName?: string, uploadButton?: ReactNode) => ReactNode;
}

export function ArtistBoardScreen({ artistId, renderHeader }: ArtistBoardScreenProps) {
  const { t } = useCopy();
  const artistQuery = useQuery({ ...queries.artists.getOne(artistId), ...useFocusSubscription() });

  if (artistQuery.data?.status !== 'active') {
    return (
      <Screen header={renderHeader(artistQuery.data?.name)}>
        <QueryView query={artistQuery} placeholder={<PhotoGridPlaceholder />}>
          {(artist) => (
            <>
              <StateMessage icon={ImageOff} title={t('board.closedTitle')} message={t('board.closedBody')} />
              <HiddenArtistNotice artist={artist} />
            </>
          )}
        </QueryView>
      </Screen>
    );
  }

  const uploadButton = (
    <Button
      isCompact
      requiresNetwork
      icon={ImagePlus}
      label={t('board.upload')}
      onPress={() => openUploadScreen(artistId)}
    />
  );
  return (
    <Screen layout="list" header={renderHeader(artistQuery.data.name, uploadButton)}>
      <PhotoGrid key={artistId} artistId={artistId} />
    </Screen>
  );
}
