import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { AuditCheck } from './check';
import { LEDGER_CHECKS } from './ledger-checks';
import { RANKING_CHECKS } from './ranking-checks';

async function findMismatches(db: Database, check: AuditCheck): Promise<string[]> {
  const keyColumns = sql.join(check.keyColumns.map((column) => sql.ref(column)));
  const { rows } = await sql<{ key: string; stored: string; expected: string }>`
    select concat_ws(' ', ${keyColumns}) as key,
      coalesce(stored.value, 0)::text as stored, coalesce(expected.value, 0)::text as expected
    from (${check.stored}) stored(${keyColumns}, value)
    full join (${check.expected}) expected(${keyColumns}, value) using (${keyColumns})
    where coalesce(stored.value, 0) <> coalesce(expected.value, 0)
    order by 1
  `.execute(db);
  return rows.map(
    (row) =>
      `${check.name} (${check.keyColumns.join(' ')} = ${row.key}): stored ${row.stored}, expected ${row.expected}`,
  );
}

/** Recomputes derived values from the ledgers and describes each mismatch. It reads one snapshot and takes no locks. */
export function auditLedgers(db: Database): Promise<string[]> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (trx) => {
      const mismatches: string[][] = [];
      for (const check of [...LEDGER_CHECKS, ...RANKING_CHECKS])
        mismatches.push(await findMismatches(trx, check));
      return mismatches.flat();
    });
}
