import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { dayKeySchema } from '../schemas';

const missionStatusSchema = z.object({
  dayKey: dayKeySchema,
  attended: z.boolean(),
  /** Stamps on the grid, including today's once `attended` is true. */
  streak: z.int(),
});
export type MissionStatus = z.output<typeof missionStatusSchema>;

export const missionEndpoints = defineEndpoints({
  getMissionStatus: {
    method: 'GET',
    path: '/missions',
    summary: "Returns the fan's missions for the current KST day",
    access: 'fan',
    response: missionStatusSchema,
  },
  claimMission: {
    method: 'POST',
    path: '/missions/:kind/claim',
    summary: "Claims a mission's points; a second claim on the same day returns 409",
    access: 'fan',
    params: z.object({ kind: z.enum(['attendance']) }),
    response: missionStatusSchema.extend({ earned: z.int(), balance: z.int() }),
  },
});
