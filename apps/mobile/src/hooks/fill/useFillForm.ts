import { endpoints } from '@cheerline/shared/api';
import { parseAmount } from '@cheerline/shared/rules/amount-input';
import { useActiveFillStore, useFillOutcome } from '@/lib/fill/fill-store';
import { submitFill } from '@/lib/fill/send-fill';
import { useFillSheetStore } from '@/lib/stores/fill-sheet';
import { useCopy } from '../app/useCopy';
import { useProfile } from '../auth/useProfile';
import { useApiForm } from '../forms/useApiForm';

export function useFillForm(artistId: string) {
  const { t, format } = useCopy();
  const maxAmount = Math.max(0, useProfile().points);
  const isInFlight = useActiveFillStore((state) => state.isInFlight);
  const outcome = useFillOutcome();
  const failedAmount = outcome && !outcome.receipt ? outcome.amount : null;
  const initialAmount = useFillSheetStore((state) => state.initialAmount) ?? failedAmount;

  const form = useApiForm({
    schema: endpoints.fillGauge.body,
    initialValues: { artistId, amount: initialAmount === null ? '' : format.number(initialAmount) },
    onSubmit: submitFill,
  });
  const field = form.bindField('amount');
  const typedAmount = parseAmount(field.value).value ?? 0;
  // This does not block submitting, because the server may know of points earned on another device.
  const balanceError =
    typedAmount > maxAmount ? t('errors.insufficientBalance', { max: maxAmount }) : undefined;

  return {
    // A request can outlive the form that sent it, when the sheet is closed and reopened.
    form: { ...form, isSubmitting: form.isSubmitting || isInFlight },
    amountField: { ...field, error: field.error ?? balanceError },
    /** Zero while the text is not an affordable amount. */
    amount: typedAmount > maxAmount ? 0 : typedAmount,
    maxAmount,
    failedAmount,
    setAmount: (amount: number) => field.onChange(format.number(amount)),
    addAmount: (step: number) => field.onChange(format.number(Math.min(maxAmount, typedAmount + step))),
  };
}
