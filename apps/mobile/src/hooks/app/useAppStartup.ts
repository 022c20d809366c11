import { FontDisplay, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { trackConnectivity } from '@/lib/api/connectivity';
import { queryClient } from '@/lib/api/query-client';
import { restoreSession } from '@/lib/api/session';
import { startServerClock, useServerClockStore } from '@/lib/stores/server-clock';
import boldFont from '../../../assets/fonts/Pretendard-Bold.otf';
import regularFont from '../../../assets/fonts/Pretendard-Regular.otf';
import { useCopy } from './useCopy';

void SplashScreen.preventAutoHideAsync();

function refetchOnDayChange(): () => void {
  return useServerClockStore.subscribe((clock, previousClock) => {
    if (clock.dayKey !== previousClock.dayKey) void queryClient.invalidateQueries();
  });
}

/** Returns true once the stored session is loaded. Nothing here waits for the network. */
export function useAppStartup(): boolean {
  const { language } = useCopy();
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({
    'Pretendard-Regular': { uri: regularFont, display: FontDisplay.SWAP },
    'Pretendard-Bold': { uri: boldFont, display: FontDisplay.SWAP },
  });

  useEffect(() => {
    trackConnectivity();
    void restoreSession().finally(() => setIsSessionRestored(true));
  }, []);
  useEffect(() => startServerClock(), []);
  useEffect(() => refetchOnDayChange(), []);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  // A browser downloads the fonts, so it paints with the fallback family in the meantime.
  const isReady = isSessionRestored && (Platform.OS === 'web' || areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
