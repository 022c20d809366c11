import { Stack } from 'expo-router';
import { RedirectIntoApp } from '@/components/auth/Redirects';
import { useProfileStore } from '@/lib/stores/session';

export default function AuthLayout() {
  const { profile, needsSignUp } = useProfileStore();
  if (profile) return <RedirectIntoApp profile={profile} />;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!needsSignUp}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="verify" />
      </Stack.Protected>
      <Stack.Protected guard={needsSignUp}>
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
    </Stack>
  );
}
