import type { Profile } from '@cheerline/shared/api/endpoints/profile';
import { create } from 'zustand';
import { createAccountStore } from './persisted-store';

/** An in-memory copy of the token in secure storage. */
export const useTokenStore = create<{ token: string | null }>(() => ({ token: null }));

/** `profile.points` is the balance that every screen shows. */
export const useProfileStore = createAccountStore<{ profile: Profile | null; needsSignUp: boolean }>(
  'profile',
  {
    profile: null,
    needsSignUp: false,
  },
);

/** The address that awaits its code. It is stored, so that reloading the code screen keeps it. */
export const useSignInStore = createAccountStore<{ email: string | null }>('signIn', { email: null });
