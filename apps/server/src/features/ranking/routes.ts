import type { rankingEndpoints } from '@cheerline/shared/api/endpoints/ranking';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { setBonusMinimum } from './bonus-minimum';
import { getCloseOverview, listClosedDays } from './close-reports';
import { getDailyResult, getRankHistory } from './fandom-history';
import { getRankingPage } from './ranking-pages';
import { getStanding, previewRank } from './standing';

export function createRankingHandlers(context: AppContext): Handlers<typeof rankingEndpoints> {
  return {
    getRanking: ({ query }) => getRankingPage(context, query),
    getStanding: ({ params }) => getStanding(context, params.artistId),
    previewRank: ({ user, params, query }) => previewRank(context, { userId: user.id, ...params, ...query }),
    getRankHistory: ({ params }) => getRankHistory(context, params.artistId),
    getDailyResult: async ({ params }) => ({ result: await getDailyResult(context, params) }),
    listClosedDays: ({ query }) => listClosedDays(context.db, query),
    getCloseOverview: () => getCloseOverview(context),
    setBonusMinimum: async ({ user, body }) => ({
      effectiveDay: await setBonusMinimum(context, user.id, body),
    }),
  };
}
