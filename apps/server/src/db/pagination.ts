import { createFieldError } from '@cheerline/shared/api';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

/** Returns the sort key of the previous page's last row, or `null` for the first page. */
export function decodeCursor<Schema extends z.ZodType>(
  cursor: string | undefined,
  schema: Schema,
): z.output<Schema> | null {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError(400, 'cursor', 'valueInvalid');
  }
}

/** `rows` must come from a query with `limit + 1`; the extra row shows that another page exists. */
export function toPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

/** Pages `query` by an identity column, which must be selected as `sequence`. Qualify `column` in a join. */
export async function paginateBySequence<
  Schema,
  Table extends keyof Schema,
  Row extends { sequence: number },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc',
  column = 'sequence',
): Promise<Page<Row>> {
  const lastSequence = decodeCursor(cursor, z.int());
  const remainingRows =
    lastSequence === null
      ? query
      : query.where(sql.ref(column), direction === 'asc' ? '>' : '<', lastSequence);
  const rows = await remainingRows
    .orderBy(sql.ref(column), direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows as Row[], limit, (row) => row.sequence);
}
