import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCopy } from '@/hooks/app/useCopy';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { colors, spacing } from '@/theme';
import { Callout } from './Callout';
import { Column } from './Layout';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  /**
   * - `padded`: scrolls, with the standard margins and gaps.
   * - `fullBleed`: scrolls, without margins.
   * - `list`: does not scroll, because the child is a virtualized list.
   */
  layout?: 'padded' | 'fullBleed' | 'list';
  isDark?: boolean;
  /** Enables pull to refresh. Pass the result of `usePullToRefresh`. */
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
}

/** The frame of every screen. It owns safe-area insets, scrolling, keyboard avoidance and the offline notice. */
export function Screen({ header, footer, children, layout = 'padded', isDark, refresh }: ScreenProps) {
  const { t } = useCopy();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar || layout === 'fullBleed' ? 0 : insets.bottom,
  };

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.flexible, { backgroundColor: isDark ? colors.dark : colors.page }]}
    >
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {/* An inactive tab stays in a browser's focus order unless it is hidden. */}
      <View
        role="main"
        style={[
          styles.flexible,
          insetStyle,
          Platform.OS === 'web' && hasTabBar && !isFocused && styles.hidden,
        ]}
      >
        {header}
        {!isOnline && (
          <View style={styles.offlineNotice}>
            <Callout tone="warning" icon={WifiOff} message={t('common.offlineBanner')} />
          </View>
        )}
        {layout === 'list' ? (
          <View style={styles.flexible}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, layout === 'padded' && styles.paddedContent]}
            refreshControl={
              refresh && <RefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.onRefresh} />
            }
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  // With `display: none`, a list would measure 0px rows and mount all of them.
  hidden: { visibility: 'hidden' },
  offlineNotice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  content: { flexGrow: 1 },
  paddedContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
