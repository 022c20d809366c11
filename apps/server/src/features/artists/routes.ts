import type { artistEndpoints } from '@cheerline/shared/api/endpoints/artists';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import type { Handlers } from '../../http/handlers';
import { getArtist, listArtists } from './artists';
import { correctArtist, setArtistStatus } from './edit-artist';

export function createArtistHandlers(context: AppContext): Handlers<typeof artistEndpoints> {
  const { db, clock } = context;

  async function commitEdit(artistId: string, applyEdit: (trx: Transaction) => Promise<unknown>) {
    await db.transaction().execute(applyEdit);
    return getArtist(db, artistId);
  }

  return {
    listArtists: ({ query }) => listArtists(db, 'active', query),
    listHiddenArtists: ({ query }) => listArtists(db, 'hidden', query),
    getArtist: ({ params }) => getArtist(db, params.id),
    correctArtist: ({ user, params: { id: artistId }, body }) =>
      commitEdit(artistId, (trx) =>
        correctArtist(trx, { operatorId: user.id, artistId, now: clock.now() }, body),
      ),
    setArtistStatus: ({ user, params: { id: artistId }, body }) =>
      commitEdit(artistId, (trx) =>
        setArtistStatus(trx, { operatorId: user.id, artistId, now: clock.now() }, body),
      ),
  };
}
