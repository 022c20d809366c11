import { z } from 'zod';
import { REQUESTER_ROLES, RIGHTS_OUTCOMES, RIGHTS_REMEDIES, RIGHTS_SUBJECT_TYPES } from '../../rules/rights';
import { defineEndpoints } from '../endpoint';
import {
  codeInputSchema,
  createPageSchema,
  createTextSchema,
  emailInputSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  reasonInputSchema,
  timestampSchema,
} from '../schemas';
import { artistCorrectionInputSchema, artistSchema } from './artists';

const MAX_REQUESTER_NAME_LENGTH = 80;
const MAX_EXPLANATION_LENGTH = 1000;

export const rightsSubjectKeySchema = z.object({
  subjectType: z.enum(RIGHTS_SUBJECT_TYPES),
  subjectId: idSchema,
});
export type RightsSubjectKey = z.output<typeof rightsSubjectKeySchema>;

const rightsSubjectSchema = z.object({
  subjectType: z.enum(RIGHTS_SUBJECT_TYPES),
  artist: artistSchema,
  /** The round that won the ad, for a `campaign`. */
  round: z.int().nullable(),
  /** The design or photo. It is null once that image is withdrawn or deleted. */
  imageUrl: z.string().nullable(),
});
export type RightsSubject = z.output<typeof rightsSubjectSchema>;

const rightsRequestInputSchema = rightsSubjectKeySchema.extend({
  requesterRole: z.enum(REQUESTER_ROLES),
  requesterName: createTextSchema({ maxLength: MAX_REQUESTER_NAME_LENGTH }),
  remedy: z.enum(RIGHTS_REMEDIES),
  explanation: createTextSchema({ maxLength: MAX_EXPLANATION_LENGTH, isMultiline: true }),
  email: emailInputSchema,
});
export type RightsRequestInput = z.output<typeof rightsRequestInputSchema>;

const rightsRequestSummarySchema = z.object({
  id: idSchema,
  reference: z.string(),
  subjectType: z.enum(RIGHTS_SUBJECT_TYPES),
  artistName: z.string(),
  requesterName: z.string(),
  remedy: z.enum(RIGHTS_REMEDIES),
  status: z.enum(['open', 'answered']),
  outcome: z.enum(RIGHTS_OUTCOMES).nullable(),
  createdAt: timestampSchema,
});
export type RightsRequestSummary = z.output<typeof rightsRequestSummarySchema>;

const rightsRequestSchema = rightsRequestSummarySchema.extend({
  subject: rightsSubjectSchema,
  requesterRole: z.enum(REQUESTER_ROLES),
  explanation: z.string(),
  email: z.string().nullable(),
  reason: z.string().nullable(),
});
export type RightsRequest = z.output<typeof rightsRequestSchema>;

const rightsDecisionInputSchema = z.discriminatedUnion('outcome', [
  artistCorrectionInputSchema.extend({ outcome: z.literal('correctArtist') }),
  z.object({
    outcome: z.enum(RIGHTS_OUTCOMES).exclude(['correctArtist']),
    reason: reasonInputSchema,
    /** The photo to remove for a `board` request, which names none itself. */
    photoId: idSchema.nullish(),
  }),
]);
export type RightsDecision = z.output<typeof rightsDecisionInputSchema>;

export const rightsEndpoints = defineEndpoints({
  getRightsSubject: {
    method: 'GET',
    path: '/rights-subjects/:subjectType/:subjectId',
    summary: 'Describes the item that a rights request would concern',
    access: 'public',
    params: rightsSubjectKeySchema,
    response: rightsSubjectSchema,
  },
  requestRightsCode: {
    method: 'POST',
    path: '/rights-requests/code',
    summary: "Mails the code that confirms a rights holder's address",
    access: 'public',
    body: z.object({ email: emailInputSchema }),
    response: emptyResponseSchema,
  },
  fileRightsRequest: {
    method: 'POST',
    path: '/rights-requests',
    summary: 'Files a request for a correction or removal; a retry returns the same reference',
    access: 'public',
    body: rightsRequestInputSchema.extend({ code: codeInputSchema }),
    response: z.object({ reference: z.string() }),
  },
  listRightsRequests: {
    method: 'GET',
    path: '/admin/rights-requests',
    summary: 'Lists open rights requests oldest first, or answered ones newest first',
    access: 'operator',
    query: pageQuerySchema.extend({ status: rightsRequestSummarySchema.shape.status.default('open') }),
    response: createPageSchema(rightsRequestSummarySchema),
  },
  getRightsRequest: {
    method: 'GET',
    path: '/admin/rights-requests/:id',
    summary: 'Returns one rights request with the item that it concerns',
    access: 'operator',
    params: idParamsSchema,
    response: rightsRequestSchema,
  },
  listRemovablePhotos: {
    method: 'GET',
    path: '/admin/artists/:id/photos',
    summary:
      "Lists an artist's visible photos, newest first, also when the board is closed or a poster is blocked",
    access: 'operator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(z.object({ id: idSchema, url: z.string(), caption: z.string() })),
  },
  decideRightsRequest: {
    method: 'POST',
    path: '/admin/rights-requests/:id/decision',
    summary: 'Applies an outcome and mails it, with the reason, to the requester',
    access: 'operator',
    params: idParamsSchema,
    body: rightsDecisionInputSchema,
    response: emptyResponseSchema,
  },
});
