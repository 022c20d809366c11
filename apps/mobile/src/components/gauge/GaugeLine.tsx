import Megaphone from 'lucide-react-native/icons/megaphone';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii } from '@/theme';
import { AppText } from '../ui/AppText';

const STOP_PERCENTS = [0, 25, 50, 75];
const TRAVEL_DURATION_MS = 700;
const STOP_SIZE = 18;
const TERMINUS_SIZE = 36;
const TRAIN_SIZE = 38;
const TRACK_HEIGHT = 10;
const LABEL_WIDTH = 48;
const FINAL_SEGMENT_PERCENTS = [75, 100];
const MAX_TRAIN_OFFSET = (TERMINUS_SIZE + TRAIN_SIZE) / 2;

const PALETTES = {
  light: {
    travelled: colors.accent,
    remaining: colors.accentBorder,
    background: colors.accentTint,
    stop: colors.card,
    terminus: 'text',
    label: 'quiet',
  },
  dark: {
    travelled: colors.accentOnDark,
    remaining: colors.darkRaised,
    background: colors.dark,
    stop: colors.dark,
    terminus: 'onDark',
    label: 'quietOnDark',
  },
} as const;

/** Draws a gauge as a subway line: the fandom is the train, and the last stop is the ad. */
export function GaugeLine({ percent, isDark }: { percent: number; isDark?: boolean }) {
  const { t } = useCopy();
  const palette = PALETTES[isDark ? 'dark' : 'light'];
  const isComplete = percent === 100;
  const position = useSharedValue(percent);
  useEffect(() => {
    // A lower value means a new round, which departs from the first stop instead of running backwards.
    if (percent < position.get()) position.set(0);
    position.set(withTiming(percent, { duration: TRAVEL_DURATION_MS }));
  }, [percent, position]);
  // The offset makes the train stop beside the terminus instead of covering it.
  const trainOffset = useDerivedValue(() =>
    isComplete ? 0 : interpolate(position.get(), FINAL_SEGMENT_PERCENTS, [0, MAX_TRAIN_OFFSET], 'clamp'),
  );
  const travelledStyle = useAnimatedStyle(() => ({
    width: `${position.get()}%`,
    paddingRight: trainOffset.get(),
  }));
  const trainStyle = useAnimatedStyle(() => ({
    left: `${position.get()}%`,
    transform: [{ translateX: -trainOffset.get() }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('gauge.lineLabel')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.line}
    >
      <View style={[styles.track, { backgroundColor: palette.remaining }]} />
      <Animated.View style={[styles.track, travelledStyle]}>
        <View style={[styles.travelledTrack, { backgroundColor: palette.travelled }]} />
      </Animated.View>
      {STOP_PERCENTS.map((stopPercent) => (
        <View key={stopPercent} style={[styles.station, { left: `${stopPercent}%` }]}>
          <View
            style={[
              styles.stop,
              {
                backgroundColor: palette.stop,
                borderColor: percent >= stopPercent ? palette.travelled : palette.remaining,
              },
            ]}
          />
          <AppText variant="eyebrow" color={palette.label} allowFontScaling={false}>
            {stopPercent === 0 ? '0' : `${stopPercent}%`}
          </AppText>
        </View>
      ))}
      <View style={[styles.station, styles.lastStation]}>
        <View
          style={[
            styles.terminus,
            isComplete
              ? { backgroundColor: palette.travelled, borderColor: palette.travelled }
              : { backgroundColor: palette.stop, borderColor: colors[palette.terminus] },
          ]}
        >
          <Megaphone size={17} color={isComplete ? palette.stop : colors[palette.terminus]} />
        </View>
        <AppText variant="eyebrow" color={palette.terminus} allowFontScaling={false}>
          {t('gauge.lastStop')}
        </AppText>
      </View>
      {!isComplete && (
        <Animated.View
          style={[
            styles.train,
            { backgroundColor: palette.travelled, borderColor: palette.background },
            trainStyle,
          ]}
        >
          <TrainFront size={20} color={palette.stop} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: TRAIN_SIZE + 20, marginLeft: STOP_SIZE / 2, marginRight: TERMINUS_SIZE / 2 },
  track: { position: 'absolute', top: (TRAIN_SIZE - TRACK_HEIGHT) / 2, width: '100%', height: TRACK_HEIGHT },
  travelledTrack: { height: TRACK_HEIGHT },
  station: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
    gap: 4,
  },
  lastStation: { left: '100%' },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    marginVertical: (TRAIN_SIZE - STOP_SIZE) / 2,
    borderRadius: radii.full,
    borderWidth: 4,
  },
  terminus: {
    width: TERMINUS_SIZE,
    height: TERMINUS_SIZE,
    marginVertical: (TRAIN_SIZE - TERMINUS_SIZE) / 2,
    borderRadius: radii.full,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  train: {
    position: 'absolute',
    width: TRAIN_SIZE,
    height: TRAIN_SIZE,
    marginLeft: -TRAIN_SIZE / 2,
    borderRadius: radii.control,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
