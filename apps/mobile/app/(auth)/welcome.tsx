import { SignInForm } from '@/components/auth/SignInForm';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Screen } from '@/components/ui/Screen';

export default function WelcomeScreen() {
  return (
    <Screen layout="fullBleed" isDark>
      <WelcomeHero />
      <SignInForm />
    </Screen>
  );
}
