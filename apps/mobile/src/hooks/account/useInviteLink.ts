import { isClientError } from '@cheerline/shared/api';
import { inviteCodeInputSchema } from '@cheerline/shared/api/endpoints/auth';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queries } from '@/lib/api/client';
import { useEntryLinkStore } from '@/lib/stores/entry-link';
import { useOptionalProfile } from '../auth/useProfile';

/** Holds a visitor's invite `code` until sign-up, and preselects the inviter's artist for them. */
export function useInviteLink(code: string) {
  const hasAccount = useOptionalProfile() !== null;
  const { data: invite, error } = useQuery(queries.account.getInvite(code));
  const artist = invite?.artist ?? null;
  const artistId = artist?.id ?? null;

  useEffect(() => {
    // A stored code that fails validation would make every later sign-in request fail.
    const { data: inviteCode } = inviteCodeInputSchema.safeParse(code);
    if (!hasAccount && inviteCode) void useEntryLinkStore.setState({ inviteCode, artistId });
  }, [hasAccount, code, artistId]);

  return { artist, hasAccount, isUnknownCode: isClientError(error) };
}
