import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { colors, radii, sizes, spacing, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

const VARIANTS = {
  primary: { foreground: 'onDark', background: 'accent', border: 'accent' },
  secondary: { foreground: 'text', background: 'card', border: 'border' },
  danger: { foreground: 'onDark', background: 'error', border: 'error' },
  onDark: { foreground: 'onDark', background: 'darkRaised', border: 'darkRaised' },
} as const satisfies Record<string, Record<string, ColorName>>;
const DISABLED_COLORS = { foreground: 'quiet', background: 'border', border: 'border' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isCompact?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. */
  requiresNetwork?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessibilityLabel,
  isCompact,
  isFlexible,
  isLoading,
  isDisabled,
  requiresNetwork,
}: ButtonProps) {
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);
  const { foreground, background, border } = isUnavailable ? DISABLED_COLORS : VARIANTS[variant];

  return (
    <TapTarget
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        isFlexible && styles.flexible,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        Icon && <Icon size={18} color={colors[foreground]} />
      )}
      <AppText variant="strong" color={foreground} align="center">
        {label}
      </AppText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
