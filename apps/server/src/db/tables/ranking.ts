import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { Generated } from 'kysely';

export interface RankingTables {
  dailyFandoms: {
    artistId: string;
    dayKey: DayKey;
    /** Fan fills only. */
    points: Generated<number>;
    /** Distinct fans who filled. */
    fanCount: Generated<number>;
    newFans: Generated<number>;
    /** Null until the day is closed, and for a fandom without points. */
    rank: number | null;
    newFanBonusGiven: Generated<boolean>;
    rankBonusGiven: Generated<boolean>;
  };
  dailyFanFills: { userId: string; dayKey: DayKey; artistId: string; amount: number };
  closedDays: { dayKey: DayKey; closedAt: Date };
}
