import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii, spacing } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface SheetProps {
  isOpen: boolean;
  /** Names the sheet for screen readers. */
  label: string;
  onClose: () => void;
  /** Mounted only while open. Keep input state inside, or fast typing loses characters. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useCopy();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

// The default background and handle announce themselves as untranslated sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function DragIndicator() {
  return <View style={styles.dragIndicator} />;
}

export function Sheet({ isOpen, label, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    // Calling `dismiss` on a closed modal blocks every later `present`.
    if (isOpen) modalRef.current?.present();
    else if (isPresentedRef.current) modalRef.current?.dismiss();
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + spacing.lg}
      // Focusing an input during the opening animation makes a browser scroll the over-drag padding into view.
      overDragResistanceFactor={Platform.OS === 'web' ? 0 : undefined}
      android_keyboardInputMode="adjustPan"
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={DragIndicator}
      onDismiss={() => {
        isPresentedRef.current = false;
        onClose();
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={label}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function SheetTitle({
  title,
  trailing,
  onClose,
}: {
  title: string;
  trailing?: ReactNode;
  onClose: () => void;
}) {
  const { t } = useCopy();
  return (
    <Row gap="xs" style={styles.titleRow}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
      <IconButton icon={X} label={t('common.close')} color="quiet" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  dragIndicator: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: spacing.lg },
  titleRow: { marginRight: -spacing.sm },
  title: { flex: 1 },
});
