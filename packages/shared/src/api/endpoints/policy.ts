import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { createPageSchema, languageSchema, pageQuerySchema, timestampSchema } from '../schemas';
import { artistSummarySchema } from './artists';
import { profileSchema } from './profile';
import { bonusMinimumSchema } from './ranking';

const operatorSchema = z.object({ name: z.string(), contact: z.string() });

const policySchema = z.object({
  termsVersion: z.int(),
  operator: operatorSchema,
  missions: z.object({
    attendancePoints: z.int(),
    streakLength: z.int(),
    streakBonusPoints: z.int(),
    fortunePoints: z.int(),
    compatibilityPoints: z.int(),
    photoPoints: z.int(),
    maxRewardedPhotosPerDay: z.int(),
    defendFillThreshold: z.int(),
    defendPoints: z.int(),
  }),
  roulette: z.object({
    freeSpinsPerDay: z.int(),
    /** 0 on a server without rewarded ads. */
    maxExtraSpinsPerDay: z.int(),
    prizes: z.array(z.object({ points: z.int(), percent: z.number() })),
  }),
  gauge: z.object({ defaultTarget: z.int(), artistChangeCooldownDays: z.int() }),
  bonuses: z.object({
    rankBonusPoints: z.int(),
    rankBonusMinimum: bonusMinimumSchema.nullable(),
    newFanBonusPoints: z.int(),
    newFanThreshold: z.int(),
  }),
  ads: z.object({ announcementDeadlineDays: z.int() }),
  photos: z.object({ autoHideReportCount: z.int(), reversalWindowHours: z.int() }),
});
export type Policy = z.output<typeof policySchema>;

const publicTotalsSchema = z.object({
  adsWon: z.int(),
  winningFandoms: z.int(),
  rightsRequestsReceived: z.int(),
  rightsRequestsAnswered: z.int(),
});
export type PublicTotals = z.output<typeof publicTotalsSchema>;

const legalDocumentNameSchema = z.enum(['terms', 'privacy']);
export type LegalDocumentName = z.output<typeof legalDocumentNameSchema>;

const localizedTextSchema = z.record(languageSchema, z.string());
const legalSectionSchema = z.object({ title: localizedTextSchema, paragraphs: z.array(localizedTextSchema) });
export type LegalSection = z.output<typeof legalSectionSchema>;

const decisionSchema = z.object({
  id: z.string(),
  /** `null` for a decision that affects every fandom. */
  artist: artistSummarySchema.nullable(),
  summary: z.string(),
  reason: z.string(),
  createdAt: timestampSchema,
});
export type Decision = z.output<typeof decisionSchema>;

const operatorActionSchema = z.object({
  id: z.string(),
  /** `null` once the operator's account is deleted. */
  operatorNickname: z.string().nullable(),
  summary: z.string(),
  /** `null` for an action that is not in the public decision log. */
  publicReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type OperatorAction = z.output<typeof operatorActionSchema>;

export const policyEndpoints = defineEndpoints({
  getPolicy: {
    method: 'GET',
    path: '/policy',
    summary: 'Returns the numbers that the server runs on, the terms version and the operator',
    access: 'public',
    response: policySchema,
  },
  getPublicTotals: {
    method: 'GET',
    path: '/totals',
    summary: 'Counts ads won, fandoms that won, and rights requests received and answered',
    access: 'public',
    response: publicTotalsSchema,
  },
  getLegalDocument: {
    method: 'GET',
    path: '/legal/:name',
    summary: 'Returns the current terms or privacy notice in both languages',
    access: 'public',
    params: z.object({ name: legalDocumentNameSchema }),
    response: z.object({ version: z.int(), operator: operatorSchema, sections: z.array(legalSectionSchema) }),
  },
  acceptTerms: {
    method: 'PUT',
    path: '/me/terms',
    summary: 'Records that the caller accepts the current terms and privacy notice',
    access: 'fan',
    allowsSuspended: true,
    body: z.object({ version: z.int() }),
    response: profileSchema,
  },
  listDecisions: {
    method: 'GET',
    path: '/decisions',
    summary: "Lists operator decisions that affect a fandom, newest first, in the request's language",
    access: 'public',
    query: pageQuerySchema,
    response: createPageSchema(decisionSchema),
  },
  listOperatorActions: {
    method: 'GET',
    path: '/admin/log',
    summary: "Lists every operator action, newest first, in the request's language",
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(operatorActionSchema),
  },
});
