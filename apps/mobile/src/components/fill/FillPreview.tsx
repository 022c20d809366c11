import type { Gauge } from '@cheerline/shared/api/endpoints/gauge';
import { allocateToRounds } from '@cheerline/shared/rules/gauge';
import { useCopy } from '@/hooks/app/useCopy';
import { RankPreviewRows } from '../ranking/RankPreviewRows';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { DetailRow } from '../ui/MenuRow';

function PointChangeRow({ label, before, after }: { label: string; before: number; after: number }) {
  const { format } = useCopy();
  return (
    <DetailRow label={label}>
      {after !== before && `${format.number(before)} → `}
      <AppText variant="strong">{format.points(after)}</AppText>
    </DetailRow>
  );
}

function GaugeRows({ gauge, amount }: { gauge: Gauge; amount: number }) {
  const { t, format } = useCopy();
  const { gauge: gaugeAfter } = allocateToRounds(gauge, amount, gauge.nextTarget);
  const completedRoundCount = gaugeAfter.round - gauge.round;
  return (
    <>
      <PointChangeRow
        label={t('fill.gaugeLabel')}
        before={gauge.filled}
        after={completedRoundCount > 0 ? gauge.target : gaugeAfter.filled}
      />
      {completedRoundCount > 0 && (
        <DetailRow label={t('fill.winLabel')}>
          <AppText variant="strong" color="accent">
            {t('fill.adCount', { count: completedRoundCount })}
          </AppText>
        </DetailRow>
      )}
      {completedRoundCount > 0 && gaugeAfter.filled > 0 && (
        <DetailRow label={t('fill.overflowLabel', { round: gaugeAfter.round })}>
          <AppText variant="strong">{format.points(gaugeAfter.filled)}</AppText>
        </DetailRow>
      )}
    </>
  );
}

interface FillPreviewProps {
  artistId: string;
  gauge: Gauge | undefined;
  amount: number;
  balance: number;
}

export function FillPreview({ artistId, gauge, amount, balance }: FillPreviewProps) {
  const { t } = useCopy();
  return (
    <RowGroup>
      {gauge ? (
        <GaugeRows gauge={gauge} amount={amount} />
      ) : (
        <DetailRow label={t('fill.gaugeLabel')}>–</DetailRow>
      )}
      <RankPreviewRows artistId={artistId} amount={amount} />
      <PointChangeRow label={t('fill.balanceLabel')} before={balance} after={balance - amount} />
    </RowGroup>
  );
}
