import { PHOTO_SORTS, type PhotoSort } from '@cheerline/shared/rules/photos';
import { useInfiniteQuery } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { queries } from '@/lib/api/client';
import { Column } from '../ui/Layout';
import { PagedList } from '../ui/PagedList';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { StateMessage } from '../ui/StateMessage';
import { openUploadScreen } from './navigation';
import { GRID_COLUMN_COUNT, PhotoGridPlaceholder, PhotoTile, TILE_INSET } from './PhotoTile';
import { WinnerCard } from './WinnerCard';

export function PhotoGrid({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const [sort, setSort] = useState<PhotoSort>('newest');
  const photosQuery = useInfiniteQuery({
    ...queries.board.listPhotos(artistId, sort),
    ...useFocusSubscription(),
  });

  return (
    <View style={styles.grid}>
      <PagedList
        query={photosQuery}
        numColumns={GRID_COLUMN_COUNT}
        itemLayout="plain"
        getKey={(photo) => photo.id}
        renderItem={(photo) => <PhotoTile photo={photo} />}
        placeholder={<PhotoGridPlaceholder />}
        header={
          <Column style={styles.header}>
            <WinnerCard artistId={artistId} />
            <SegmentedTabs
              value={sort}
              onChange={setSort}
              options={PHOTO_SORTS.map((value) => ({ value, label: t(`board.sort.${value}`) }))}
            />
          </Column>
        }
        emptyState={
          <StateMessage
            icon={Images}
            title={t('board.emptyTitle')}
            message={t('board.emptyBody')}
            action={{
              label: t('board.uploadTitle'),
              requiresNetwork: true,
              onPress: () => openUploadScreen(artistId),
            }}
          />
        }
      />
    </View>
  );
}

// The negative margin aligns the outer tiles' edges with the page margin.
const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -TILE_INSET },
  header: { paddingHorizontal: TILE_INSET },
});
