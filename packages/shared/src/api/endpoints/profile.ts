import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { dayKeySchema, idSchema, languageSchema, timestampSchema } from '../schemas';

export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  nickname: z.string(),
  birthDate: dayKeySchema,
  points: z.int(),
  artistId: idSchema.nullable(),
  /** `null` while the fan may choose another artist. */
  artistLockedUntil: timestampSchema.nullable(),
  role: z.enum(['fan', 'operator']),
  inviteCode: z.string(),
  photoUrl: z.string().nullable(),
  language: languageSchema,
  termsVersion: z.int(),
  suspensionReason: z.string().nullable(),
});
export type Profile = z.output<typeof profileSchema>;

export const profileEndpoints = defineEndpoints({
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: 'Returns the signed-in account',
    access: 'fan',
    response: profileSchema,
  },
  chooseArtist: {
    method: 'PUT',
    path: '/me/artist',
    summary: 'Chooses the artist to support',
    access: 'fan',
    body: z.object({ artistId: idSchema }),
    response: profileSchema,
  },
});
