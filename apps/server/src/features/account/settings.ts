import type { AccountSettings } from '@cheerline/shared/api/endpoints/account';
import { formatPhoneNumber } from '@cheerline/shared/rules/phone-number';
import type { Database } from '../../db/database';
import { lockUser } from '../profile/lock-user';

export async function getAccountSettings(db: Database, userId: string): Promise<AccountSettings> {
  const { phoneNumber, ...settings } = await db
    .selectFrom('users')
    .select(['isPushEnabled', 'isAnonymous', 'language', 'phoneNumber'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...settings, phoneNumber: phoneNumber && formatPhoneNumber(phoneNumber) };
}

/** `changes.phoneNumber` must be verified and in E.164 format. */
export function updateAccountSettings(
  db: Database,
  userId: string,
  changes: Partial<AccountSettings>,
): Promise<AccountSettings> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    if (Object.keys(changes).length > 0)
      await trx.updateTable('users').set(changes).where('id', '=', userId).execute();
    return getAccountSettings(trx, userId);
  });
}
