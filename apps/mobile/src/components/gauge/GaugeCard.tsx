import { calculatePercent, type GaugeProgress } from '@cheerline/shared/rules/gauge';
import type { ReactNode } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { GaugeLine } from './GaugeLine';

export function GaugeCard({ gauge, children }: { gauge: GaugeProgress; children?: ReactNode }) {
  const { t, format } = useCopy();
  const percent = calculatePercent(gauge);
  return (
    <Card variant="hero" gap="sm">
      <AppText variant="eyebrow" color="accent">
        {t('gauge.round', { round: gauge.round })}
      </AppText>
      <Row align="baseline" justify="space-between" canWrap>
        <AppText variant="display">{format.percent(percent)}</AppText>
        <AppText color="quiet" isTabular>
          <AppText variant="strong">{format.number(gauge.filled)}</AppText> / {format.points(gauge.target)}
        </AppText>
      </Row>
      <GaugeLine percent={percent} />
      <AppText variant="strong" isTabular>
        {t('gauge.pointsToGo', { amount: gauge.target - gauge.filled })}
      </AppText>
      {children}
    </Card>
  );
}
