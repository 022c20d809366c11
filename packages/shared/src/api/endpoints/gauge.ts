import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { dayKeySchema, idSchema } from '../schemas';

export const gaugeProgressSchema = z.object({ round: z.int(), target: z.int(), filled: z.int() });

const gaugeSchema = gaugeProgressSchema.extend({
  artistId: idSchema,
  dayKey: dayKeySchema,
  newFansToday: z.int(),
  /** The target that the next round would open with, and the operator's public reason for it. */
  nextTarget: z.int(),
  nextTargetReason: z.string().nullable(),
});
export type Gauge = z.output<typeof gaugeSchema>;

export const gaugeEndpoints = defineEndpoints({
  getGauge: {
    method: 'GET',
    path: '/gauge/:artistId',
    summary: "Returns an artist's open round",
    access: 'public',
    params: z.object({ artistId: idSchema }),
    response: gaugeSchema,
  },
});
