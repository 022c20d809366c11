import type { rightsEndpoints } from '@cheerline/shared/api/endpoints/rights';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createRightsHandlers: (context: AppContext) => Handlers<typeof rightsEndpoints> = () => ({});
