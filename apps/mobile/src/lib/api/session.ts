import type { Profile } from '@cheerline/shared/api/endpoints/profile';
import {
  deleteStoredToken,
  readStoredToken,
  reloadOnTokenChange,
  writeStoredToken,
} from '../device/token-storage';
import { closeFillSheet } from '../stores/fill-sheet';
import { hydrateStores, resetAccountStores } from '../stores/persisted-store';
import { useProfileStore, useTokenStore } from '../stores/session';
import { persistOptions, queryClient } from './query-client';

async function clearAccountData(): Promise<void> {
  useTokenStore.setState({ token: null });
  closeFillSheet();
  await resetAccountStores();
  queryClient.clear();
  await persistOptions.persister.removeClient();
}

export async function restoreSession(): Promise<void> {
  reloadOnTokenChange();
  // Android's keystore entry can become unreadable, which is equivalent to being signed out.
  const [token] = await Promise.all([readStoredToken().catch(() => null), hydrateStores()]);
  if (token === null && useProfileStore.getState().profile) await clearAccountData();
  useTokenStore.setState({ token });
}

/** `profile` is null when the verified address has no account yet. */
export async function beginSession(token: string, profile: Profile | null): Promise<void> {
  await clearAccountData();
  await writeStoredToken(token);
  useTokenStore.setState({ token });
  await useProfileStore.setState({ profile, needsSignUp: profile === null });
}

export async function endSession(): Promise<void> {
  await clearAccountData();
  await deleteStoredToken();
}

export function setProfile(profile: Profile): void {
  // A profile request that started before this write would overwrite it with older data.
  void queryClient.cancelQueries({ queryKey: ['profile'] });
  void useProfileStore.setState({ profile, needsSignUp: false });
}

export function setBalance(points: number): void {
  const { profile } = useProfileStore.getState();
  if (profile) setProfile({ ...profile, points });
}
