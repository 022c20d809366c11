import { z } from 'zod';
import { REPORT_REASONS } from '../../rules/photos';
import { defineEndpoints } from '../endpoint';
import {
  createOptionalTextSchema,
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  pageQuerySchema,
  reasonInputSchema,
  timestampSchema,
} from '../schemas';
import { fanSummarySchema, photoSchema } from './board';

const MAX_SEARCH_LENGTH = 254;

const moderatedPhotoSchema = photoSchema.extend({
  openReports: z.array(z.object({ reason: z.enum(REPORT_REASONS), count: z.int() })),
});
export type ModeratedPhoto = z.output<typeof moderatedPhotoSchema>;

const moderatedAccountSchema = fanSummarySchema.extend({
  email: z.string(),
  role: z.enum(['fan', 'operator']),
  suspensionReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type ModeratedAccount = z.output<typeof moderatedAccountSchema>;

/** The endpoints that decide on a photo. */
export type PhotoDecision = 'hidePhoto' | 'dismissPhotoReports' | 'restorePhoto';

export const moderationEndpoints = defineEndpoints({
  listReportedPhotos: {
    method: 'GET',
    path: '/admin/reports',
    summary: 'Lists photos with open reports, oldest report first',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(moderatedPhotoSchema),
  },
  listHiddenPhotos: {
    method: 'GET',
    path: '/admin/hidden-photos',
    summary: 'Lists hidden photos, most recently hidden first',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(moderatedPhotoSchema),
  },
  hidePhoto: {
    method: 'POST',
    path: '/admin/photos/:id/hide',
    summary: 'Hides a photo and marks its open reports as actioned',
    access: 'operator',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  dismissPhotoReports: {
    method: 'POST',
    path: '/admin/photos/:id/dismiss-reports',
    summary: "Dismisses a photo's open reports, and restores the photo if they hid it",
    access: 'operator',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  restorePhoto: {
    method: 'POST',
    path: '/admin/photos/:id/restore',
    summary: 'Shows a hidden photo again and returns points that were taken back',
    access: 'operator',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  searchAccounts: {
    method: 'GET',
    path: '/admin/accounts',
    summary:
      'Finds accounts by nickname prefix or whole e-mail address; without `search`, lists suspended ones',
    access: 'operator',
    query: pageQuerySchema.extend({ search: createOptionalTextSchema({ maxLength: MAX_SEARCH_LENGTH }) }),
    response: createPageSchema(moderatedAccountSchema),
  },
  getModeratedAccount: {
    method: 'GET',
    path: '/admin/accounts/:id',
    summary: 'Returns one account',
    access: 'operator',
    params: idParamsSchema,
    response: moderatedAccountSchema,
  },
  suspendAccount: {
    method: 'PUT',
    path: '/admin/accounts/:id/suspension',
    summary: 'Suspends a fan with a reason that the fan sees',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ reason: reasonInputSchema }),
    response: moderatedAccountSchema,
  },
  restoreAccount: {
    method: 'DELETE',
    path: '/admin/accounts/:id/suspension',
    summary: 'Ends a suspension',
    access: 'operator',
    params: idParamsSchema,
    response: moderatedAccountSchema,
  },
  resetNickname: {
    method: 'POST',
    path: '/admin/accounts/:id/nickname-reset',
    summary: "Replaces the account's nickname with a generated one, if it still equals `currentNickname`",
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ currentNickname: z.string(), reason: reasonInputSchema }),
    response: moderatedAccountSchema,
  },
});
