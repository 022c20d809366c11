import { useCopy } from '@/hooks/app/useCopy';
import { requestSignIn, verifySignIn } from '@/lib/api/sign-in';
import { CodeEntry } from './CodeEntry';
import { SmsCodeRequest } from './SmsCodeRequest';

export function CodeForm({ email }: { email: string }) {
  const { t } = useCopy();
  return (
    <CodeEntry
      instructions={t('auth.codeBody', { email })}
      submitLabel={t('auth.continue')}
      onSubmit={(code) => verifySignIn({ email, code })}
      onResend={() => requestSignIn(email)}
    >
      <SmsCodeRequest email={email} />
    </CodeEntry>
  );
}
