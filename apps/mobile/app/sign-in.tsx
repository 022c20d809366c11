import { isClientError } from '@cheerline/shared/api';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCopy } from '@/hooks/app/useCopy';
import { useOptionalProfile } from '@/hooks/auth/useProfile';
import { getErrorMessage } from '@/lib/api/error-message';
import { verifySignIn } from '@/lib/api/sign-in';

const openWelcome = () => router.dismissTo('/welcome');

/** The target of a mailed link. Mail scanners open links, so the token is spent only after a tap. */
export default function SignInLinkScreen() {
  const { t } = useCopy();
  const { linkToken = '' } = useLocalSearchParams<{ linkToken?: string }>();
  const profile = useOptionalProfile();
  const signIn = useMutation({ mutationFn: () => verifySignIn({ linkToken }), onSuccess: openWelcome });

  return (
    <Screen header={<BackHeader title={t('common.appName')} />}>
      <StateMessage icon={MailCheck} title={t('auth.linkTitle')} message={t('auth.linkBody')} />
      {profile && signIn.isIdle && (
        <Callout message={t('auth.linkReplacesAccount', { nickname: profile.nickname })} />
      )}
      {signIn.error && <Callout tone="error" message={getErrorMessage(signIn.error)} />}
      {isClientError(signIn.error) ? (
        <Button label={t(profile ? 'common.goHome' : 'auth.requestNewLink')} onPress={openWelcome} />
      ) : (
        <Button
          label={t(signIn.error ? 'common.retry' : 'auth.continue')}
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate()}
        />
      )}
    </Screen>
  );
}
