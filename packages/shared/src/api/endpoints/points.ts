import { z } from 'zod';
import { POINT_TRANSACTION_KINDS } from '../../rules/points';
import { defineEndpoints } from '../endpoint';
import { createPageSchema, dayKeySchema, idSchema, pageQuerySchema, timestampSchema } from '../schemas';

const pointTransactionSchema = z.object({
  id: z.string(),
  kind: z.enum(POINT_TRANSACTION_KINDS),
  /** `kind`, with the reversal and the restoration of a photo reward told apart from the reward. */
  reason: z.enum([...POINT_TRANSACTION_KINDS, 'photoReversal', 'photoRestoration']),
  delta: z.int(),
  balanceAfter: z.int(),
  refId: idSchema.nullable(),
  /** Set for `fill`, `compat` and `defend`. */
  artistName: z.string().nullable(),
  dayKey: dayKeySchema,
  createdAt: timestampSchema,
});
export type PointTransaction = z.output<typeof pointTransactionSchema>;

export const pointEndpoints = defineEndpoints({
  listPointTransactions: {
    method: 'GET',
    path: '/me/points',
    summary: "Lists every change of the fan's balance, newest first",
    access: 'fan',
    query: pageQuerySchema,
    response: createPageSchema(pointTransactionSchema),
  },
});
