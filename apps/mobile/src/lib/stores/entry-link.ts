import type { Referral } from '@cheerline/shared/api/endpoints/auth';
import { createDeviceStore } from './persisted-store';

interface EntryLinkState extends Referral {
  /** The signed-in route that a link or notification pointed to. */
  destination: string | null;
}

/** What brought a signed-out visitor, held until sign-in completes. */
export const useEntryLinkStore = createDeviceStore<EntryLinkState>('entryLink', {
  inviteCode: null,
  artistId: null,
  destination: null,
});
