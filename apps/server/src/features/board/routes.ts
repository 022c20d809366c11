import type { boardEndpoints } from '@cheerline/shared/api/endpoints/board';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createBoardHandlers: (context: AppContext) => Handlers<typeof boardEndpoints> = () => ({});
