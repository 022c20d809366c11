import type { targetEndpoints } from '@cheerline/shared/api/endpoints/targets';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createTargetHandlers: (context: AppContext) => Handlers<typeof targetEndpoints> = () => ({});
