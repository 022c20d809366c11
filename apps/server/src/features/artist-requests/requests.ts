import { ApiError } from '@cheerline/shared/api';
import type { ArtistRequest, ArtistRequestReview } from '@cheerline/shared/api/endpoints/artist-requests';
import type { Page, PageQuery } from '@cheerline/shared/api/schemas';
import { findSimilarArtists, toNameFragments } from '@cheerline/shared/rules/artist-search';
import { MAX_OPEN_ARTIST_REQUESTS } from '@cheerline/shared/rules/limits';
import { toNameKey } from '@cheerline/shared/rules/impersonation';
import { sql, type Selectable } from 'kysely';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { mapPage, paginateBySequence } from '../../db/pagination';
import type { Tables } from '../../db/tables';
import { selectArtists } from '../artists/artists';
import { buildIdentityKey, type ArtistDetails } from '../artists/create-artist';
import { lockUser } from '../profile/lock-user';

const MAX_DUPLICATE_CANDIDATES = 100;

function toArtistRequest(row: Selectable<Tables['artistRequests']>): ArtistRequest {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

function selectPendingRequests(db: Database) {
  return db.selectFrom('artistRequests').where('status', '=', 'pending');
}

/** Repeating a pending request returns the existing one, so a retry never files it twice. */
export function requestArtist(
  { db, clock }: AppContext,
  userId: string,
  input: Omit<ArtistDetails, 'aliases'> & { note: string | null },
): Promise<ArtistRequest> {
  const identityKey = buildIdentityKey(input);
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const pendingRequests = await selectPendingRequests(trx)
      .selectAll()
      .where('userId', '=', userId)
      .execute();
    const repeatedRequest = pendingRequests.find(
      (request) => request.identityKey === identityKey && request.debutDate === input.debutDate,
    );
    if (repeatedRequest) return toArtistRequest(repeatedRequest);
    if (pendingRequests.length >= MAX_OPEN_ARTIST_REQUESTS) {
      throw new ApiError(429, 'tooManyOpenRequests', { max: MAX_OPEN_ARTIST_REQUESTS });
    }

    const row = await trx
      .insertInto('artistRequests')
      .values({ ...input, userId, identityKey, createdAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toArtistRequest(row);
  });
}

export async function listOwnRequests(
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<ArtistRequest>> {
  const query = db.selectFrom('artistRequests').selectAll().where('userId', '=', userId);
  return mapPage(await paginateBySequence(query, page, 'desc'), toArtistRequest);
}

export async function listPendingRequests(db: Database, page: PageQuery): Promise<Page<ArtistRequest>> {
  return mapPage(
    await paginateBySequence(selectPendingRequests(db).selectAll(), page, 'asc'),
    toArtistRequest,
  );
}

function listDuplicateCandidates(db: Database, name: string) {
  return selectArtists(db)
    .where('nameFragments', '&&', sql.val(toNameFragments(name)))
    .orderBy((eb) => eb('nameKeys', '@>', sql.val([toNameKey(name)])), 'desc')
    .limit(MAX_DUPLICATE_CANDIDATES)
    .execute();
}

export async function getRequestReview(db: Database, requestId: string): Promise<ArtistRequestReview> {
  const request = await db
    .selectFrom('artistRequests')
    .selectAll()
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const { matchingRequestCount } = await selectPendingRequests(db)
    .select((eb) => eb.fn.countAll<number>().as('matchingRequestCount'))
    .where('identityKey', '=', request.identityKey)
    .where('debutDate', '=', request.debutDate)
    .where('id', '<>', requestId)
    .executeTakeFirstOrThrow();
  const similarArtists = findSimilarArtists(await listDuplicateCandidates(db, request.name), request.name);

  return {
    ...toArtistRequest(request),
    matchingRequestCount,
    similarArtists: similarArtists.map((artist) => ({ ...artist, isHidden: artist.status === 'hidden' })),
  };
}
