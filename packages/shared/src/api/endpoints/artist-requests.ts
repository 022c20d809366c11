import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import {
  createOptionalTextSchema,
  createPageSchema,
  dayKeySchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  reasonInputSchema,
  timestampSchema,
} from '../schemas';
import { aliasesInputSchema, artistDetailsInputSchema, artistSummarySchema } from './artists';

const MAX_NOTE_LENGTH = 300;

const artistRequestSchema = z.object({
  id: idSchema,
  name: z.string(),
  group: z.string().nullable(),
  debutDate: dayKeySchema,
  note: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'rejected']),
  reason: z.string().nullable(),
  artistId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type ArtistRequest = z.output<typeof artistRequestSchema>;

export const artistRequestEndpoints = defineEndpoints({
  requestArtist: {
    method: 'POST',
    path: '/artist-requests',
    summary: 'Asks the operator to list a missing artist',
    access: 'fan',
    body: artistDetailsInputSchema.extend({
      note: createOptionalTextSchema({ maxLength: MAX_NOTE_LENGTH, isMultiline: true }),
    }),
    response: artistRequestSchema,
  },
  listOwnArtistRequests: {
    method: 'GET',
    path: '/artist-requests',
    summary: "Lists the caller's artist requests, newest first",
    access: 'fan',
    query: pageQuerySchema,
    response: createPageSchema(artistRequestSchema),
  },
  listPendingArtistRequests: {
    method: 'GET',
    path: '/admin/artist-requests',
    summary: 'Lists pending artist requests, oldest first',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(artistRequestSchema),
  },
  getArtistRequestReview: {
    method: 'GET',
    path: '/admin/artist-requests/:id',
    summary: 'Returns one artist request with its likely duplicates',
    access: 'operator',
    params: idParamsSchema,
    response: artistRequestSchema.extend({
      similarArtists: z.array(artistSummarySchema.extend({ debutDate: dayKeySchema, isHidden: z.boolean() })),
      /** Other pending requests for the same name, group and debut date. An approval approves them too. */
      matchingRequestCount: z.int(),
    }),
  },
  approveArtistRequest: {
    method: 'POST',
    path: '/admin/artist-requests/:id/approve',
    summary: 'Creates the artist and round 1; `details` corrects what the fan typed',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ details: artistDetailsInputSchema.extend({ aliases: aliasesInputSchema }).optional() }),
    response: z.object({ artistId: idSchema }),
  },
  rejectArtistRequest: {
    method: 'POST',
    path: '/admin/artist-requests/:id/reject',
    summary: 'Rejects an artist request with a reason that the fan sees',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ reason: reasonInputSchema }),
    response: emptyResponseSchema,
  },
});

export type ArtistRequestReview = z.output<typeof artistRequestEndpoints.getArtistRequestReview.response>;
