import type { ModeratedPhoto } from '@cheerline/shared/api/endpoints/moderation';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/database';
import { paginateBySequence } from '../../db/pagination';
import { selectPhotosWithNames, toPhoto } from '../board/photos';

async function loadModeratedPhotos(
  db: Database,
  page: Page<{ photoId: string }>,
): Promise<Page<ModeratedPhoto>> {
  const photoIds = sql`${page.items.map((item) => item.photoId)}::uuid[]`;
  const rows = await selectPhotosWithNames(db)
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('reports')
          .select(['reason', eb.fn.countAll<number>().as('count')])
          .whereRef('photoId', '=', 'photos.id')
          .where('reports.status', '=', 'open')
          .groupBy('reason')
          .orderBy('count', 'desc')
          .orderBy('reason'),
      ).as('openReports'),
    )
    .where('photos.id', '=', sql<string>`any(${photoIds})`)
    .orderBy(sql`array_position(${photoIds}, photos.id)`)
    .execute();
  return { ...page, items: rows.map((row) => ({ ...toPhoto(row), openReports: row.openReports })) };
}

/** A photo's oldest open report determines its position in the queue. */
export async function listReportedPhotos(db: Database, page: PageQuery): Promise<Page<ModeratedPhoto>> {
  const oldestOpenReports = db
    .selectFrom('reports')
    .select(['photoId', 'sequence'])
    .where('status', '=', 'open')
    .where('sequence', '=', (eb) =>
      eb
        .selectFrom('reports as siblings')
        .select((subquery) => subquery.fn.min('siblings.sequence').as('sequence'))
        .whereRef('siblings.photoId', '=', 'reports.photoId')
        .where('siblings.status', '=', 'open'),
    );
  return loadModeratedPhotos(db, await paginateBySequence(oldestOpenReports, page, 'asc'));
}

export async function listHiddenPhotos(db: Database, page: PageQuery): Promise<Page<ModeratedPhoto>> {
  const hiddenPhotos = db
    .selectFrom('photos')
    .select(['id as photoId', 'hiddenSequence as sequence'])
    .where('status', '=', 'hidden')
    .$narrowType<{ sequence: NotNull }>();
  return loadModeratedPhotos(db, await paginateBySequence(hiddenPhotos, page, 'desc', 'hiddenSequence'));
}
