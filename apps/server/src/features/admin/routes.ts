import type { adminEndpoints } from '@cheerline/shared/api/endpoints/admin';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createAdminHandlers: (context: AppContext) => Handlers<typeof adminEndpoints> = () => ({});
