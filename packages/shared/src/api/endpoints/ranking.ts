import { z } from 'zod';
import { parseAmount } from '../../rules/amount-input';
import { BONUS_STATUSES, MAX_BONUS_MINIMUM, RANK_HISTORY_DAY_COUNT } from '../../rules/ranking';
import { defineEndpoints } from '../endpoint';
import {
  amountInputSchema,
  createPageSchema,
  createParsedSchema,
  dateInputSchema,
  dayKeySchema,
  idSchema,
  pageQuerySchema,
  reasonInputSchema,
  timestampSchema,
} from '../schemas';

/** Keeps the projected points a safe integer. */
const MAX_PREVIEW_AMOUNT = 1_000_000_000_000;

/** Parses an omitted, blank or zero value to 0, which sets no requirement. */
function createMinimumInputSchema(max: number) {
  return z
    .union([z.string(), z.int()])
    .nullish()
    .transform((input) => String(input ?? ''))
    .pipe(
      createParsedSchema<number>((input) => {
        if (/^(0+\s*p?)?$/i.test(input.normalize('NFKC').trim())) return { value: 0 };
        const result = parseAmount(input);
        return result.error === undefined ? result : { error: 'bonusMinimumFormat' };
      }),
    )
    .pipe(z.int().max(max));
}

const artistParamsSchema = z.object({ artistId: idSchema });
export const bonusMinimumSchema = z.object({ fanCount: z.int(), points: z.int() });

const fandomDaySchema = z.object({
  points: z.int(),
  /** Distinct fans who filled. */
  fanCount: z.int(),
  rank: z.int().nullable(),
  previousRank: z.int().nullable(),
});

const rankingEntrySchema = fandomDaySchema.extend({
  artistId: idSchema,
  name: z.string(),
  imageUrl: z.string().nullable(),
  rank: z.int(),
  /** Always false until the day is final. */
  rankBonusGiven: z.boolean(),
});
export type RankingEntry = z.output<typeof rankingEntrySchema>;

const rankingPageSchema = createPageSchema(rankingEntrySchema).extend({
  dayKey: dayKeySchema,
  final: z.boolean(),
  /** A day is `counting` between its midnight and its close. */
  phase: z.enum(['upcoming', 'open', 'counting', 'closed']),
  minimum: bonusMinimumSchema.nullable(),
  /** The number of rows on all pages. */
  fandomCount: z.int(),
  /** The row of the requested `pinnedArtistId`, on whichever page it is. */
  pinnedEntry: rankingEntrySchema.nullable(),
});
export type RankingPage = z.output<typeof rankingPageSchema>;

const rankingQuerySchema = pageQuerySchema.extend({
  dayKey: z
    .string()
    .transform((input) => input || undefined)
    .pipe(dateInputSchema.optional())
    .optional(),
  /** Rows to skip, so that a client can refresh any part of the list in one request. */
  offset: z.coerce.number<number>().int().min(0).default(0),
  pinnedArtistId: idSchema.optional(),
});
export type RankingQuery = z.output<typeof rankingQuerySchema>;

const projectionSchema = fandomDaySchema.extend({
  status: z.enum(BONUS_STATUSES),
  goal: z.object({ rank: z.int(), pointsNeeded: z.int(), fansNeeded: z.int(), margin: z.int() }).nullable(),
  nextRank: z.object({ rank: z.int(), pointsNeeded: z.int() }).nullable(),
});

const standingSchema = projectionSchema.extend({
  dayKey: dayKeySchema,
  /** Yesterday has ended but is not closed yet. */
  isCounting: z.boolean(),
  isHidden: z.boolean(),
  minimum: bonusMinimumSchema.nullable(),
});
export type Standing = z.output<typeof standingSchema>;

const rankPreviewSchema = z.object({ before: projectionSchema, after: projectionSchema });
export type RankPreview = z.output<typeof rankPreviewSchema>;

const dailyResultSchema = fandomDaySchema.extend({
  dayKey: dayKeySchema,
  artistName: z.string(),
  /** `hidden` means that the artist was hidden at the close. */
  status: z.enum([...BONUS_STATUSES, 'hidden']),
  minimum: bonusMinimumSchema.nullable(),
});
export type DailyResult = z.output<typeof dailyResultSchema>;

