import type { rankingEndpoints } from '@cheerline/shared/api/endpoints/ranking';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createRankingHandlers: (context: AppContext) => Handlers<typeof rankingEndpoints> = () => ({});
