import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { resolveServerUrl } from './server-url';

/** Reports network and foreground changes to TanStack Query, which detects both by itself in a browser. */
export function trackConnectivity(): void {
  if (Platform.OS === 'web') {
    onlineManager.setOnline(navigator.onLine);
    return;
  }
  // NetInfo's default reachability probe is a Google URL.
  NetInfo.configure({
    reachabilityUrl: resolveServerUrl('/health'),
    reachabilityTest: (response) => Promise.resolve(response.status < 500),
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => setFocused(status === 'active'));
    return () => subscription.remove();
  });
}
