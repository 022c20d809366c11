import { Redirect } from 'expo-router';
import { useState } from 'react';
import { CodeForm } from '@/components/auth/CodeForm';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { useSignInStore } from '@/lib/stores/session';

export default function VerifyScreen() {
  const { t } = useCopy();
  // Read once, because a successful sign-in resets the store before this screen unmounts.
  const [{ email }] = useState(useSignInStore.getState);
  if (email === null) return <Redirect href="/welcome" />;

  return (
    <Screen header={<BackHeader title={t('auth.codeTitle')} fallback="/welcome" />}>
      <CodeForm email={email} />
    </Screen>
  );
}
