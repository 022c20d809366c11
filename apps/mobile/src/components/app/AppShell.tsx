import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAppStartup } from '@/hooks/app/useAppStartup';
import { useProfileSync } from '@/hooks/auth/useProfileSync';
import { persistOptions, queryClient } from '@/lib/api/query-client';
import { useDeviceServices } from '@/providers/device-services';
import { colors, sizes } from '@/theme';
import { PushListener } from '../notifications/PushListener';
import { Toast } from '../ui/Toast';

function ProfileSync() {
  useProfileSync();
  return null;
}

/** Provides the query cache and centres the app in a phone-width column. */
export function AppShell({ children }: { children: ReactNode }) {
  const { ads } = useDeviceServices();
  const isReady = useAppStartup();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.window}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ProfileSync />
        <PushListener />
        <View style={styles.column}>
          {children}
          {ads?.Overlay && <ads.Overlay />}
          <Toast />
        </View>
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.border },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.appColumn,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
