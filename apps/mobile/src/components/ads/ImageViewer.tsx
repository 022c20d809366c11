import X from 'lucide-react-native/icons/x';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBar } from 'expo-status-bar';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, spacing } from '@/theme';
import { MediaImage } from '../media/MediaImage';
import { IconButton } from '../ui/IconButton';

export interface ViewedImage {
  url: string;
  alt: string;
}

/** Shows an image on the whole screen while it is mounted. */
export function ImageViewer({ url, alt, onClose }: ViewedImage & { onClose: () => void }) {
  const { t } = useCopy();
  const insets = useSafeAreaInsets();
  return (
    <Modal aria-label={alt} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg }]}>
        <View style={styles.closeButton}>
          <IconButton icon={X} label={t('common.close')} color="onDark" onPress={onClose} />
        </View>
        <MediaImage url={url} alt={alt} contentFit="contain" style={styles.image} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark },
  closeButton: { alignSelf: 'flex-end', padding: spacing.sm },
  image: { flex: 1 },
});
