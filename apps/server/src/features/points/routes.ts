import type { pointEndpoints } from '@cheerline/shared/api/endpoints/points';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { listPointTransactions } from './history';

export function createPointHandlers({ db }: AppContext): Handlers<typeof pointEndpoints> {
  return { listPointTransactions: ({ user, query }) => listPointTransactions(db, user.id, query) };
}
