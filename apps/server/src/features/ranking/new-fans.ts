import { NEW_FAN_BONUS_POINTS, NEW_FAN_BONUS_THRESHOLD } from '@cheerline/shared/rules/bonuses';
import type { Transaction } from '../../db/database';
import { addToGauges } from '../gauge/add-to-gauges';
import type { LedgerTime } from '../points/apply-point-changes';
import { getOpenDay } from './open-day';

/**
 * Grants the bonus to each fandom that reached the threshold on `time.dayKey` and has not received it.
 * The caller must hold the lock of `artistId`, or of every artist when it is omitted.
 */
export async function grantDueNewFanBonuses(
  trx: Transaction,
  time: LedgerTime,
  artistId?: string,
): Promise<void> {
  let update = trx
    .updateTable('dailyFandoms')
    .set({ newFanBonusGiven: true })
    .where('dayKey', '=', time.dayKey)
    .where('newFans', '>=', NEW_FAN_BONUS_THRESHOLD)
    .where('newFanBonusGiven', '=', false);
  if (artistId !== undefined) update = update.where('artistId', '=', artistId);

  const fandoms = await update.returning('artistId').execute();
  if (fandoms.length === 0) return;
  await addToGauges(
    trx,
    fandoms.map((fandom) => ({
      ...fandom,
      userId: null,
      amount: NEW_FAN_BONUS_POINTS,
      kind: 'newFanBonus' as const,
    })),
    time,
  );
}

/** The caller must hold the lock of `artistId`. */
export async function countNewFan(trx: Transaction, artistId: string, now: Date): Promise<void> {
  const dayKey = await getOpenDay(trx, now);
  await trx
    .insertInto('dailyFandoms')
    .values({ artistId, dayKey, newFans: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['artistId', 'dayKey'])
        .doUpdateSet((eb) => ({ newFans: eb('dailyFandoms.newFans', '+', 1) })),
    )
    .execute();
  await grantDueNewFanBonuses(trx, { now, dayKey }, artistId);
}
