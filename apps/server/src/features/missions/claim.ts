import { ApiError } from '@cheerline/shared/api';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import type { AppContext } from '../../context';
import { applyPointChanges } from '../points/apply-point-changes';
import { canEarnPoints } from '../points/earning';
import { lockUser } from '../profile/lock-user';
import { decideAttendance } from './attendance';
import { getMissionStatus } from './status';

const MISSION_RULES = { attendance: decideAttendance };

export function claimMission({ db, clock }: AppContext, userId: string, kind: keyof typeof MISSION_RULES) {
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    const now = clock.now();
    const dayKey = toDayKey(now);
    if (!canEarnPoints(user, dayKey)) throw new ApiError(409, 'rejoinedToday');

    const { logUpdate, rewards } = MISSION_RULES[kind](await getMissionStatus(trx, userId, dayKey));
    await trx
      .insertInto('missionLogs')
      .values({ ...logUpdate, userId, dayKey })
      .onConflict((conflict) => conflict.columns(['userId', 'dayKey']).doUpdateSet(logUpdate))
      .execute();
    await applyPointChanges(
      trx,
      rewards.map((reward) => ({ ...reward, userId })),
      { now, dayKey },
    );

    const earned = rewards.reduce((sum, reward) => sum + reward.delta, 0);
    return { ...(await getMissionStatus(trx, userId, dayKey)), earned, balance: user.points + earned };
  });
}
