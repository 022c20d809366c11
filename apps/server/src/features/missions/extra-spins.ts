import { hash } from 'node:crypto';
import { ApiError } from '@cheerline/shared/api';
import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import { MAX_EXTRA_SPINS_PER_DAY } from '@cheerline/shared/rules/missions';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { canEarnPoints } from '../points/earning';
import { lockUser } from '../profile/lock-user';
import { getMissionLog, upsertMissionLog } from './mission-log';
import { getMissionStatus } from './status';

async function markReceiptUsed(trx: Transaction, receipt: string, now: Date): Promise<void> {
  await trx
    .insertInto('adReceipts')
    // A receipt can exceed the size limit of an index entry.
    .values({ receiptHash: hash('sha256', receipt), redeemedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('receiptHash')
    .executeTakeFirstOrThrow(() => new ApiError(409, 'adReceiptUsed'));
}

/** A refusal rolls the transaction back, so an unused `receipt` stays redeemable. */
export async function grantExtraSpin(
  { db, clock, adReceipts }: AppContext,
  userId: string,
  receipt: string,
): Promise<MissionStatus> {
  if (!adReceipts) throw new ApiError(409, 'extraSpinsUnavailable');
  // Verification calls the ad provider, so it runs before any lock is taken.
  if (!(await adReceipts.verify(receipt, userId))) throw new ApiError(400, 'adReceiptInvalid');

  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    const now = clock.now();
    const dayKey = toDayKey(now);
    if (!canEarnPoints(user, dayKey)) throw new ApiError(409, 'rejoinedToday');
    await markReceiptUsed(trx, receipt, now);

    const { extraSpins } = await getMissionLog(trx, { userId, dayKey });
    if (extraSpins >= MAX_EXTRA_SPINS_PER_DAY)
      throw new ApiError(409, 'extraSpinLimitReached', { max: MAX_EXTRA_SPINS_PER_DAY });
    await upsertMissionLog(trx, { userId, dayKey }, { extraSpins: extraSpins + 1 });
    return getMissionStatus(trx, userId, dayKey);
  });
}
