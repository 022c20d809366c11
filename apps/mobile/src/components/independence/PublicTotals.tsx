import { useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { useFocusSubscription } from '@/hooks/app/useFocusSubscription';
import { queries } from '@/lib/api/client';
import { Card } from '../ui/Card';
import { StaleDataNotice } from '../ui/QueryView';
import { StatRow } from '../ui/StatRow';

export function PublicTotals() {
  const { t, format } = useCopy();
  const totalsQuery = useQuery({ ...queries.policy.getTotals(), ...useFocusSubscription() });
  const totals = totalsQuery.data;
  const answeredRatio =
    totals &&
    t('policy.answeredRatio', {
      answered: totals.rightsRequestsAnswered,
      received: totals.rightsRequestsReceived,
    });

  return (
    <Card>
      <StatRow
        stats={[
          { label: t('policy.adsWon'), value: totals && format.number(totals.adsWon) },
          { label: t('policy.winningFandoms'), value: totals && format.number(totals.winningFandoms) },
          { label: t('policy.rightsRequests'), value: answeredRatio, suffix: t('policy.answered') },
        ]}
      />
      <StaleDataNotice query={totalsQuery} />
    </Card>
  );
}
