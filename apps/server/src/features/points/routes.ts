import type { pointEndpoints } from '@cheerline/shared/api/endpoints/points';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createPointHandlers: (context: AppContext) => Handlers<typeof pointEndpoints> = () => ({});
