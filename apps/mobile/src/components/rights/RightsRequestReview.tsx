import type { RightsRequest } from '@cheerline/shared/api/endpoints/rights';
import { useCopy } from '@/hooks/app/useCopy';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { RightsDecisionForm } from './RightsDecisionForm';
import { SubjectCard } from './SubjectCard';

export function RightsRequestReview({ request }: { request: RightsRequest }) {
  const { t } = useCopy();
  return (
    <>
      <Card>
        <Row justify="space-between">
          <AppText variant="eyebrow" color="quiet" selectable>
            {request.reference}
          </AppText>
          <Badge tone="accent" label={t(`rights.${request.remedy}Remedy`)} />
        </Row>
        <Column gap="none">
          <AppText variant="heading">{request.requesterName}</AppText>
          <AppText variant="caption" color="quiet" selectable>
            {[t(`rights.${request.requesterRole}Role`), request.email].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        <AppText selectable>{request.explanation}</AppText>
        <AppText variant="caption" color="quiet">
          {t('rights.receivedAt', request)}
        </AppText>
      </Card>
      <SubjectCard subject={request.subject} isPrivate />
      {request.outcome === null ? (
        <RightsDecisionForm request={request} />
      ) : (
        <Section title={t('rights.outcomeLabel')}>
          <Card gap="xs">
            <AppText variant="strong">{t(`rights.${request.outcome}Outcome`)}</AppText>
            <AppText color="quiet">{request.reason}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}
