import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { getErrorMessage } from '@/lib/api/error-message';
import { colors, radii, sizes, spacing } from '@/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Callout } from './Callout';
import { Column } from './Layout';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** The failure of the confirmed action. */
  error?: unknown;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

/** A confirmation that is open while it is mounted. */
export function Dialog({ title, message, children, error, confirm, cancelLabel, onCancel }: DialogProps) {
  const { t } = useCopy();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="quiet">{message}</AppText>}
          {children}
          {error ? <Callout tone="error" message={getErrorMessage(error)} /> : null}
          <Column gap="sm">
            <Button {...confirm} />
            <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.appColumn - 2 * spacing.xxl,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.xl, gap: spacing.md },
});
