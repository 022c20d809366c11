import { ROULETTE_PRIZES } from '@cheerline/shared/rules/missions';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';

export function PrizeOdds() {
  const { t, format } = useCopy();
  return (
    <Card>
      <Row justify="space-between" canWrap>
        {ROULETTE_PRIZES.map(({ points, percent }) => (
          <Column key={points} accessible gap="none" align="center">
            <AppText variant="strong">{format.points(points)}</AppText>
            <AppText variant="label" color="accent">
              {percent}%
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="caption" color="quiet">
        {t('missions.oddsNote')}
      </AppText>
    </Card>
  );
}
