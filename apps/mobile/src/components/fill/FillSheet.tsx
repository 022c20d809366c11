import { useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { useProfile } from '@/hooks/auth/useProfile';
import { useFillForm } from '@/hooks/fill/useFillForm';
import { queries } from '@/lib/api/client';
import { closeFillSheet, useFillSheetStore } from '@/lib/stores/fill-sheet';
import { textVariants } from '@/theme';
import { GaugeCard } from '../gauge/GaugeCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { InputField } from '../ui/InputField';
import { Sheet, SheetTitle } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';

function FillSheetContent({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const { points } = useProfile();
  const { data: gauge } = useQuery(queries.gauge.getOpen(artistId));
  const { form, receipt } = useFillForm(artistId);

  if (receipt) {
    return (
      <>
        <SheetTitle title={t('fill.receiptTitle', { amount: receipt.amount })} onClose={closeFillSheet} />
        {receipt.completedRounds.map((round) => (
          <Callout key={round} tone="rise" message={t('fill.roundComplete', { round })} />
        ))}
        <GaugeCard gauge={receipt.gauge} />
        <Button label={t('common.done')} onPress={closeFillSheet} />
      </>
    );
  }
  return (
    <>
      <SheetTitle
        title={gauge ? t('fill.title', { round: gauge.round }) : t('fill.submitEmpty')}
        trailing={<AppText color="quiet">{t('fill.max', { max: Math.max(0, points) })}</AppText>}
        onClose={closeFillSheet}
      />
      <InputField
        {...form.bindField('amount')}
        label={t('fill.amountLabel')}
        isLabelHidden
        isInSheet
        inputMode="numeric"
        suffix="P"
        style={textVariants.hero}
      />
      <SubmitButton form={form} label={t('fill.submitEmpty')} />
      <AppText variant="caption" color="quiet" align="center">
        {t('fill.footnote')}
      </AppText>
    </>
  );
}

/** Mounted once for all signed-in screens. Open it with `openFillSheet`. */
export function FillSheet() {
  const { t } = useCopy();
  const { artistId } = useProfile();
  const isOpen = useFillSheetStore((state) => state.isOpen);
  return (
    <Sheet isOpen={isOpen} label={t('fill.submitEmpty')} onClose={closeFillSheet}>
      {artistId !== null && <FillSheetContent artistId={artistId} />}
    </Sheet>
  );
}
