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
    /** Null until the day is closed, and for a fandom that had no points or was hidden at the close. */
    rank: number | null;
    /** The final rank of the day before. Set together with `rank`. */
    previousRank: number | null;
    newFanBonusGiven: Generated<boolean>;
    rankBonusGiven: Generated<boolean>;
    /** Set by triggers whenever this row, or its artist's name, image or status, changes. */
    lastTransactionId: Generated<string>;
  };
  dailyFanFills: { userId: string; dayKey: DayKey; artistId: string; amount: number };
  /** One row per day, without gaps, from the day on which the first artist was listed. */
  closedDays: {
    dayKey: DayKey;
    closedAt: Date;
    minimumFanCount: Generated<number>;
    minimumPoints: Generated<number>;
    /** The number of ranked fandoms. */
    fandomCount: Generated<number>;
    /** The points of the ranked fandoms. */
    fanPoints: Generated<number>;
    bonusCount: Generated<number>;
    adEquivalent: Generated<number>;
    completedRoundCount: Generated<number>;
  };
  /** Running sums of the rank bonuses. The row with a null `artistId` covers all fandoms. */
  rankBonusTotals: {
    artistId: string | null;
    bonusCount: number;
    adEquivalent: number;
    completedRoundCount: number;
  };
  /** Each row applies from `effectiveDay` until the next row. */
  rankBonusMinimums: { effectiveDay: DayKey; fanCount: number; points: number };
}
