import type { Notice, NoticeSummary } from '@cheerline/shared/api/endpoints/notices';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { mapPage, paginateBySequence } from '../../db/pagination';

export async function listNotices(db: Database, page: PageQuery): Promise<Page<NoticeSummary>> {
  const query = db.selectFrom('notices').select(['id', 'sequence', 'title', 'publishedAt']);
  return mapPage(await paginateBySequence(query, page, 'desc'), (row) => ({
    ...row,
    publishedAt: row.publishedAt.toISOString(),
  }));
}

export async function getNotice(db: Database, noticeId: string): Promise<Notice> {
  const row = await db
    .selectFrom('notices')
    .selectAll()
    .where('id', '=', noticeId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    ...row,
    publishedAt: row.publishedAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}
