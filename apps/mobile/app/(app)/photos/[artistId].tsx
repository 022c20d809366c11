import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ArtistBoardScreen } from '@/components/board/ArtistBoardScreen';
import { BackHeader } from '@/components/ui/Headers';
import { useCopy } from '@/hooks/app/useCopy';
import { spacing } from '@/theme';

export default function ArtistPhotosScreen() {
  const { t } = useCopy();
  const { artistId } = useLocalSearchParams<{ artistId: string }>();
  return (
    <ArtistBoardScreen
      artistId={artistId}
      renderHeader={(artistName, uploadButton) => (
        <BackHeader
          title={artistName ?? t('board.title')}
          trailing={<View style={styles.headerAction}>{uploadButton}</View>}
          fallback="/board"
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ headerAction: { paddingRight: spacing.sm } });
