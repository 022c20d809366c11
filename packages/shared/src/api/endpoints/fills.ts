import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { amountInputSchema, dayKeySchema, idSchema } from '../schemas';
import { gaugeProgressSchema } from './gauge';

const fillReceiptSchema = z.object({
  amount: z.int(),
  balance: z.int(),
  /** The ranking day that the fill counts toward. */
  dayKey: dayKeySchema,
  /** The round that is open after the fill. */
  gauge: gaugeProgressSchema,
  completedRounds: z.array(z.int()),
});
export type FillReceipt = z.output<typeof fillReceiptSchema>;

export const fillEndpoints = defineEndpoints({
  fillGauge: {
    method: 'POST',
    path: '/gauge/fill',
    summary: "Moves points into the fan's gauge. Repeating an `Idempotency-Key` returns the first receipt",
    access: 'fan',
    defersAuthentication: true,
    headers: z.object({ 'idempotency-key': idSchema }),
    body: z.object({ artistId: idSchema, amount: amountInputSchema }),
    response: fillReceiptSchema,
  },
  resolveFill: {
    method: 'POST',
    path: '/gauge/fills/:idempotencyKey/resolve',
    summary: 'Returns the receipt of a fill, or cancels its key so that a delayed request cannot commit',
    access: 'fan',
    allowsSuspended: true,
    params: z.object({ idempotencyKey: idSchema }),
    response: z.object({ receipt: fillReceiptSchema.nullable() }),
  },
});
