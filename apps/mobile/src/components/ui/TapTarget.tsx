import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { playTapHaptic } from '@/lib/device/haptics';
import { sizes } from '@/theme';

const SpringPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 150 };

export interface TapTargetProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of everything tappable: at least 44 points, with a spring and a haptic on press. */
export function TapTarget({ style, onPress, role = 'button', ...pressableProps }: TapTargetProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));

  return (
    <SpringPressable
      role={role}
      style={[styles.target, style, pressStyle]}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.tapTarget, minWidth: sizes.tapTarget, justifyContent: 'center' },
});
