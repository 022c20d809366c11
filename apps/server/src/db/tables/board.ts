import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { HiddenCause, ReportReason } from '@cheerline/shared/rules/photos';
import type { Generated } from 'kysely';

interface MonthlyPickCountColumns {
  artistId: string;
  monthKey: string;
  photoId: string;
  pickCount: number;
}

export interface BoardTables {
  /** Created with an artist's first photo. Winners have been selected for every month before `openMonthKey`. */
  boards: { artistId: string; openMonthKey: string };
  photos: {
    id: Generated<string>;
    sequence: Generated<number>;
    artistId: string;
    userId: string;
    url: string;
    width: number;
    height: number;
    caption: string;
    picks: Generated<number>;
    status: Generated<'visible' | 'hidden'>;
    hiddenCause: HiddenCause | null;
    /** Orders hidden photos by when they were hidden. */
    hiddenSequence: number | null;
    rewardStatus: 'none' | 'paid' | 'reversed';
    monthKey: string;
    createdAt: Date;
  };
  /** Outlives the photos that it counts, so that deleting a photo frees no rewarded slot. */
  dailyPhotoPosts: { userId: string; dayKey: DayKey; postCount: number };
  picks: { photoId: string; userId: string; monthKey: string; createdAt: Date };
  /** Recent changes of `photos.picks`, from which a list cursor reconstructs earlier counts. */
  pickChanges: {
    sequence: Generated<number>;
    artistId: string;
    photoId: string;
    delta: number;
    createdAt: Date;
  };
  /** Counts of `picks` by month. A photo has a row for its upload month even without a PICK. */
  monthlyPickCounts: MonthlyPickCountColumns;
  monthlyWinners: MonthlyPickCountColumns;
  reports: {
    id: Generated<string>;
    sequence: Generated<number>;
    photoId: string;
    userId: string;
    reason: ReportReason;
    status: Generated<'open' | 'actioned' | 'dismissed'>;
    createdAt: Date;
  };
  userBlocks: { sequence: Generated<number>; userId: string; blockedUserId: string };
}
