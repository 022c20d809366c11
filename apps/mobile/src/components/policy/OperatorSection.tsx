import type { Policy } from '@cheerline/shared/api/endpoints/policy';
import { useCopy } from '@/hooks/app/useCopy';
import { RowGroup } from '../ui/Card';
import { DetailRow } from '../ui/MenuRow';
import { Section } from '../ui/Section';

export function OperatorSection({ operator }: Pick<Policy, 'operator'>) {
  const { t } = useCopy();
  return (
    <Section title={t('policy.operatorHeading')}>
      <RowGroup>
        <DetailRow label={t('policy.operatorName')}>{operator.name}</DetailRow>
        <DetailRow label={t('policy.operatorContact')}>{operator.contact}</DetailRow>
      </RowGroup>
    </Section>
  );
}
