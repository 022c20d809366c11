import { SignUpForm } from '@/components/auth/SignUpForm';
import { TitleHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';

export default function SignUpScreen() {
  const { t } = useCopy();
  return (
    <Screen header={<TitleHeader eyebrow={t('auth.signUpEyebrow')} title={t('auth.signUpTitle')} />}>
      <SignUpForm />
    </Screen>
  );
}
