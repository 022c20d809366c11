import { createFieldError } from '@cheerline/shared/api';
import type { BoardPhoto } from '@cheerline/shared/api/endpoints/board';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import type { PhotoSort } from '@cheerline/shared/rules/photos';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { decodeCursor, paginateBySequence, toPage } from '../../db/pagination';
import { assertBoardOpen, buildIsNotBlocked, buildIsPicked } from './photos';

const CURSOR_TTL_HOURS = 6;
/** Longer than `CURSOR_TTL_HOURS`, to allow for clock differences between processes. */
const PICK_CHANGE_TTL_HOURS = CURSOR_TTL_HOURS + 1;

const pickCursorSchema = z.object({
  /** The board's last `pickChanges.sequence` when the first page was read. */
  changeSequence: z.int(),
  expiresAtMs: z.int(),
  lastSortKey: z.tuple([z.int32(), z.int()]).optional(),
});
type PickCursor = z.output<typeof pickCursorSchema>;

interface PhotoListQuery extends PageQuery {
  artistId: string;
  viewerId: string;
}

function selectVisiblePhotos(db: Database, { artistId, viewerId }: PhotoListQuery) {
  return db
    .selectFrom('photos')
    .select(['id', 'sequence', 'url', 'caption', 'picks', buildIsPicked(viewerId).as('isPicked')])
    .where('artistId', '=', artistId)
    .where('status', '=', 'visible')
    .where(buildIsNotBlocked(viewerId));
}

async function createFirstCursor(db: Database, artistId: string, now: Date): Promise<PickCursor> {
  const lastChange = await db
    .selectFrom('pickChanges')
    .select('sequence')
    .where('artistId', '=', artistId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    changeSequence: lastChange?.sequence ?? 0,
    expiresAtMs: addHours(now, CURSOR_TTL_HOURS).getTime(),
  };
}

/**
 * Sorts every page by the counts as they stood at the first page, so that no photo crosses the cursor.
 * Unchanged photos come from the index. For the others, the changes since then are subtracted.
 */
async function listPhotosByPicks(db: Database, query: PhotoListQuery, now: Date): Promise<Page<BoardPhoto>> {
  const cursor =
    decodeCursor(query.cursor, pickCursorSchema) ?? (await createFirstCursor(db, query.artistId, now));
  if (cursor.expiresAtMs <= now.getTime()) throw createFieldError(400, 'cursor', 'photoListExpired');

  function selectPageCandidates(sortPicks: RawBuilder<number>) {
    const candidates = selectVisiblePhotos(db, query)
      .select(sortPicks.as('sortPicks'))
      .orderBy('sortPicks', 'desc')
      .orderBy('sequence', 'desc')
      .limit(query.limit + 1);
    if (!cursor.lastSortKey) return candidates;
    return candidates.where(sql<boolean>`(${sortPicks}, sequence) < (${sql.join(cursor.lastSortKey)})`);
  }

  const changedPhotoIds = db
    .selectFrom('pickChanges')
    .select('photoId')
    .where('artistId', '=', query.artistId)
    .where('sequence', '>', cursor.changeSequence)
    .groupBy('photoId');
  const netChanges = changedPhotoIds.select((eb) => eb.fn.sum('delta').as('delta')).as('netChanges');
  const unchangedPhotos = selectPageCandidates(sql`picks`).where('id', 'not in', changedPhotoIds);
  const changedPhotos = selectPageCandidates(sql`picks - delta`).innerJoin(netChanges, 'photoId', 'id');

  // One statement, so that both halves read the same snapshot.
  const rows = await db
    .selectFrom(unchangedPhotos.as('unchanged'))
    .selectAll()
    .unionAll(db.selectFrom(changedPhotos.as('changed')).selectAll())
    .orderBy('sortPicks', 'desc')
    .orderBy('sequence', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, (row) => ({ ...cursor, lastSortKey: [row.sortPicks, row.sequence] }));
}

export async function listPhotos(
  { db, clock }: AppContext,
  query: PhotoListQuery & { sort: PhotoSort },
): Promise<Page<BoardPhoto>> {
  await assertBoardOpen(db, query.artistId);
  return query.sort === 'picks'
    ? listPhotosByPicks(db, query, clock.now())
    : paginateBySequence(selectVisiblePhotos(db, query), query, 'desc');
}

export async function deleteExpiredPickChanges({ db, clock }: AppContext): Promise<void> {
  await db
    .deleteFrom('pickChanges')
    .where('createdAt', '<', subHours(clock.now(), PICK_CHANGE_TTL_HOURS))
    .execute();
}
