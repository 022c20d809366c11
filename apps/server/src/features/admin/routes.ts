import type { adminEndpoints } from '@cheerline/shared/api/endpoints/admin';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { getAdminOverview } from './overview';

export function createAdminHandlers(context: AppContext): Handlers<typeof adminEndpoints> {
  return { getAdminOverview: () => getAdminOverview(context) };
}
