import type { systemEndpoints } from '@cheerline/shared/api/endpoints/system';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import { sql } from 'kysely';

export function createSystemHandlers({
  db,
  clock,
  sms,
  push,
  adReceipts,
}: AppContext): Handlers<typeof systemEndpoints> {
  return {
    getHealth: async () => {
      await sql`select 1`.execute(db);
      const now = clock.now();
      return { dayKey: toDayKey(now), serverTime: now.toISOString() };
    },
    getFeatures: () => ({
      sms: sms !== undefined,
      push: push !== undefined,
      rewardedAds: adReceipts !== undefined,
    }),
    getOpenApiDocument: ({ request }) => request.server.swagger(),
  };
}
