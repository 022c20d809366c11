import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { Generated } from 'kysely';

export interface MissionTables {
  missionLogs: {
    userId: string;
    dayKey: DayKey;
    attended: Generated<boolean>;
    streak: Generated<number>;
  };
}
