import { ApiError } from '@cheerline/shared/api';
import type { MissionStatus } from '@cheerline/shared/api/endpoints/missions';
import { ATTENDANCE_POINTS, calculateStreakBonus } from '@cheerline/shared/rules/attendance';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/tables';
import type { PointChange } from '../points/apply-point-changes';

export interface MissionOutcome {
  logUpdate: Updateable<Tables['missionLogs']>;
  rewards: Omit<PointChange, 'userId'>[];
}

export function decideAttendance(status: MissionStatus): MissionOutcome {
  if (status.attended) throw new ApiError(409, 'alreadyDoneToday');
  const streak = status.streak + 1;
  const streakBonus = calculateStreakBonus(streak);

  const rewards: MissionOutcome['rewards'] = [{ kind: 'attendance', delta: ATTENDANCE_POINTS }];
  if (streakBonus > 0) rewards.push({ kind: 'streakBonus', delta: streakBonus });
  return { logUpdate: { attended: true, streak }, rewards };
}
