import type { Profile } from '@cheerline/shared/api/endpoints/profile';
import { useProfileStore } from '@/lib/stores/session';

/** Returns null when signed out. For pages that anyone can open. */
export function useOptionalProfile(): Profile | null {
  return useProfileStore((state) => state.profile);
}

export function useProfile(): Profile {
  const profile = useOptionalProfile();
  if (!profile)
    throw new Error('useProfile requires a signed-in route; use useOptionalProfile on a public page');
  return profile;
}
