import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme';

export function MissionMeter({ label, value, max }: { label: string; value: number; max: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.track, styles.filled, { width: `${(100 * value) / max}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.md,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.accentBorder,
  },
  filled: { backgroundColor: colors.accent },
});
