import type { policyEndpoints } from '@cheerline/shared/api/endpoints/policy';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createPolicyHandlers: (context: AppContext) => Handlers<typeof policyEndpoints> = () => ({});
