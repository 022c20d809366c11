import type { Forecast } from '@cheerline/shared/api/endpoints/campaign-desk';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';

export function ForecastSummary({ forecast }: { forecast: Forecast }) {
  const { t } = useCopy();
  const { pendingCount, scheduledCount, overdueCount, expectedAdCount } = forecast;
  return (
    <>
      <Card variant="hero">
        <Column gap="xs">
          <AppText variant="eyebrow" color="accent">
            {t('campaigns.owedNow')}
          </AppText>
          <Row justify="space-between" canWrap>
            <AppText variant="display">
              {t('campaigns.adCount', { count: pendingCount + scheduledCount })}
            </AppText>
            {overdueCount > 0 && (
              <Badge tone="accentOnTint" label={t('campaigns.overdueCount', { overdueCount })} />
            )}
          </Row>
          <AppText color="quiet">{t('campaigns.owedBreakdown', { pendingCount, scheduledCount })}</AppText>
        </Column>
        <Button label={t('campaigns.deskTitle')} onPress={() => router.push('/admin/campaigns')} />
      </Card>
      <Card gap="xs">
        <AppText role="heading" variant="eyebrow" color="quiet">
          {t('campaigns.likelySection')}
        </AppText>
        <AppText variant="title">{t('campaigns.adCount', { count: expectedAdCount })}</AppText>
        <AppText variant="caption" color="quiet">
          {t('campaigns.forecastMethod')}
        </AppText>
      </Card>
    </>
  );
}
