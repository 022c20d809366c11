import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, type SpacingName } from '@/theme';
import { TapTarget } from './TapTarget';

interface CardProps {
  children: ReactNode;
  variant?: 'plain' | 'hero' | 'dark';
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
  /** Makes the whole card one button. It must then contain no other button. */
  onPress?: () => void;
}

export function Card({ children, variant = 'plain', gap = 'md', style, onPress }: CardProps) {
  const cardStyle = [styles.card, styles.padded, styles[variant], { gap: spacing[gap] }, style];
  return onPress ? (
    <TapTarget style={cardStyle} onPress={onPress}>
      {children}
    </TapTarget>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A card of rows that each draw a top divider, such as `MenuRow` and `DetailRow`. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.card, styles.plain, styles.clipped]}>
      <View style={styles.firstDividerOffset}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, justifyContent: 'flex-start' },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  firstDividerOffset: { marginTop: -1 },
  plain: { backgroundColor: colors.card, borderColor: colors.border },
  hero: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  dark: { backgroundColor: colors.dark, borderColor: colors.dark },
});
