import type { targetEndpoints } from '@cheerline/shared/api/endpoints/targets';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { clearGaugeTarget, setGaugeTarget } from './change-targets';
import { listTargets } from './list-targets';

export function createTargetHandlers(context: AppContext): Handlers<typeof targetEndpoints> {
  return {
    listGaugeTargets: ({ query }) => listTargets(context.db, query),
    setGaugeTarget: async ({ user, body }) => {
      await setGaugeTarget(context, { operatorId: user.id, ...body });
      return {};
    },
    clearGaugeTarget: async ({ user, body }) => {
      await clearGaugeTarget(context, { operatorId: user.id, ...body });
      return {};
    },
  };
}
