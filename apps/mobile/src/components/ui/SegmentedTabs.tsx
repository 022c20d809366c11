import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

interface SegmentedTabsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedTabs<Value extends string>({ options, value, onChange }: SegmentedTabsProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TapTarget
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant={options.length > 2 ? 'label' : 'strong'}
              color={isSelected ? 'text' : 'quiet'}
              align="center"
              numberOfLines={2}
            >
              {option.label}
            </AppText>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.control + 2,
    backgroundColor: colors.neutralTint,
  },
  tab: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedTab: { backgroundColor: colors.card, borderColor: colors.border },
});
