import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { TapTarget } from '../ui/TapTarget';

function runAfterNextPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback));
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const [pendingIndex, setPendingIndex] = useState<number | null>(null);

  // Rendering a screen takes several frames on a slow phone, so the selection is painted before it starts.
  function selectTab(index: number, routeName: string): void {
    setPendingIndex(index);
    runAfterNextPaint(() => {
      navigation.navigate(routeName);
      setPendingIndex(null);
    });
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isSelected = index === (pendingIndex ?? state.index);
        const color = isSelected ? 'accent' : 'quiet';
        return (
          <TapTarget
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => selectTab(index, route.name)}
          >
            {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
              {title}
            </AppText>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  label: { fontSize: 11 },
});
