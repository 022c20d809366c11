import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { calculateCarriedStreak } from '@cheerline/shared/rules/attendance';
import { addDays, type DayKey } from '@cheerline/shared/rules/calendar';
import type { Database } from '../../db/database';

export async function getMissionStatus(db: Database, userId: string, dayKey: DayKey): Promise<MissionStatus> {
  const logs = await db
    .selectFrom('missionLogs')
    .selectAll()
    .where('userId', '=', userId)
    .where('dayKey', 'in', [addDays(dayKey, -1), dayKey])
    .execute();
  const todayLog = logs.find((log) => log.dayKey === dayKey);
  const yesterdayLog = logs.find((log) => log.dayKey !== dayKey);

  return {
    dayKey,
    attended: todayLog?.attended ?? false,
    streak: todayLog?.attended ? todayLog.streak : calculateCarriedStreak(yesterdayLog?.streak ?? 0),
  };
}
