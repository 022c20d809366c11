import { ApiError } from '@cheerline/shared/api';
import { localize } from '@cheerline/shared/copy';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { buildIdentityKey, createArtist, type ArtistDetails } from '../artists/create-artist';
import { lockSubject } from '../../db/advisory-lock';
import { publishNotification } from '../notifications/publish';
import { recordOperatorAction } from '../operator-log/record';

interface Decision {
  operatorId: string;
  requestId: string;
}

async function lockPendingRequest(trx: Transaction, requestId: string) {
  // An approval also updates matching requests, so decisions run one at a time.
  await lockSubject(trx, 'artistRequestDecisions');
  const request = await trx
    .selectFrom('artistRequests')
    .selectAll()
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (request.status !== 'pending') throw new ApiError(409, 'requestAlreadyDecided');
  return request;
}

/** Lists the artist, approves every pending request for it as typed or as corrected, and returns its id. */
export function approveRequest(
  { db, clock }: AppContext,
  { operatorId, requestId, details }: Decision & { details?: ArtistDetails },
): Promise<string> {
  return db.transaction().execute(async (trx) => {
    const request = await lockPendingRequest(trx, requestId);
    const now = clock.now();
    const artist = details ?? request;
    const { name } = artist;
    const artistId = await createArtist(trx, artist, now);

    const approvedRequests = await trx
      .updateTable('artistRequests')
      .set({ status: 'approved', artistId })
      .where('status', '=', 'pending')
      .where((eb) =>
        eb.or([
          eb.and({ identityKey: request.identityKey, debutDate: request.debutDate }),
          eb.and({ identityKey: buildIdentityKey(artist), debutDate: artist.debutDate }),
        ]),
      )
      .returning('userId')
      .execute();
    for (const userId of new Set(approvedRequests.map((approvedRequest) => approvedRequest.userId))) {
      await publishNotification(trx, {
        audience: { type: 'user', userId },
        title: localize('artistRequests.approvedNotificationTitle', { name }),
        body: localize('artistRequests.approvedNotificationBody'),
        link: `/pick-artist?artistId=${artistId}`,
        createdAt: now,
      });
    }
    await recordOperatorAction(trx, {
      operatorId,
      action: 'approveArtistRequest',
      subjectId: requestId,
      createdAt: now,
      publicDecision: {
        artistId,
        summary: localize('artistRequests.listingDecision', { name }),
        reason: localize('artistRequests.listingReason'),
      },
    });
    return artistId;
  });
}

export function rejectRequest(
  { db, clock }: AppContext,
  { operatorId, requestId, reason }: Decision & { reason: string },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { userId, name } = await lockPendingRequest(trx, requestId);
    const now = clock.now();
    await trx
      .updateTable('artistRequests')
      .set({ status: 'rejected', reason })
      .where('id', '=', requestId)
      .execute();
    await publishNotification(trx, {
      audience: { type: 'user', userId },
      title: localize('artistRequests.rejectedNotificationTitle', { name }),
      body: localize('artistRequests.rejectedNotificationBody', { reason }),
      link: '/request-artist',
      createdAt: now,
    });
    await recordOperatorAction(trx, {
      operatorId,
      action: 'rejectArtistRequest',
      subjectId: requestId,
      createdAt: now,
    });
  });
}
