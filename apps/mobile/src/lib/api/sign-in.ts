import type { CodeChannel } from '@cheerline/shared/api/endpoints/auth';
import { useEntryLinkStore } from '../stores/entry-link';
import { useTokenStore } from '../stores/session';
import { api } from './client';
import { beginSession } from './session';

export async function requestSignIn(email: string, channel: CodeChannel = 'email'): Promise<void> {
  const { inviteCode, artistId } = useEntryLinkStore.getState();
  await api.requestSignIn({ body: { email, channel, inviteCode, artistId } });
}

export async function verifySignIn(
  credentials: { linkToken: string } | { email: string; code: string },
): Promise<void> {
  const { token, user, referral } = await api.verifySignIn({ body: credentials });
  // The credentials are spent, so failing to revoke the previous session must not block this one.
  if (useTokenStore.getState().token !== null) await api.signOut().catch(() => undefined);
  await useEntryLinkStore.setState((state) => ({ artistId: referral.artistId ?? state.artistId }));
  await beginSession(token, user);
}