const rankHistorySchema = z.object({
  /** Consecutive closed days, oldest first. */
  days: z.array(fandomDaySchema.extend({ dayKey: dayKeySchema, rankBonusGiven: z.boolean() })),
  totalBonusCount: z.int(),
  totalBonusPoints: z.int(),
});
export type RankHistory = z.output<typeof rankHistorySchema>;

const bonusCostSchema = z.object({
  bonusCount: z.int(),
  bonusPoints: z.int(),
  /** The sum of each bonus's share of its round's target. */
  adEquivalent: z.number(),
  /** Rounds whose last points came from a rank bonus. */
  completedRoundCount: z.int(),
});
export type BonusCost = z.output<typeof bonusCostSchema>;

const closedDaySchema = bonusCostSchema.extend({
  dayKey: dayKeySchema,
  closedAt: timestampSchema,
  isLate: z.boolean(),
  fandomCount: z.int(),
});
export type ClosedDay = z.output<typeof closedDaySchema>;

const closeOverviewSchema = z.object({
  /** The oldest day that has ended and is not closed. */
  pendingClose: z.object({ dayKey: dayKeySchema, isLate: z.boolean() }).nullable(),
  recentCost: bonusCostSchema.extend({ fanPoints: z.int() }),
  totalCost: bonusCostSchema,
  todayMinimum: bonusMinimumSchema.nullable(),
  tomorrowMinimum: bonusMinimumSchema.nullable(),
});
export type CloseOverview = z.output<typeof closeOverviewSchema>;

export const rankingEndpoints = defineEndpoints({
  getRanking: {
    method: 'GET',
    path: '/ranking',
    summary: 'Lists the fandoms of one day by rank; without `dayKey`, of today',
    access: 'public',
    query: rankingQuerySchema,
    response: rankingPageSchema,
  },
  getStanding: {
    method: 'GET',
    path: '/ranking/artists/:artistId',
    summary: "Returns a fandom's rank today and what its rank bonus takes",
    access: 'public',
    params: artistParamsSchema,
    response: standingSchema,
  },
  previewRank: {
    method: 'GET',
    path: '/ranking/artists/:artistId/preview',
    summary: "Projects a fandom's rank and bonus before and after the caller fills `amount`",
    access: 'fan',
    params: artistParamsSchema,
    query: z.object({ amount: amountInputSchema.pipe(z.int().max(MAX_PREVIEW_AMOUNT)) }),
    response: rankPreviewSchema,
  },
  getRankHistory: {
    method: 'GET',
    path: '/ranking/artists/:artistId/days',
    summary: `Returns a fandom's last ${RANK_HISTORY_DAY_COUNT} closed days and the total of its rank bonuses`,
    access: 'public',
    params: artistParamsSchema,
    response: rankHistorySchema,
  },
  getDailyResult: {
    method: 'GET',
    path: '/ranking/artists/:artistId/days/:dayKey',
    summary: 'Returns why a fandom did or did not get the rank bonus; null until the day is closed',
    access: 'public',
    params: artistParamsSchema.extend({ dayKey: dateInputSchema }),
    response: z.object({ result: dailyResultSchema.nullable() }),
  },
  listClosedDays: {
    method: 'GET',
    path: '/admin/closes',
    summary: 'Lists closed days, newest first',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(closedDaySchema),
  },
  getCloseOverview: {
    method: 'GET',
    path: '/admin/closes/overview',
    summary: 'Returns whether a close is late, the cost of rank bonuses and the published minimum',
    access: 'operator',
    response: closeOverviewSchema,
  },
  setBonusMinimum: {
    method: 'PUT',
    path: '/admin/rank-bonus-minimum',
    summary: 'Publishes the minimum for the rank bonus from the next day; two empty values remove it',
    access: 'operator',
    body: z.object({
      fanCount: createMinimumInputSchema(MAX_BONUS_MINIMUM.fanCount),
      points: createMinimumInputSchema(MAX_BONUS_MINIMUM.points),
      reason: reasonInputSchema,
    }),
    response: z.object({ effectiveDay: dayKeySchema }),
  },
});
