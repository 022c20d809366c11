import type { BoardPhoto } from '@cheerline/shared/api/endpoints/board';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii, spacing } from '@/theme';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { TapTarget } from '../ui/TapTarget';

export const GRID_COLUMN_COUNT = 3;
/** Half of the gap between two tiles. */
export const TILE_INSET = spacing.xs / 2;
const PLACEHOLDER_ROW_COUNT = 3;

export function PhotoTile({ photo }: { photo: BoardPhoto }) {
  const { t, format } = useCopy();
  const labels = [photo.caption || t('board.photo'), t('board.pickCount', { count: photo.picks })];
  if (photo.isPicked) labels.push(t('board.picked'));

  return (
    <View style={styles.cell}>
      <TapTarget
        aria-label={labels.join(', ')}
        style={styles.tile}
        onPress={() => router.push(`/photo/${photo.id}`)}
      >
        <MediaImage url={photo.url} alt="" isThumbnail style={StyleSheet.absoluteFill} />
        <Row gap="xs" style={styles.pickCount}>
          <Heart size={13} color={colors.accent} fill={photo.isPicked ? colors.accent : 'none'} />
          <AppText variant="label" isTabular>
            {format.number(photo.picks)}
          </AppText>
        </Row>
      </TapTarget>
    </View>
  );
}

export function PhotoGridPlaceholder() {
  return (
    <Row gap="none" canWrap>
      {Array.from({ length: GRID_COLUMN_COUNT * PLACEHOLDER_ROW_COUNT }, (_value, index) => (
        <View key={index} style={[styles.cell, styles.placeholderCell]}>
          <View style={styles.tile} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { padding: TILE_INSET },
  placeholderCell: { flexGrow: 1, flexBasis: `${Math.floor(100 / GRID_COLUMN_COUNT)}%` },
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
  },
  pickCount: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: TILE_INSET,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
});
