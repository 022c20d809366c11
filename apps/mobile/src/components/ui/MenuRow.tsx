import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme';
import { AppText } from './AppText';
import { Column } from './Layout';
import { TapTarget } from './TapTarget';

interface MenuRowProps {
  title: string;
  /** Text, which may contain nested `AppText`. */
  description?: ReactNode;
  icon?: LucideIcon;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole row one button. `trailing` must then contain no other button. */
  onPress?: () => void;
}

export function MenuRow({ title, description, icon: Icon, leading, trailing, onPress }: MenuRowProps) {
  const content = (
    <>
      {Icon ? (
        <View style={styles.iconFrame}>
          <Icon size={20} color={colors.text} />
        </View>
      ) : (
        leading
      )}
      <Column gap="none" isFlexible>
        <AppText variant="strong">{title}</AppText>
        {description ? (
          <AppText variant="caption" color="quiet">
            {description}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <TapTarget style={styles.row} onPress={onPress}>
      {content}
      <ChevronRight size={18} color={colors.quiet} />
    </TapTarget>
  );
}

/** A label and its value, for use inside a `RowGroup`. */
export function DetailRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={[styles.row, styles.detailRow]}>
      <AppText color="quiet">{label}</AppText>
      <AppText align="right">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.neutralTint,
  },
  detailRow: { justifyContent: 'space-between', flexWrap: 'wrap' },
  iconFrame: {
    width: 40,
    height: 40,
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
