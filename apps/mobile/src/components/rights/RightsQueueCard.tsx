import type { RightsRequestSummary } from '@cheerline/shared/api/endpoints/rights';
import { router } from 'expo-router';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';

export function RightsQueueCard({ request }: { request: RightsRequestSummary }) {
  const { t } = useCopy();
  return (
    <Card gap="xs" onPress={() => router.push(`/admin/rights-requests/${request.id}`)}>
      <Row justify="space-between" canWrap>
        <AppText variant="eyebrow" color="quiet">
          {request.reference}
        </AppText>
        {request.outcome === null ? (
          <Badge tone="accent" label={t(`rights.${request.remedy}Remedy`)} />
        ) : (
          <Badge label={t(`rights.${request.outcome}Outcome`)} />
        )}
      </Row>
      <AppText variant="strong">
        {request.artistName} · {t(`rights.${request.subjectType}Tab`)}
      </AppText>
      <AppText variant="caption" color="quiet">
        {request.requesterName} · {t('rights.receivedAt', request)}
      </AppText>
    </Card>
  );
}
