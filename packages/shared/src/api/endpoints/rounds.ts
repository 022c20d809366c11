import { z } from 'zod';
import { GAUGE_ENTRY_KINDS } from '../../rules/gauge';
import { defineEndpoints } from '../endpoint';
import { createPageSchema, dayKeySchema, idSchema, pageQuerySchema, timestampSchema } from '../schemas';
import { fanSummarySchema } from './board';
import { gaugeParamsSchema, gaugeProgressSchema } from './gauge';

export const roundNumberSchema = z.int32().min(1);

/** Null for an anonymous fan, a deleted account and a fan whom the viewer has blocked. */
const supporterSchema = fanSummarySchema.nullable();
export type Supporter = z.output<typeof supporterSchema>;

const amountByKindSchema = z.record(z.enum(GAUGE_ENTRY_KINDS), z.int());
export type AmountByKind = z.output<typeof amountByKindSchema>;

const roundSummarySchema = gaugeProgressSchema.extend({
  supporterCount: z.int(),
  openedOn: dayKeySchema,
  /** `completedOn` and `campaignId` are null while the round is open. */
  completedOn: dayKeySchema.nullable(),
  campaignId: idSchema.nullable(),
});
export type RoundSummary = z.output<typeof roundSummarySchema>;

const roundDaySchema = z.object({ dayKey: dayKeySchema, total: z.int(), amounts: amountByKindSchema });
export type RoundDay = z.output<typeof roundDaySchema>;

const topSupporterSchema = z.object({
  rank: z.int(),
  amount: z.int(),
  supporter: supporterSchema,
  isOwn: z.boolean(),
});
export type TopSupporter = z.output<typeof topSupporterSchema>;

const roundSchema = roundSummarySchema.extend({
  amounts: amountByKindSchema,
  /** The days that added points, newest first. */
  days: z.array(roundDaySchema),
  /** `topSupporters` and `ownAmount` are null for a signed-out viewer. */
  topSupporters: z.array(topSupporterSchema).nullable(),
  ownAmount: z.int().nullable(),
});
export type Round = z.output<typeof roundSchema>;

const gaugeEntrySchema = z.object({
  id: z.string(),
  round: z.int(),
  kind: z.enum(GAUGE_ENTRY_KINDS),
  amount: z.int(),
  supporter: supporterSchema,
  isOwn: z.boolean(),
  createdAt: timestampSchema,
});
export type GaugeEntry = z.output<typeof gaugeEntrySchema>;

export const roundEndpoints = defineEndpoints({
  listRounds: {
    method: 'GET',
    path: '/gauge/:artistId/rounds',
    summary: "Lists an artist's rounds, newest first",
    access: 'public',
    params: gaugeParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(roundSummarySchema),
  },
  getRound: {
    method: 'GET',
    path: '/gauge/:artistId/rounds/:round',
    summary: "Returns a round's points by source and by day. A signed-in viewer also gets its top supporters",
    access: 'public',
    params: gaugeParamsSchema.extend({ round: z.coerce.number<number>().pipe(roundNumberSchema) }),
    response: roundSchema,
  },
  getLatestGaugeEntries: {
    method: 'GET',
    path: '/gauge/:artistId/latest',
    summary: "Returns the newest fills and bonuses of an artist's gauge",
    access: 'fan',
    params: gaugeParamsSchema,
    response: z.object({ entries: z.array(gaugeEntrySchema) }),
  },
});
