import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCopy } from '@/hooks/app/useCopy';
import { useUnconfirmedFill } from '@/hooks/fill/useUnconfirmedFill';
import { dismissFillOutcome, useStoredFillStore } from '@/lib/fill/fill-store';
import { openFillSheet } from '@/lib/stores/fill-sheet';
import { Callout } from '../ui/Callout';

/** Reports a fill whose outcome is unknown, or became known while the Fill sheet was closed. */
export function FillStatusNotice() {
  const { t } = useCopy();
  const unconfirmedFill = useUnconfirmedFill();
  const outcome = useStoredFillStore((state) => state.unseenOutcome);

  if (unconfirmedFill) {
    return (
      <Callout
        tone="warning"
        message={t('fill.unconfirmedNotice', { amount: unconfirmedFill.amount })}
        action={{ label: t('fill.viewDetails'), onPress: () => openFillSheet() }}
      />
    );
  }
  if (!outcome) return null;
  return outcome.receipt ? (
    <Callout
      tone="rise"
      icon={CircleCheck}
      message={t('fill.succeeded', { amount: outcome.amount })}
      action={{ label: t('fill.viewReceipt'), onPress: () => openFillSheet() }}
    />
  ) : (
    <Callout
      tone="error"
      message={t('fill.failed', { amount: outcome.amount })}
      action={{ label: t('common.close'), onPress: dismissFillOutcome }}
    />
  );
}
