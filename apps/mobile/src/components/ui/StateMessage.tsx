import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, error or offline state, with the next step. */
export function StateMessage({ icon: Icon, title, message, action }: StateMessageProps) {
  return (
    <Column align="center" style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon size={28} color={colors.accent} />
      </View>
      <Column gap="xs">
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="quiet" align="center">
          {message}
        </AppText>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  action: { minWidth: 160, maxWidth: '100%' },
  iconCircle: { padding: spacing.lg, borderRadius: radii.full, backgroundColor: colors.accentTint },
});
