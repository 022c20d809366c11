import type { SubwayLine } from '@cheerline/shared/rules/stations';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { radii, spacing, subwayLineColors } from '@/theme';
import { AppText } from '../ui/AppText';

const BADGE_SIZE = 22;

function isNumberedLine(line: SubwayLine): line is Extract<SubwayLine, `${number}`> {
  return /^\d$/.test(line);
}

export function LineBadge({ line }: { line: SubwayLine }) {
  const { t } = useCopy();
  return (
    <View
      accessible
      role="img"
      aria-label={isNumberedLine(line) ? t('campaigns.numberedLine', { line }) : t(`campaigns.${line}Line`)}
      style={[styles.badge, { backgroundColor: subwayLineColors[line] }]}
    >
      <AppText variant="label" color="onDark" allowFontScaling={false} style={styles.symbol}>
        {isNumberedLine(line) ? line : t(`campaigns.${line}Symbol`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  symbol: { fontSize: 12 },
});
