import type { artistEndpoints } from '@cheerline/shared/api/endpoints/artists';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { getArtist, listActiveArtists } from './artists';

export function createArtistHandlers({ db }: AppContext): Handlers<typeof artistEndpoints> {
  return {
    listArtists: ({ query }) => listActiveArtists(db, query),
    getArtist: ({ params }) => getArtist(db, params.id),
  };
}
