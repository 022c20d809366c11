import type { accountEndpoints } from '@cheerline/shared/api/endpoints/account';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createAccountHandlers: (context: AppContext) => Handlers<typeof accountEndpoints> = () => ({});
