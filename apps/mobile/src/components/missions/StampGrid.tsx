import { ATTENDANCE_POINTS, calculateStreakBonus, STREAK_LENGTH } from '@cheerline/shared/rules/attendance';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, radii } from '@/theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';

const STREAK_DAYS = Array.from({ length: STREAK_LENGTH }, (_value, index) => index + 1);

export function StampGrid({ streak }: { streak: number }) {
  const { t } = useCopy();
  return (
    <Row gap="xs">
      {STREAK_DAYS.map((day) => (
        <Column key={day} gap="xs" align="center" isFlexible>
          <View style={[styles.stamp, day <= streak ? styles.stamped : styles.unstamped]}>
            {day <= streak ? (
              <Check size={20} color={colors.onDark} />
            ) : (
              <AppText variant="label" color="accent" allowFontScaling={false} style={styles.smallText}>
                +{ATTENDANCE_POINTS + calculateStreakBonus(day)}
              </AppText>
            )}
          </View>
          <AppText variant="caption" color="quiet" allowFontScaling={false} style={styles.smallText}>
            {t('missions.stampDay', { day })}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stamp: {
    width: '100%',
    maxWidth: 40,
    aspectRatio: 1,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stamped: { backgroundColor: colors.accent },
  unstamped: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accentOnDark,
    backgroundColor: colors.card,
  },
  smallText: { fontSize: 12 },
});
