import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from './database';

/** Counts the rows of `query`, reading at most `cap` of them. */
export async function countRowsUpTo<Schema, Table extends keyof Schema, Row>(
  db: Database,
  query: SelectQueryBuilder<Schema, Table, Row>,
  cap: number,
): Promise<number> {
  const { rowCount } = await db
    .selectFrom(sql`${query.limit(cap)}`.as('cappedRows'))
    .select((eb) => eb.fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}
