import { ApiError } from '@cheerline/shared/api';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import type { MissionKind } from '@cheerline/shared/rules/missions';
import type { AppContext } from '../../context';
import { applyPointChanges } from '../points/apply-point-changes';
import { canEarnPoints } from '../points/earning';
import { lockUser } from '../profile/lock-user';
import { decideClaim } from './decide-claim';
import { getMissionLog, upsertMissionLog } from './mission-log';
import { getMissionStatus } from './status';

export function claimMission(
  { db, clock }: AppContext,
  userId: string,
  kind: MissionKind,
  spinIndex?: number,
) {
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    const now = clock.now();
    const dayKey = toDayKey(now);
    if (!canEarnPoints(user, dayKey)) throw new ApiError(409, 'rejoinedToday');

    const log = await getMissionLog(trx, { userId, dayKey });
    const status = await getMissionStatus(trx, userId, dayKey);
    const { logUpdate, rewards } = decideClaim(kind, { user, log, status, spinIndex });
    await upsertMissionLog(trx, { userId, dayKey }, logUpdate);
    await applyPointChanges(
      trx,
      rewards.map((reward) => ({ ...reward, userId })),
      { now, dayKey },
    );

    const earned = rewards.reduce((sum, reward) => sum + reward.delta, 0);
    return { ...(await getMissionStatus(trx, userId, dayKey)), earned, balance: user.points + earned };
  });
}
