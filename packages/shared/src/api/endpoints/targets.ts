import { z } from 'zod';
import { MAX_GAUGE_TARGET, MIN_GAUGE_TARGET } from '../../rules/gauge';
import { defineEndpoints } from '../endpoint';
import {
  amountInputSchema,
  createPageSchema,
  emptyResponseSchema,
  idSchema,
  pageQuerySchema,
  reasonInputSchema,
} from '../schemas';
import { artistSummarySchema } from './artists';

const artistTargetSchema = z.object({ artist: artistSummarySchema, target: z.int(), reason: z.string() });

const targetListSchema = createPageSchema(artistTargetSchema).extend({
  defaultTarget: z.int(),
  /** Null until an operator has changed the default. */
  defaultReason: z.string().nullable(),
});
export type TargetList = z.output<typeof targetListSchema>;

export const targetEndpoints = defineEndpoints({
  listGaugeTargets: {
    method: 'GET',
    path: '/admin/gauge-targets',
    summary: 'Returns the default target, and lists the artists that have their own',
    access: 'operator',
    query: pageQuerySchema.extend({ artistId: idSchema.optional() }),
    response: targetListSchema,
  },
  setGaugeTarget: {
    method: 'PUT',
    path: '/admin/gauge-target',
    summary: "Sets the default target, or one artist's own, for rounds that are not yet open",
    access: 'operator',
    body: z.object({
      target: amountInputSchema.pipe(z.number().min(MIN_GAUGE_TARGET).max(MAX_GAUGE_TARGET)),
      reason: reasonInputSchema,
      artistId: idSchema.nullish(),
    }),
    response: emptyResponseSchema,
  },
  clearGaugeTarget: {
    method: 'POST',
    path: '/admin/gauge-target/clear',
    summary: 'Returns an artist to the default target, for rounds that are not yet open',
    access: 'operator',
    body: z.object({ artistId: idSchema, reason: reasonInputSchema }),
    response: emptyResponseSchema,
  },
});
