import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', align, justify, isFlexible, style, ...viewProps }: ColumnProps) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...columnProps
}: ColumnProps & { canWrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrapping, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
