import type { FillReceipt } from '@cheerline/shared/api/endpoints/fills';
import type { Translator } from '@cheerline/shared/copy';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Share2 from 'lucide-react-native/icons/share-2';
import Stamp from 'lucide-react-native/icons/stamp';
import { useCopy } from '@/hooks/app/useCopy';
import { closeFillSheet } from '@/lib/stores/fill-sheet';
import { GaugeCard } from '../gauge/GaugeCard';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Layout';
import { DetailRow } from '../ui/MenuRow';
import { SheetTitle } from '../ui/Sheet';
import { openMissionsFromFillSheet, pushFromFillSheet } from './sheet-navigation';

function describeCreditedRounds({ gauge, completedRounds }: FillReceipt, t: Translator['t']): string {
  const first = completedRounds[0] ?? gauge.round;
  // A fill that ends exactly on a target adds nothing to the round that it opens.
  const last = gauge.filled === 0 ? gauge.round - 1 : gauge.round;
  return first === last ? t('gauge.round', { round: first }) : t('fill.creditedRounds', { first, last });
}

function describeCompletedRounds({ completedRounds }: FillReceipt, t: Translator['t']): string {
  const first = completedRounds[0];
  const last = completedRounds.at(-1);
  return first === last
    ? t('fill.roundComplete', { round: first })
    : t('fill.roundsComplete', { first, last });
}

export function FillReceiptView({ artistId, receipt }: { artistId: string; receipt: FillReceipt }) {
  const { t, format } = useCopy();
  return (
    <>
      <SheetTitle title={t('fill.receiptTitle', { amount: receipt.amount })} onClose={closeFillSheet} />
      {receipt.completedRounds.length > 0 && (
        <Callout tone="rise" icon={Megaphone} message={describeCompletedRounds(receipt, t)} />
      )}
      <GaugeCard gauge={receipt.gauge} />
      <RowGroup>
        <DetailRow label={t('fill.creditedRoundLabel')}>{describeCreditedRounds(receipt, t)}</DetailRow>
        <DetailRow label={t('fill.creditedDayLabel')}>
          {t('fill.creditedDay', { dayKey: receipt.dayKey })}
        </DetailRow>
        <DetailRow label={t('fill.balanceLabel')}>{format.points(receipt.balance)}</DetailRow>
      </RowGroup>
      <Row canWrap>
        <Button
          variant="secondary"
          isCompact
          isFlexible
          icon={Share2}
          label={t('common.share')}
          onPress={() => pushFromFillSheet(`/progress/${artistId}`)}
        />
        <Button
          variant="secondary"
          isCompact
          isFlexible
          icon={Stamp}
          label={t('fill.earnMore')}
          onPress={openMissionsFromFillSheet}
        />
      </Row>
      <Button label={t('common.done')} onPress={closeFillSheet} />
    </>
  );
}
