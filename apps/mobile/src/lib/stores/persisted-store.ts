import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const hydrationCallbacks: (() => Promise<void>)[] = [];
const accountResetCallbacks: (() => void)[] = [];

/** Creates a store that survives restarts and sign-outs. Await `setState` to know that it is on disk. */
export function createDeviceStore<State extends object>(name: string, initialState: State) {
  const store = create<State>()(
    persist(() => initialState, {
      name: `cheerline.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  hydrationCallbacks.push(async () => await store.persist.rehydrate());
  return store;
}

/** Creates a store that survives restarts, and resets on every sign-in and sign-out. */
export function createAccountStore<State extends object>(name: string, initialState: State) {
  const store = createDeviceStore(`account.${name}`, initialState);
  accountResetCallbacks.push(() => void store.setState(initialState, true));
  return store;
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(hydrationCallbacks.map((hydrateStore) => hydrateStore()));
}

export async function resetAccountStores(): Promise<void> {
  for (const resetStore of accountResetCallbacks) resetStore();
  // Routes load lazily, so a store can have data on disk without having registered a callback.
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith('cheerline.account.')));
}
