import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { Fortune } from '@cheerline/shared/rules/fortune';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MissionTables {
  missionLogs: {
    userId: string;
    dayKey: DayKey;
    attended: Generated<boolean>;
    streak: Generated<number>;
    fortune: Fortune | null;
    /** The score with the last artist in `compatArtistIds`. */
    compat: number | null;
    compatArtistIds: Generated<string[]>;
    spinPrizes: Generated<number[]>;
    spinsUsed: GeneratedAlways<number>;
    extraSpins: Generated<number>;
    defendArtistId: string | null;
    defendDone: GeneratedAlways<boolean>;
  };
  /** One row per redeemed rewarded-ad receipt. */
  adReceipts: { receiptHash: string; redeemedAt: Date };
}
