import { useMutation, useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/error-message';
import { requestSignIn } from '@/lib/api/sign-in';
import { Callout } from '../ui/Callout';
import { TextButton } from '../ui/TextButton';

/** Renders nothing unless the server has an SMS sender. */
export function SmsCodeRequest({ email }: { email: string }) {
  const { t } = useCopy();
  const { data: features } = useQuery(queries.system.getFeatures());
  const smsRequest = useMutation({ mutationFn: () => requestSignIn(email, 'sms'), onError: showErrorToast });
  if (!features?.sms) return null;

  return (
    <>
      <TextButton
        label={t('account.sendSignInSms')}
        color="quiet"
        isDisabled={smsRequest.isPending}
        onPress={() => smsRequest.mutate()}
      />
      {smsRequest.isSuccess && <Callout message={t('account.signInSmsRequested')} />}
    </>
  );
}
