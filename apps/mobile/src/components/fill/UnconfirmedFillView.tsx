import { useMutation } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { getErrorMessage } from '@/lib/api/error-message';
import type { PendingFill } from '@/lib/fill/fill-store';
import { resendFill } from '@/lib/fill/send-fill';
import { closeFillSheet } from '@/lib/stores/fill-sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { SheetTitle } from '../ui/Sheet';

export function UnconfirmedFillView({ fill }: { fill: PendingFill }) {
  const { t } = useCopy();
  const resend = useMutation({ mutationFn: resendFill });
  return (
    <>
      <SheetTitle title={t('fill.unconfirmedTitle', { amount: fill.amount })} onClose={closeFillSheet} />
      <AppText color="quiet">{t('fill.unconfirmedBody')}</AppText>
      {resend.error && <Callout tone="warning" message={getErrorMessage(resend.error)} />}
      <Button
        requiresNetwork
        label={t('fill.resend')}
        isLoading={resend.isPending}
        onPress={() => resend.mutate(fill)}
      />
      <AppText variant="caption" color="quiet" align="center">
        {t('fill.resendFootnote')}
      </AppText>
    </>
  );
}
