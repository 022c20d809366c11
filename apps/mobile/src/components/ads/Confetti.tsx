import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { colors } from '@/theme';

const PIECE_COUNT = 28;
const DURATION_MS = 2400;
const MIN_FALL_DISTANCE = 240;
const FALL_DISTANCE_RANGE = 320;
const PIECE_COLORS = [colors.accentOnDark, colors.onDark, colors.accent, colors.accentBorder];
/** Multiples of the golden ratio spread evenly over 0 to 1 without a visible pattern. */
const GOLDEN_RATIO = 1.618;

function Piece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const variation = (index * GOLDEN_RATIO) % 1;
  const fallStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.75, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: progress.get() * (MIN_FALL_DISTANCE + variation * FALL_DISTANCE_RANGE) },
      { rotate: `${(variation - 0.5) * progress.get() * 1440}deg` },
    ],
  }));
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return (
    <Animated.View
      style={[styles.piece, { left: `${(index * 100) / PIECE_COUNT}%`, backgroundColor }, fallStyle]}
    />
  );
}

/** Falls once, with a haptic. Under reduced motion Reanimated skips to the end, where every piece is invisible. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    playSuccessHaptic();
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: PIECE_COUNT }, (_value, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
});
