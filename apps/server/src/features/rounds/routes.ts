import type { roundEndpoints } from '@cheerline/shared/api/endpoints/rounds';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createRoundHandlers: (context: AppContext) => Handlers<typeof roundEndpoints> = () => ({});
