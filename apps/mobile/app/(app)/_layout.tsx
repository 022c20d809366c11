import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { ProfileLoadingScreen } from '@/components/auth/ProfileLoadingScreen';
import { RedirectToWelcome } from '@/components/auth/Redirects';
import { FillSheet } from '@/components/fill/FillSheet';
import { useProfileStore, useTokenStore } from '@/lib/stores/session';
import { WinWatcher } from '@/components/ads/WinWatcher';
import { NotificationBridge } from '@/components/notifications/NotificationBridge';
import { TermsGate } from '@/components/independence/TermsGate';

/** Guards every route in this group, so a new screen cannot be left open by omission. */
export default function SignedInLayout() {
  const { profile, needsSignUp } = useProfileStore();
  const hasToken = useTokenStore((state) => state.token !== null);
  const [wasOpenedSignedOut] = useState(!hasToken);
  if (!profile && hasToken && !needsSignUp) return <ProfileLoadingScreen />;
  if (!profile) return <RedirectToWelcome keepsDestination={wasOpenedSignedOut} />;

  return (
    <BottomSheetModalProvider>
      <Stack screenOptions={{ headerShown: false }} />
      <FillSheet />
      <WinWatcher />
      <NotificationBridge />
      <TermsGate />
    </BottomSheetModalProvider>
  );
}
