import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { dayKeySchema, idSchema } from '../schemas';

export const GAUGE_HEARTBEAT_INTERVAL_MS = 15_000;

export const gaugeParamsSchema = z.object({ artistId: idSchema });
export const gaugeProgressSchema = z.object({ round: z.int(), target: z.int(), filled: z.int() });

const gaugeSchema = gaugeProgressSchema.extend({
  artistId: idSchema,
  dayKey: dayKeySchema,
  newFansToday: z.int(),
  /** Points per day over the last `PACE_WINDOW_DAYS` days, bonuses included. */
  dailyPace: z.number(),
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
    params: gaugeParamsSchema,
    response: gaugeSchema,
  },
  streamGauge: {
    method: 'GET',
    path: '/gauge/:artistId/stream',
    summary:
      'Sends `{round, target, filled}` as a server-sent event, at once and whenever the gauge has moved',
    access: 'public',
    params: gaugeParamsSchema,
  },
});
