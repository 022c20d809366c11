import type { AmountByKind } from '@cheerline/shared/api/endpoints/rounds';
import { GAUGE_ENTRY_KINDS, type GaugeEntryKind } from '@cheerline/shared/rules/gauge';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '@/theme';

export const SOURCE_COLORS: Record<GaugeEntryKind, ColorName> = {
  fan: 'accent',
  rankBonus: 'rise',
  newFanBonus: 'fall',
};

/** A stacked bar whose full width stands for `maxAmount`. Its figures must also appear as text. */
export function SourceBar({ amounts, maxAmount }: { amounts: AmountByKind; maxAmount: number }) {
  return (
    <View aria-hidden style={styles.track}>
      {GAUGE_ENTRY_KINDS.filter((kind) => amounts[kind] > 0).map((kind) => (
        <View
          key={kind}
          style={[
            styles.segment,
            { width: `${(100 * amounts[kind]) / maxAmount}%`, backgroundColor: colors[SOURCE_COLORS[kind]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.neutralTint,
  },
  segment: { flexShrink: 1, minWidth: spacing.xs },
});
