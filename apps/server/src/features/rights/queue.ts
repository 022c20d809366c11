import type { RightsRequest, RightsRequestSummary } from '@cheerline/shared/api/endpoints/rights';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { mapPage, paginateBySequence } from '../../db/pagination';
import { getArtist } from '../artists/artists';
import { findSubjectItem } from './subjects';

function selectRequests(db: Database) {
  return db
    .selectFrom('rightsRequests')
    .innerJoin('artists', 'artists.id', 'rightsRequests.artistId')
    .selectAll('rightsRequests')
    .select('artists.name as artistName');
}

export async function listRightsRequests(
  db: Database,
  { status, ...page }: PageQuery & Pick<RightsRequestSummary, 'status'>,
): Promise<Page<RightsRequestSummary>> {
  const query = selectRequests(db).where('rightsRequests.status', '=', status);
  const rows = await paginateBySequence(query, page, status === 'open' ? 'asc' : 'desc');
  return mapPage(rows, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function getRightsRequest(db: Database, requestId: string): Promise<RightsRequest> {
  const request = await selectRequests(db)
    .where('rightsRequests.id', '=', requestId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const item = await findSubjectItem(db, request);
  return {
    ...request,
    createdAt: request.createdAt.toISOString(),
    subject: {
      subjectType: request.subjectType,
      artist: await getArtist(db, request.artistId),
      round: item?.round ?? null,
      imageUrl: item?.imageUrl ?? null,
    },
  };
}
