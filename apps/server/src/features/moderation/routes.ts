import type { moderationEndpoints } from '@cheerline/shared/api/endpoints/moderation';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createModerationHandlers: (
  context: AppContext,
) => Handlers<typeof moderationEndpoints> = () => ({});
