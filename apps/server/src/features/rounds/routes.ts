import type { roundEndpoints } from '@cheerline/shared/api/endpoints/rounds';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { listLatestEntries } from './latest-entries';
import { getRound, listRounds } from './rounds';

export function createRoundHandlers({ db }: AppContext): Handlers<typeof roundEndpoints> {
  return {
    listRounds: ({ params, query }) => listRounds(db, params.artistId, query),
    getRound: ({ params, user }) => getRound(db, params, user?.id ?? null),
    getLatestGaugeEntries: async ({ params, user }) => ({
      entries: await listLatestEntries(db, params.artistId, user.id),
    }),
  };
}
