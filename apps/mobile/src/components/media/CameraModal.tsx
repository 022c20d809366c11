import { CameraView, type CameraType } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCopy } from '@/hooks/app/useCopy';
import type { SourceImage } from '@/lib/device/images';
import { showToast } from '@/lib/stores/toast';
import { colors, spacing } from '@/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';

interface CameraModalProps {
  onCapture: (takePicture: () => Promise<SourceImage | null>) => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps) {
  const { t } = useCopy();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [canCapture, setCanCapture] = useState(false);

  function capturePicture(): void {
    setCanCapture(false);
    onCapture(async () => (await cameraRef.current?.takePictureAsync()) ?? null);
  }

  function handleMountError(): void {
    showToast(t('media.cameraUnavailable'));
    onClose();
  }

  return (
    <Modal
      aria-label={t('media.takePhoto')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          onCameraReady={() => setCanCapture(true)}
          onMountError={handleMountError}
          style={styles.camera}
        />
        <Row justify="space-between" style={styles.controls}>
          <IconButton icon={X} label={t('common.close')} color="onDark" onPress={onClose} />
          <Button
            icon={Camera}
            label={t('media.shutter')}
            isDisabled={!canCapture}
            onPress={capturePicture}
          />
          <IconButton
            icon={SwitchCamera}
            label={t('media.switchCamera')}
            color="onDark"
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark },
  camera: { flex: 1 },
  controls: { padding: spacing.xl },
});
