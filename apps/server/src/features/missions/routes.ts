import type { missionEndpoints } from '@cheerline/shared/api/endpoints/missions';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { claimMission } from './claim';
import { grantExtraSpin } from './extra-spins';
import { getMissionStatus } from './status';

export function createMissionHandlers(context: AppContext): Handlers<typeof missionEndpoints> {
  return {
    getMissionStatus: ({ user }) => getMissionStatus(context.db, user.id, toDayKey(context.clock.now())),
    claimMission: ({ user, params, body }) => claimMission(context, user.id, params.kind, body.spinIndex),
    grantExtraSpin: ({ user, body }) => grantExtraSpin(context, user.id, body.receipt),
  };
}
