import { Stack } from 'expo-router';
import { AppShell } from '@/components/app/AppShell';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

/** Routes outside the `(app)` and `(auth)` groups are public. */
export default function RootLayout() {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
