import type { missionEndpoints } from '@cheerline/shared/api/endpoints/missions';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import { claimMission } from './claim';
import { getMissionStatus } from './status';

export function createMissionHandlers(context: AppContext): Handlers<typeof missionEndpoints> {
  return {
    getMissionStatus: ({ user }) => getMissionStatus(context.db, user.id, toDayKey(context.clock.now())),
    claimMission: ({ user, params }) => claimMission(context, user.id, params.kind),
  };
}
