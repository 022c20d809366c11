import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useMidnightCountdown } from '@/hooks/app/useServerClock';
import { useProfile } from '@/hooks/auth/useProfile';
import { colors, radii, spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { TitleHeader } from '../ui/Headers';
import { TapTarget } from '../ui/TapTarget';

function BalanceButton() {
  const { t, format } = useCopy();
  const { points } = useProfile();
  return (
    <TapTarget
      aria-label={t('points.openHistory', { balance: points })}
      onPress={() => router.push('/points')}
    >
      <View style={styles.balance}>
        <AppText variant="strong" isTabular>
          {format.points(points)}
        </AppText>
      </View>
    </TapTarget>
  );
}

export function MissionsHeader() {
  const { t } = useCopy();
  const countdown = useMidnightCountdown();
  return (
    <TitleHeader
      eyebrow={t('missions.newDayIn', { countdown })}
      title={t('common.tabMissions')}
      trailing={<BalanceButton />}
    />
  );
}

const styles = StyleSheet.create({
  balance: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.neutralTint,
  },
});
