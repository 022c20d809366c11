import Stamp from 'lucide-react-native/icons/stamp';
import { StyleSheet } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useIsKeyboardVisible } from '@/hooks/app/useIsKeyboardVisible';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useFillForm } from '@/hooks/fill/useFillForm';
import { useLiveGauge } from '@/hooks/gauge/useLiveGauge';
import { closeFillSheet } from '@/lib/stores/fill-sheet';
import { spacing, textVariants } from '@/theme';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { InputField } from '../ui/InputField';
import { SheetTitle } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';
import { SubmitButton } from '../ui/SubmitButton';
import { FillPreview } from './FillPreview';
import { QuickAmounts } from './QuickAmounts';
import { openMissionsFromFillSheet } from './sheet-navigation';

function EmptyBalanceView({ error }: { error: string | undefined }) {
  const { t } = useCopy();
  return (
    <>
      <SheetTitle title={t('fill.submitEmpty')} onClose={closeFillSheet} />
      {error !== undefined && <Callout tone="error" message={error} />}
      <StateMessage
        icon={Stamp}
        title={t('fill.noPointsTitle')}
        message={t('fill.noPointsBody')}
        action={{ label: t('fill.goToMissions'), onPress: openMissionsFromFillSheet }}
      />
    </>
  );
}

export function FillForm({ artistId }: { artistId: string }) {
  const { t } = useCopy();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { data: gauge } = useLiveGauge(artistId);
  const { form, amountField, amount, maxAmount, failedAmount, setAmount, addAmount } = useFillForm(artistId);
  if (maxAmount === 0 && !form.isSubmitting)
    return <EmptyBalanceView error={form.isDirty ? amountField.error : undefined} />;

  const preview = <FillPreview artistId={artistId} gauge={gauge} amount={amount} balance={maxAmount} />;
  return (
    <>
      <SheetTitle
        title={gauge ? t('fill.title', { round: gauge.round }) : t('fill.submitEmpty')}
        trailing={<AppText color="quiet">{t('fill.max', { max: maxAmount })}</AppText>}
        onClose={closeFillSheet}
      />
      {!isOnline && <Callout tone="warning" message={t('common.offlineBanner')} />}
      {failedAmount !== null && <Callout tone="error" message={t('fill.failed', { amount: failedAmount })} />}
      <InputField
        {...amountField}
        label={t('fill.amountLabel')}
        isLabelHidden
        isInSheet
        inputMode="numeric"
        enterKeyHint="done"
        placeholder="0"
        suffix="P"
        style={styles.amountInput}
      />
      <QuickAmounts gauge={gauge} maxAmount={maxAmount} onAdd={addAmount} onSelect={setAmount} />
      {/* The preview moves below the button while typing, so that the number pad cannot cover the button. */}
      {!isKeyboardVisible && preview}
      <SubmitButton form={form} label={amount > 0 ? t('fill.submit', { amount }) : t('fill.submitEmpty')} />
      {isKeyboardVisible && preview}
      <AppText variant="caption" color="quiet" align="center">
        {t('fill.footnote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ amountInput: { ...textVariants.hero, paddingVertical: spacing.sm } });
