import type { fillEndpoints } from '@cheerline/shared/api/endpoints/fills';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import type { RequestLimiter } from '../auth/request-limiter';
import { createFillLanes } from './fill-lanes';
import { resolveFill } from './fill-records';

export function createFillHandlers(
  context: AppContext,
  limiter: RequestLimiter,
): Handlers<typeof fillEndpoints> {
  const submitFill = createFillLanes(context, limiter);
  return {
    fillGauge: ({ tokenHash, headers, body }) =>
      submitFill({
        tokenHash,
        idempotencyKey: headers['idempotency-key'],
        artistId: body.artistId,
        amount: body.amount,
      }),
    resolveFill: async ({ user, params }) => ({
      receipt: await resolveFill(context, { userId: user.id, ...params }),
    }),
  };
}
