import type { StationPhoto } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii, spacing } from '@/theme';
import { MediaImage } from '../media/MediaImage';
import { TapTarget } from '../ui/TapTarget';

export type LabelledPhoto = StationPhoto & { alt: string };

interface StationPhotoGridProps {
  photos: StationPhoto[];
  onSelect: (photo: LabelledPhoto) => void;
}

export function StationPhotoGrid({ photos, onSelect }: StationPhotoGridProps) {
  const { t } = useCopy();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const alt = t('campaigns.photoAlt', { position: index + 1, addedDate: photo.addedDate });
        return (
          <TapTarget
            key={photo.id}
            aria-label={alt}
            style={styles.cell}
            onPress={() => onSelect({ ...photo, alt })}
          >
            <MediaImage url={photo.url} alt={alt} isThumbnail style={styles.photo} />
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
  photo: { aspectRatio: 1, borderRadius: radii.control, backgroundColor: colors.neutralTint },
});
