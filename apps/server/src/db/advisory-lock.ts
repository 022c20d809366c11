import { sql } from 'kysely';
import type pg from 'pg';
import type { Transaction } from './database';

/** Serializes transactions on `subject` across all server processes, until `trx` ends. */
export async function lockSubject(trx: Transaction, subject: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`.execute(trx);
}

/** Runs `action`, which may span many transactions, while no other process holds the lock on `subject`. */
export async function runExclusively(
  pool: pg.Pool,
  subject: string,
  action: () => Promise<void>,
): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('set lock_timeout = 0');
    await lockClient.query('select pg_advisory_lock(hashtextextended($1, 0))', [subject]);
    await action();
  } finally {
    // Destroying the connection releases its advisory lock.
    lockClient.release(true);
  }
}
