import { ROULETTE_PRIZES } from '@cheerline/shared/rules/missions';
import { MAX_ROULETTE_PRIZE } from '@cheerline/shared/rules/roulette';
import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useCopy } from '@/hooks/app/useCopy';
import { playTapHaptic } from '@/lib/device/haptics';
import { getSegmentCenterAngle, SEGMENT_ANGLE } from '@/lib/missions/wheel-geometry';
import { colors, radii, spacing } from '@/theme';
import { AppText } from '../../ui/AppText';

/** Fits inside a card on a 320-point screen. */
const WHEEL_SIZE = 252;
const CENTER = WHEEL_SIZE / 2;
const RIM_WIDTH = 10;
const RADIUS = CENTER - RIM_WIDTH;
const HUB_SIZE = 56;
const POINTER_SIZE = 32;
const POINTER_PATH = 'M4 3H28L16 29Z';

function getRimPoint(boundaryIndex: number) {
  const radians = (boundaryIndex * SEGMENT_ANGLE * Math.PI) / 180;
  return { x: CENTER + RADIUS * Math.sin(radians), y: CENTER - RADIUS * Math.cos(radians) };
}

function getSegmentColors(points: number, index: number) {
  if (points === MAX_ROULETTE_PRIZE) return { fill: colors.dark, labelColor: 'onDark' } as const;
  return { fill: index % 2 === 0 ? colors.card : colors.accentBorder, labelColor: 'text' } as const;
}

const SEGMENTS = ROULETTE_PRIZES.map(({ points }, index) => {
  const start = getRimPoint(index);
  const end = getRimPoint(index + 1);
  return {
    ...getSegmentColors(points, index),
    points,
    start,
    path: `M${CENTER} ${CENTER}L${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}Z`,
    labelStyle: {
      transform: [{ rotate: `${getSegmentCenterAngle(index)}deg` }, { translateY: -0.66 * RADIUS }],
    },
  };
});

/** The rim is drawn as a circular subway line, with a station on each segment boundary. */
function WheelFace() {
  const { format } = useCopy();
  return (
    <>
      <Svg width={WHEEL_SIZE} height={WHEEL_SIZE}>
        {SEGMENTS.map(({ points, path, fill }) => (
          <Path key={points} d={path} fill={fill} />
        ))}
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={RIM_WIDTH}
        />
        {SEGMENTS.map(({ points, start }) => (
          <Circle
            key={points}
            cx={start.x}
            cy={start.y}
            r={7}
            fill={colors.card}
            stroke={colors.accent}
            strokeWidth={4}
          />
        ))}
      </Svg>
      {SEGMENTS.map(({ points, labelColor, labelStyle }) => (
        <View key={points} style={[styles.overlay, labelStyle]}>
          <AppText variant="heading" color={labelColor} allowFontScaling={false}>
            {format.points(points)}
          </AppText>
        </View>
      ))}
    </>
  );
}

/** `rotation` is in degrees, clockwise. */
export function Wheel({ rotation, isSpinning }: { rotation: SharedValue<number>; isSpinning: boolean }) {
  const { t } = useCopy();
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  useAnimatedReaction(
    () => Math.floor(rotation.get() / SEGMENT_ANGLE),
    (boundaryCount, previousCount) => {
      if (isSpinning && boundaryCount !== previousCount) scheduleOnRN(playTapHaptic);
    },
  );

  return (
    <View accessible role="img" aria-label={t('missions.wheelLabel')} style={[styles.centered, styles.frame]}>
      <Animated.View style={[styles.centered, rotationStyle]}>
        <WheelFace />
      </Animated.View>
      <View style={[styles.overlay, styles.centered, styles.hub]}>
        <TrainFront size={24} color={colors.onDark} />
      </View>
      <View style={[styles.overlay, styles.pointer]}>
        <Svg width={POINTER_SIZE} height={POINTER_SIZE}>
          <Path
            d={POINTER_PATH}
            fill={colors.dark}
            stroke={colors.card}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated square would otherwise cover neighbouring views.
  frame: { overflow: 'hidden', paddingVertical: spacing.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute' },
  hub: {
    width: HUB_SIZE,
    height: HUB_SIZE,
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  pointer: { top: 0 },
});
