import { randomInt } from 'node:crypto';
import { ApiError } from '@cheerline/shared/api';
import type { ModeratedAccount } from '@cheerline/shared/api/endpoints/moderation';
import { localize, type LocalizedText } from '@cheerline/shared/copy';
import type { Updateable } from 'kysely';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { publishNotification } from '../notifications/publish';
import { recordOperatorAction } from '../operator-log/record';
import { lockUsers } from '../profile/lock-users';
import { reserveNickname } from '../profile/nickname';
import { getModeratedAccount } from './accounts';

interface AccountDecision {
  operatorId: string;
  userId: string;
}

interface AccountChange {
  action: 'suspendAccount' | 'restoreAccount' | 'resetNickname';
  columns: Updateable<Tables['users']>;
  notification: { title: LocalizedText; body: LocalizedText; link: string };
}

/** Returns null when the account is already in the requested state. */
type PlanChange = (
  account: ModeratedAccount,
  trx: Transaction,
) => AccountChange | null | Promise<AccountChange>;

function changeAccount(
  { db, clock }: AppContext,
  { operatorId, userId }: AccountDecision,
  planChange: PlanChange,
): Promise<ModeratedAccount> {
  return db.transaction().execute(async (trx) => {
    await lockUsers(trx, [userId]);
    const account = await getModeratedAccount(trx, userId);
    const change = await planChange(account, trx);
    if (!change) return account;

    const createdAt = clock.now();
    await trx.updateTable('users').set(change.columns).where('id', '=', userId).execute();
    await publishNotification(trx, { ...change.notification, audience: { type: 'user', userId }, createdAt });
    await recordOperatorAction(trx, { operatorId, action: change.action, subjectId: userId, createdAt });
    return getModeratedAccount(trx, userId);
  });
}

export function suspendAccount(
  context: AppContext,
  { reason, ...decision }: AccountDecision & { reason: string },
) {
  return changeAccount(context, decision, (account) => {
    // A suspended operator could not undo the suspension.
    if (account.role === 'operator') throw new ApiError(409, 'operatorNotSuspendable');
    if (account.suspensionReason === reason) return null;
    return {
      action: 'suspendAccount',
      columns: { suspensionReason: reason },
      notification: {
        title: localize('moderation.suspendedTitle'),
        body: localize('moderation.reason', { reason }),
        link: '/',
      },
    };
  });
}

export function restoreAccount(context: AppContext, decision: AccountDecision) {
  return changeAccount(context, decision, (account) => {
    if (account.suspensionReason === null) return null;
    return {
      action: 'restoreAccount',
      columns: { suspensionReason: null },
      notification: {
        title: localize('moderation.accountRestoredTitle'),
        body: localize('moderation.accountRestoredBody'),
        link: '/',
      },
    };
  });
}

/** Nine random digits make a collision unlikely. `reserveNickname` refuses one, and a retry draws again. */
function generateNickname(): string {
  return `fan${randomInt(1e8, 1e9)}`;
}

export function resetNickname(
  context: AppContext,
  { currentNickname, reason, ...decision }: AccountDecision & { currentNickname: string; reason: string },
) {
  return changeAccount(context, decision, async (account, trx) => {
    if (account.nickname !== currentNickname)
      throw new ApiError(409, 'nicknameAlreadyChanged', { nickname: account.nickname });
    const columns = await reserveNickname(trx, generateNickname());
    return {
      action: 'resetNickname',
      columns,
      notification: {
        title: localize('moderation.nicknameResetTitle'),
        body: localize('moderation.nicknameResetBody', { nickname: columns.nickname, reason }),
        link: '/edit-profile',
      },
    };
  });
}
