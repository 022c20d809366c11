import type { RightsSubject, RightsSubjectKey } from '@cheerline/shared/api/endpoints/rights';
import type { PageQuery } from '@cheerline/shared/api/schemas';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../db/not-found';
import { paginateBySequence } from '../../db/pagination';
import { getArtist } from '../artists/artists';

interface SubjectItem {
  artistId: string;
  round?: number;
  imageUrl?: string | null;
  photoStatus?: 'visible' | 'hidden';
}

/** Returns undefined when the campaign or photo does not exist. An artist's existence is not checked. */
export async function findSubjectItem(
  db: Database,
  { subjectType, subjectId }: RightsSubjectKey,
): Promise<SubjectItem | undefined> {
  switch (subjectType) {
    case 'artist':
    case 'board':
      return { artistId: subjectId };
    case 'campaign':
      return db
        .selectFrom('campaigns')
        .innerJoin('gauges', 'gauges.id', 'campaigns.gaugeId')
        .select(['campaigns.artistId', 'gauges.round', 'designUrl as imageUrl'])
        .where('campaigns.id', '=', subjectId)
        .executeTakeFirst();
    case 'photo':
      return db
        .selectFrom('photos')
        .select(['artistId', 'url as imageUrl', 'status as photoStatus'])
        .where('id', '=', subjectId)
        .executeTakeFirst();
  }
}

/** Describes the subject as anyone may see it, without the image of a hidden photo. */
export async function getPublicSubject(db: Database, key: RightsSubjectKey): Promise<RightsSubject> {
  const item = await findSubjectItem(db, key);
  if (!item) throw createNotFoundError();
  const { artistId, round = null, imageUrl = null, photoStatus } = item;
  const artist = await getArtist(db, artistId);
  const isPrivatePhoto =
    key.subjectType === 'photo' && (photoStatus === 'hidden' || artist.status === 'hidden');
  return { subjectType: key.subjectType, artist, round, imageUrl: isPrivatePhoto ? null : imageUrl };
}

export function listRemovablePhotos(db: Database, artistId: string, page: PageQuery) {
  const query = db
    .selectFrom('photos')
    .select(['id', 'sequence', 'url', 'caption'])
    .where('artistId', '=', artistId)
    .where('status', '=', 'visible');
  return paginateBySequence(query, page, 'desc');
}
