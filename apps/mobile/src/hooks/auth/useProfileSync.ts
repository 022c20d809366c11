import { hasErrorCode } from '@cheerline/shared/api';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queries } from '@/lib/api/client';
import { useProfileStore, useTokenStore } from '@/lib/stores/session';

/** Copies each fetched profile into the profile store. Invalidating the `profile` scope reloads the balance. */
export function useProfileSync(): void {
  const hasToken = useTokenStore((state) => state.token !== null);
  const needsSignUp = useProfileStore((state) => state.needsSignUp);
  const { data, dataUpdatedAt, error } = useQuery({
    ...queries.profile.getOwn(),
    enabled: hasToken && !needsSignUp,
  });

  // `dataUpdatedAt` is a dependency because an unchanged response must still replace a locally set balance.
  useEffect(() => {
    if (data && useTokenStore.getState().token !== null) void useProfileStore.setState({ profile: data });
  }, [data, dataUpdatedAt]);

  useEffect(() => {
    if (hasErrorCode(error, 'signUpRequired')) void useProfileStore.setState({ needsSignUp: true });
  }, [error]);
}
