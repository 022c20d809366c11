import { ATTENDANCE_POINTS, calculateStreakBonus, STREAK_LENGTH } from '@cheerline/shared/rules/attendance';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii } from '@/theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';

const STREAK_DAYS = Array.from({ length: STREAK_LENGTH }, (_value, index) => index + 1);
const STAMP_SPRING = { duration: 450, dampingRatio: 0.55 };

/** Animates when `isStamped` becomes true, and not when it is true on mount. */
function Stamp({ day, isStamped }: { day: number; isStamped: boolean }) {
  const progress = useSharedValue(isStamped ? 1 : 0);
  useEffect(() => progress.set(isStamped ? withSpring(1, STAMP_SPRING) : 0), [isStamped, progress]);
  const markStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5], [0, 1], 'clamp'),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [2.2, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [-30, 0])}deg` },
    ],
  }));

  return (
    <View style={styles.slot}>
      {isStamped ? (
        <Animated.View style={[styles.circle, styles.stamped, markStyle]}>
          <Check size={20} color={colors.onDark} />
        </Animated.View>
      ) : (
        <View style={[styles.circle, styles.unstamped]}>
          <AppText variant="label" color="accent" allowFontScaling={false} style={styles.smallText}>
            +{ATTENDANCE_POINTS + calculateStreakBonus(day)}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function StampGrid({ streak }: { streak: number }) {
  const { t } = useCopy();
  return (
    <Row gap="xs">
      {STREAK_DAYS.map((day) => (
        <Column key={day} gap="xs" align="center" isFlexible>
          <Stamp day={day} isStamped={day <= streak} />
          <AppText variant="caption" color="quiet" allowFontScaling={false} style={styles.smallText}>
            {t('missions.stampDay', { day })}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { width: '100%', maxWidth: 40, aspectRatio: 1 },
  circle: { flex: 1, borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
  stamped: { backgroundColor: colors.accent },
  unstamped: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accentOnDark,
    backgroundColor: colors.card,
  },
  smallText: { fontSize: 12 },
});
