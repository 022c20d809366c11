import { subHours } from 'date-fns/subHours';
import type { AppContext } from '../../context';
import { buildFileNames } from './file-names';

const UNUSED_UPLOAD_TTL_HOURS = 24;
const MAX_DELETIONS_PER_RUN = 2_000;

export async function deleteUnusedMedia({ db, clock, media }: AppContext): Promise<void> {
  await db
    .updateTable('media')
    .set({ status: 'deleted' })
    .where('status', '=', 'uploaded')
    .where('createdAt', '<=', subHours(clock.now(), UNUSED_UPLOAD_TTL_HOURS))
    .execute();

  const deletedRows = await db
    .selectFrom('media')
    .select('id')
    .where('status', '=', 'deleted')
    .limit(MAX_DELETIONS_PER_RUN)
    .execute();
  if (deletedRows.length === 0) return;
  for (const { id } of deletedRows)
    await Promise.all(Object.values(buildFileNames(id)).map((fileName) => media.delete(fileName)));
  await db
    .deleteFrom('media')
    .where(
      'id',
      'in',
      deletedRows.map((row) => row.id),
    )
    .execute();
}
