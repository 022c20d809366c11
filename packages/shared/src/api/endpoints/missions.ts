import { z } from 'zod';
import { LUCKY_COLORS, LUCKY_ITEMS } from '../../rules/fortune';
import { MISSION_KINDS } from '../../rules/missions';
import { defineEndpoints } from '../endpoint';
import { dayKeySchema, idSchema } from '../schemas';

const MAX_RECEIPT_LENGTH = 4096;

export const missionKindSchema = z.enum(MISSION_KINDS);

const missionStatusSchema = z.object({
  dayKey: dayKeySchema,
  /** False on the KST day on which the address deleted its previous account. */
  canEarnPoints: z.boolean(),
  /** Null when the fan has no artist, or the artist is hidden. */
  artist: z
    .object({ id: idSchema, name: z.string(), debutDate: dayKeySchema, newFansToday: z.int() })
    .nullable(),
  attended: z.boolean(),
  /** Stamps on the grid, including today's once `attended` is true. */
  streak: z.int(),
  fortune: z
    .object({ score: z.int(), color: z.enum(LUCKY_COLORS), number: z.int(), item: z.enum(LUCKY_ITEMS) })
    .nullable(),
  /** The score with `artist`, once claimed. */
  compat: z.int().nullable(),
  spinsUsed: z.int(),
  extraSpins: z.int(),
  /** The points of each spin, oldest first. */
  spinPrizes: z.array(z.int()),
  /** Null unless the artist ranked first yesterday. `filled` is the fan's own total for today. */
  defend: z.object({ artistName: z.string(), filled: z.int(), isDone: z.boolean() }).nullable(),
  rewardedPhotoCount: z.int(),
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
    summary:
      "Claims a mission's points; a second claim on the same day, or of the same `spinIndex`, returns 409",
    access: 'fan',
    params: z.object({ kind: missionKindSchema }),
    body: z.object({
      /** The `spinsUsed` that the client last saw. It keeps a retry from using a second spin. */
      spinIndex: z.int().min(0).optional(),
    }),
    response: missionStatusSchema.extend({ earned: z.int(), balance: z.int() }),
  },
  grantExtraSpin: {
    method: 'POST',
    path: '/roulette/extra',
    summary: "Exchanges a rewarded ad's receipt for one spin; a used receipt returns 409",
    access: 'fan',
    body: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
    response: missionStatusSchema,
  },
});
