import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const TOKEN_KEY = 'cheerline.token';

// expo-secure-store has no web implementation.
const isBrowser = Platform.OS === 'web';

export async function readStoredToken(): Promise<string | null> {
  return isBrowser ? localStorage.getItem(TOKEN_KEY) : await SecureStore.getItemAsync(TOKEN_KEY);
}

export async function writeStoredToken(token: string): Promise<void> {
  if (isBrowser) localStorage.setItem(TOKEN_KEY, token);
  else await SecureStore.setItemAsync(TOKEN_KEY, token);
}

export async function deleteStoredToken(): Promise<void> {
  if (isBrowser) localStorage.removeItem(TOKEN_KEY);
  else await SecureStore.deleteItemAsync(TOKEN_KEY);
}

/** Browser tabs share storage, so a tab reloads when another one signs in or out. */
export function reloadOnTokenChange(): void {
  if (!isBrowser) return;
  window.addEventListener('storage', (event) => {
    if (event.key === TOKEN_KEY) window.location.reload();
  });
}
