import { calculatePercent, type GaugeProgress } from '@cheerline/shared/rules/gauge';
import { estimateDaysToFinish } from '@cheerline/shared/rules/pace';
import { daysInYear } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { GaugeLine } from './GaugeLine';

function PointsToGo({ gauge, dailyPace }: { gauge: GaugeProgress; dailyPace: number }) {
  const { t } = useCopy();
  const dayCount = estimateDaysToFinish(gauge, dailyPace);
  return (
    <AppText color="quiet">
      <AppText variant="strong" isTabular>
        {t('gauge.pointsToGo', { amount: gauge.target - gauge.filled })}
      </AppText>
      {dayCount !== null &&
        ` · ${t(dayCount > daysInYear ? 'gauge.estimateOverYear' : 'gauge.estimate', { count: dayCount })}`}
    </AppText>
  );
}

interface GaugeCardProps {
  gauge: GaugeProgress;
  /** Adds a finish estimate when it is above zero. */
  dailyPace?: number;
  badge?: ReactNode;
  children?: ReactNode;
}

export function GaugeCard({ gauge, dailyPace = 0, badge, children }: GaugeCardProps) {
  const { t, format } = useCopy();
  const percent = calculatePercent(gauge);
  return (
    <Card variant="hero" gap="sm">
      <Row justify="space-between" style={styles.titleRow}>
        <AppText variant="eyebrow" color="accent">
          {t('gauge.round', { round: gauge.round })}
        </AppText>
        {badge}
      </Row>
      <Row align="baseline" justify="space-between" canWrap style={styles.figures}>
        <AppText variant="display">{format.percent(percent)}</AppText>
        <AppText color="quiet" isTabular>
          <AppText variant="strong">{format.number(gauge.filled)}</AppText> / {format.points(gauge.target)}
        </AppText>
      </Row>
      <GaugeLine percent={percent} />
      {gauge.filled < gauge.target && <PointsToGo gauge={gauge} dailyPace={dailyPace} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reserves the badge's height, so that the card does not shift when the badge appears.
  titleRow: { minHeight: spacing.xl, marginBottom: -spacing.sm },
  figures: { rowGap: spacing.none },
});
