import type { FillReceipt } from '@cheerline/shared/api/endpoints/fills';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { PREPARED } from '../../db/prepared-statements';
import { lockUser } from '../profile/lock-user';

export interface FillKey {
  userId: string;
  idempotencyKey: string;
}

/** `artistId` and `receipt` are null for a cancelled key. */
export interface FillRecord extends FillKey {
  artistId: string | null;
  receipt: FillReceipt | null;
}

/** Call after locking the users, so that a concurrent fill with the same key has committed or rolled back. */
export async function findFillRecords(trx: Transaction, keys: FillKey[]): Promise<FillRecord[]> {
  const { rows } = await sql<FillRecord>`
    ${PREPARED}
    select fill.* from unnest(
      ${keys.map((key) => key.userId)}::uuid[],
      ${keys.map((key) => key.idempotencyKey)}::uuid[]
    ) as key(user_id, idempotency_key)
    -- LIMIT forces one index lookup per key, even while the table's statistics are stale.
    cross join lateral (
      select user_id, idempotency_key, artist_id, receipt from fills
      where user_id = key.user_id and idempotency_key = key.idempotency_key limit 1
    ) fill
  `.execute(trx);
  return rows;
}

export async function insertFillRecords(trx: Transaction, records: FillRecord[], now: Date): Promise<void> {
  await sql`
    ${PREPARED}
    insert into fills (user_id, idempotency_key, artist_id, receipt, created_at)
    select *, ${now} from json_to_recordset(${JSON.stringify(records)}::json)
      as record("userId" uuid, "idempotencyKey" uuid, "artistId" uuid, receipt json)
  `.execute(trx);
}

/** Returns the receipt of `key`. An unused key is cancelled, so a `null` result is final. */
export function resolveFill({ db, clock }: AppContext, key: FillKey): Promise<FillReceipt | null> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, key.userId);
    const [record] = await findFillRecords(trx, [key]);
    if (record) return record.receipt;
    await insertFillRecords(trx, [{ ...key, artistId: null, receipt: null }], clock.now());
    return null;
  });
}
