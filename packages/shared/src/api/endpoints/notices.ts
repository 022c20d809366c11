import { z } from 'zod';
import { MAX_NOTICE_BODY_LENGTH, MAX_NOTICE_TITLE_LENGTH } from '../../rules/support';
import { defineEndpoints } from '../endpoint';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas';

export const noticeContentInputSchema = z.object({
  title: createTextSchema({ maxLength: MAX_NOTICE_TITLE_LENGTH }),
  body: createTextSchema({ maxLength: MAX_NOTICE_BODY_LENGTH, isMultiline: true }),
});
export type NoticeContent = z.output<typeof noticeContentInputSchema>;

const noticeSummarySchema = z.object({ id: idSchema, title: z.string(), publishedAt: timestampSchema });
export type NoticeSummary = z.output<typeof noticeSummarySchema>;

const noticeSchema = noticeSummarySchema.extend({
  body: z.string(),
  revision: z.int(),
  editedAt: timestampSchema.nullable(),
});
export type Notice = z.output<typeof noticeSchema>;

export const noticeEndpoints = defineEndpoints({
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'Lists notices, newest first',
    access: 'public',
    query: pageQuerySchema,
    response: createPageSchema(noticeSummarySchema),
  },
  getNotice: {
    method: 'GET',
    path: '/notices/:id',
    summary: 'Returns one notice',
    access: 'public',
    params: idParamsSchema,
    response: noticeSchema,
  },
  createNotice: {
    method: 'POST',
    path: '/admin/notices',
    summary: 'Publishes a notice and notifies every account. Repeating a client-chosen `id` publishes once',
    access: 'operator',
    body: noticeContentInputSchema.extend({ id: idSchema.optional() }),
    response: noticeSchema,
  },
  updateNotice: {
    method: 'PUT',
    path: '/admin/notices/:id',
    summary: 'Edits a notice without notifying. Returns 409 when `revision` is not the current one',
    access: 'operator',
    params: idParamsSchema,
    body: noticeContentInputSchema.extend({ revision: z.int() }),
    response: noticeSchema,
  },
});
