import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';

export interface MissionLogKey {
  userId: string;
  dayKey: DayKey;
}

export type MissionLog = Omit<Selectable<Tables['missionLogs']>, keyof MissionLogKey>;
export type MissionLogUpdate = Updateable<Tables['missionLogs']>;

const EMPTY_LOG: MissionLog = {
  attended: false,
  streak: 0,
  fortune: null,
  compat: null,
  compatArtistIds: [],
  spinPrizes: [],
  spinsUsed: 0,
  extraSpins: 0,
  defendArtistId: null,
  defendDone: false,
};

/** Returns an empty log for a day without a row. */
export async function getMissionLog(db: Database, { userId, dayKey }: MissionLogKey): Promise<MissionLog> {
  const log = await db
    .selectFrom('missionLogs')
    .selectAll()
    .where('userId', '=', userId)
    .where('dayKey', '=', dayKey)
    .executeTakeFirst();
  return log ?? EMPTY_LOG;
}

/** The caller must hold the user's row lock. */
export async function upsertMissionLog(
  trx: Transaction,
  key: MissionLogKey,
  update: MissionLogUpdate,
): Promise<void> {
  // A single upsert would fail: PostgreSQL checks constraints on the partial row before it detects the conflict.
  await trx
    .insertInto('missionLogs')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx
    .updateTable('missionLogs')
    .set(update)
    .where('userId', '=', key.userId)
    .where('dayKey', '=', key.dayKey)
    .execute();
}
