import { isDeepStrictEqual } from 'node:util';
import type { Artist, ArtistCorrection } from '@cheerline/shared/api/endpoints/artists';
import { localize } from '@cheerline/shared/copy';
import type { Transaction } from '../../db/database';
import { refreshProfileImage } from '../board/profile-image';
import { publishNotification } from '../notifications/publish';
import { recordOperatorAction } from '../operator-log/record';
import { getArtist } from './artists';
import { buildDetailColumns, rethrowIdentityConflict } from './create-artist';
import { lockArtists } from './lock-artists';

interface ArtistEdit {
  operatorId: string;
  artistId: string;
  now: Date;
}

const STATUS_COPY_KEYS = {
  hidden: { summary: 'rights.artistHiddenDecision', body: 'rights.artistHiddenNotification' },
  active: { summary: 'rights.artistRestoredDecision', body: 'rights.artistRestoredNotification' },
} as const;

/** Deletes nothing, so restoring an artist brings everything back. Repeating a change has no effect. */
export async function setArtistStatus(
  trx: Transaction,
  { operatorId, artistId, now }: ArtistEdit,
  { status, reason }: { status: Artist['status']; reason: string },
): Promise<void> {
  const artist = await trx
    .updateTable('artists')
    .set({ status, hiddenReason: status === 'hidden' ? reason : null })
    .where('id', '=', artistId)
    .where('status', '<>', status)
    .returning(['name', 'currentGaugeId'])
    .executeTakeFirst();
  if (!artist) return;
  await refreshProfileImage(trx, artistId);

  const summary = localize(STATUS_COPY_KEYS[status].summary, { name: artist.name });
  await publishNotification(trx, {
    // Fans who have moved to another artist still have points in the open round.
    audience: { type: 'fandom', artistId, gaugeId: artist.currentGaugeId },
    title: summary,
    body: localize(STATUS_COPY_KEYS[status].body, { reason }),
    link: `/artist/${artistId}`,
    createdAt: now,
  });
  await recordOperatorAction(trx, {
    operatorId,
    action: 'setArtistStatus',
    subjectId: artistId,
    createdAt: now,
    publicDecision: { artistId, summary, reason },
  });
}

/** Returns false when `correction` changes nothing. */
export async function correctArtist(
  trx: Transaction,
  { operatorId, artistId, now }: ArtistEdit,
  { name, group, debutDate, aliases, reason }: ArtistCorrection,
): Promise<boolean> {
  const details = { name, group, debutDate, aliases };
  await lockArtists(trx, [artistId]);
  const artist = await getArtist(trx, artistId);
  if (isDeepStrictEqual({ ...artist, ...details }, artist)) return false;

  await trx
    .updateTable('artists')
    .set(buildDetailColumns(details))
    .where('id', '=', artistId)
    .execute()
    .catch(rethrowIdentityConflict);

  const summaryKey = name === artist.name ? 'rights.artistCorrectedDecision' : 'rights.artistRenamedDecision';
  const summary = localize(summaryKey, { name, previousName: artist.name });
  await publishNotification(trx, {
    audience: { type: 'fandom', artistId },
    title: summary,
    body: localize('rights.reasonLine', { reason }),
    link: `/artist/${artistId}`,
    createdAt: now,
  });
  await recordOperatorAction(trx, {
    operatorId,
    action: 'correctArtist',
    subjectId: artistId,
    createdAt: now,
    publicDecision: { artistId, summary, reason },
  });
  return true;
}
