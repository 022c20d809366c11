import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { PushEvent, PushGateway } from '@/lib/device/services';

const TOKEN_KEY = 'dev.pushToken';
/** Store "denied" under this key to simulate a denied permission. */
const PERMISSION_KEY = 'dev.pushPermission';

const listeners = new Set<(event: PushEvent) => void>();

// Tests and the JavaScript console deliver a notification with `emitDevPush({ link, isTapped })`.
Object.assign(globalThis, {
  emitDevPush: (event: PushEvent) => listeners.forEach((listener) => listener(event)),
});

/** Grants permission at the first prompt, and keeps one token per device. */
export const devPushGateway: PushGateway = {
  async register(options) {
    if ((await AsyncStorage.getItem(PERMISSION_KEY)) === 'denied') return null;
    if (options?.canPrompt && (await AsyncStorage.getItem(TOKEN_KEY)) === null)
      await AsyncStorage.setItem(TOKEN_KEY, randomUUID());
    return AsyncStorage.getItem(TOKEN_KEY);
  },
  onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
