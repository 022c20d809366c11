import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../../rules/limits';
import { defineEndpoints } from '../endpoint';
import {
  createOptionalTextSchema,
  createPageSchema,
  createTextSchema,
  dateInputSchema,
  dayKeySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  reasonInputSchema,
} from '../schemas';

const MAX_ARTIST_NAME_LENGTH = 40;
const MAX_ALIAS_COUNT = 10;

const artistNameInputSchema = createTextSchema({ maxLength: MAX_ARTIST_NAME_LENGTH });

export const artistDetailsInputSchema = z.object({
  name: artistNameInputSchema,
  group: createOptionalTextSchema({ maxLength: MAX_ARTIST_NAME_LENGTH }),
  debutDate: dateInputSchema,
});

/** Accepts an array, or one string with the aliases separated by commas or line breaks. */
export const aliasesInputSchema = z
  .union([z.string(), z.array(z.string())])
  .transform((input) =>
    (typeof input === 'string' ? input.split(/[,，、\n]/) : input).filter((alias) => alias.trim()),
  )
  .pipe(z.array(artistNameInputSchema).max(MAX_ALIAS_COUNT));

export const artistCorrectionInputSchema = artistDetailsInputSchema.extend({
  aliases: aliasesInputSchema,
  reason: reasonInputSchema,
});
export type ArtistCorrection = z.output<typeof artistCorrectionInputSchema>;

/** The fields that a row or card needs to show an artist. */
export const artistSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  imageUrl: z.string().nullable(),
});
export type ArtistSummary = z.output<typeof artistSummarySchema>;

export const artistSchema = artistSummarySchema.extend({
  group: z.string().nullable(),
  aliases: z.array(z.string()),
  debutDate: dayKeySchema,
  profilePhotoId: idSchema.nullable(),
  status: z.enum(['active', 'hidden']),
  hiddenReason: z.string().nullable(),
});
export type Artist = z.output<typeof artistSchema>;

export const artistEndpoints = defineEndpoints({
  listArtists: {
    method: 'GET',
    path: '/artists',
    summary: 'Lists active artists by name',
    access: 'public',
    query: pageQuerySchema.extend({ limit: pageQuerySchema.shape.limit.default(MAX_PAGE_SIZE) }),
    response: createPageSchema(artistSchema),
  },
  getArtist: {
    method: 'GET',
    path: '/artists/:id',
    summary: 'Returns one artist, with the public reason when it is hidden',
    access: 'public',
    params: idParamsSchema,
    response: artistSchema,
  },
  listHiddenArtists: {
    method: 'GET',
    path: '/admin/hidden-artists',
    summary: 'Lists hidden artists by name',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(artistSchema),
  },
  correctArtist: {
    method: 'PUT',
    path: '/admin/artists/:id',
    summary: "Corrects an artist's details and aliases, with a public reason",
    access: 'operator',
    params: idParamsSchema,
    body: artistCorrectionInputSchema,
    response: artistSchema,
  },
  setArtistStatus: {
    method: 'PUT',
    path: '/admin/artists/:id/status',
    summary: 'Hides or restores an artist, with a public reason',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ status: artistSchema.shape.status, reason: reasonInputSchema }),
    response: artistSchema,
  },
});
