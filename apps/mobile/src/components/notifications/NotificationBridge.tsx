import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLanguageSync } from '@/hooks/account/useLanguageSync';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';

/** Keeps the server's copy of this device's push token and language current. It never shows a prompt. */
export function NotificationBridge() {
  const isOnline = useIsOnline();
  const { mutate: registerDevice } = usePushRegistration();
  useLanguageSync();

  // The token can rotate, and the permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (!isOnline) return;
    registerDevice({ canPrompt: false });
    return focusManager.subscribe((isInForeground) => {
      if (isInForeground) registerDevice({ canPrompt: false });
    });
  }, [isOnline, registerDevice]);
  return null;
}
