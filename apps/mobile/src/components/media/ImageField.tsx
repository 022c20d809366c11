import type { MediaPurpose } from '@cheerline/shared/rules/media';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { useImageSelection } from '@/hooks/media/useImageSelection';
import { getErrorMessage } from '@/lib/api/error-message';
import type { LocalImage } from '@/lib/device/images';
import { colors, radii, spacing } from '@/theme';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { CameraModal } from './CameraModal';
import { PermissionNotice } from './PermissionNotice';

interface ImageFieldProps extends FieldBinding<LocalImage[]> {
  label: string;
  hint?: string;
  purpose: MediaPurpose;
  maxCount?: number;
}

/** Holds resized images on the device. The form uploads them with `uploadImage` when it is submitted. */
export function ImageField({ label, hint, purpose, maxCount = 1, value, onChange, error }: ImageFieldProps) {
  const { t } = useCopy();
  const selection = useImageSelection(purpose, (image) => onChange([...value, image].slice(-maxCount)));
  const canAddImage = value.length < maxCount;

  return (
    <FieldFrame label={label} hint={hint} error={selection.error ? getErrorMessage(selection.error) : error}>
      <Column gap="sm">
        {value.length > 0 && (
          <Row>
            {value.map((image) => (
              <View key={image.uri} style={[styles.preview, maxCount > 1 && styles.smallPreview]}>
                <Image
                  accessibilityLabel={t('media.selectedPhoto')}
                  source={image.uri}
                  contentFit="contain"
                  style={StyleSheet.absoluteFill}
                />
                <View style={styles.removeButton}>
                  <IconButton
                    icon={X}
                    label={t('media.removePhoto')}
                    color="onDark"
                    onPress={() => onChange(value.filter((other) => other !== image))}
                  />
                </View>
              </View>
            ))}
          </Row>
        )}
        {canAddImage && (
          <Row canWrap>
            <Button
              variant="secondary"
              isFlexible
              isCompact
              icon={ImagePlus}
              label={t('media.choosePhoto')}
              isLoading={selection.isPending}
              onPress={selection.openLibrary}
            />
            <Button
              variant="secondary"
              isFlexible
              isCompact
              icon={Camera}
              label={t('media.takePhoto')}
              onPress={selection.openCamera}
            />
          </Row>
        )}
        {selection.isLibraryDenied && <PermissionNotice message={t('media.libraryDenied')} />}
        {canAddImage && selection.isCameraDenied && <PermissionNotice message={t('media.cameraDenied')} />}
      </Column>
      {selection.isCameraOpen && (
        <CameraModal onCapture={selection.selectImage} onClose={selection.closeCamera} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    height: 260,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
  },
  smallPreview: { maxWidth: 120, height: 104 },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
