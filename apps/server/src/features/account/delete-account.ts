import type { Updateable } from 'kysely';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { hashEmail } from '../auth/hashing';
import { deleteUserBoardData } from '../board/account-deletion';
import { deletePersonalNotifications } from '../notifications/inbox';
import { lockUser } from '../profile/lock-user';
import { getProfile } from '../profile/profile';
import { hashPhoneCodeRecipient } from './phone-verification';

/** `points` is kept, so that the balance still equals the sum of the account's point transactions. */
const TOMBSTONE_COLUMNS = {
  deleted: true,
  email: null,
  emailHash: null,
  nickname: null,
  nicknameKey: null,
  birthDate: null,
  photoUrl: null,
  phoneNumber: null,
  artistId: null,
  inviteCode: null,
  invitedBy: null,
  role: 'fan',
  suspensionReason: null,
  pushToken: null,
  pushSessionHash: null,
  isAnonymous: true,
} satisfies Updateable<Tables['users']>;

const PERSONAL_TABLES = [
  'sessions',
  'inquiries',
  'artistRequests',
  'inboxItems',
  'missionLogs',
  'seenWins',
  'inviteCounts',
] as const;

/** The files stop being served at once, and the media cleanup job removes them. Ad images belong to their ads. */
async function deleteUploads(trx: Transaction, userId: string): Promise<void> {
  await trx
    .updateTable('media')
    .set({ status: 'deleted' })
    .where('ownerId', '=', userId)
    .where('purpose', '<>', 'campaign')
    .execute();
}

export function deleteAccount({ db, clock, settings }: AppContext, userId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const now = clock.now();
    const { email, suspensionReason } = await getProfile(trx, userId, now);
    const emailHash = hashEmail(settings.secret, email);
    await deleteUserBoardData(trx, userId, now);

    // Clearing unique columns waits for, then blocks, inserts that reference this row. It must precede the
    // deletes below, or a concurrent sign-in or notification delivery could add a row that they miss.
    await trx.updateTable('users').set(TOMBSTONE_COLUMNS).where('id', '=', userId).execute();

    for (const table of PERSONAL_TABLES) await trx.deleteFrom(table).where('userId', '=', userId).execute();
    await deletePersonalNotifications(trx, userId);
    await deleteUploads(trx, userId);
    await trx
      .deleteFrom('verificationCodes')
      .where('recipientHash', 'in', [emailHash, hashPhoneCodeRecipient(settings.secret, userId)])
      .execute();
    // Only the fact of a suspension is kept, because its reason can contain personal data.
    const deletion = { deletedAt: now, wasSuspended: suspensionReason !== null };
    await trx
      .insertInto('deletedIdentities')
      .values({ emailHash, ...deletion })
      .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(deletion))
      .execute();
  });
}
