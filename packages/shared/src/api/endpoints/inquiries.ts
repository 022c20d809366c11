import { z } from 'zod';
import { MAX_INQUIRY_IMAGES, MAX_INQUIRY_LENGTH } from '../../rules/support';
import { defineEndpoints } from '../endpoint';
import {
  createPageSchema,
  createTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas';
import { mediaUrlInputSchema } from './media';

const messageInputSchema = createTextSchema({ maxLength: MAX_INQUIRY_LENGTH, isMultiline: true });

const inquiryStatusSchema = z.enum(['open', 'answered']);
export type InquiryStatus = z.output<typeof inquiryStatusSchema>;

const inquirySchema = z.object({
  id: idSchema,
  body: z.string(),
  imageUrls: z.array(z.string()),
  status: inquiryStatusSchema,
  reply: z.string().nullable(),
  answeredAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Inquiry = z.output<typeof inquirySchema>;

const inquiryReviewSchema = inquirySchema.extend({
  nickname: z.string(),
  suspensionReason: z.string().nullable(),
});
export type InquiryReview = z.output<typeof inquiryReviewSchema>;

export const inquiryEndpoints = defineEndpoints({
  sendInquiry: {
    method: 'POST',
    path: '/inquiries',
    summary: 'Sends an inquiry to the operator. Repeating an open inquiry returns the existing one',
    access: 'fan',
    allowsSuspended: true,
    body: z.object({
      body: messageInputSchema,
      imageUrls: z.array(mediaUrlInputSchema).max(MAX_INQUIRY_IMAGES).default([]),
    }),
    response: inquirySchema,
  },
  listOwnInquiries: {
    method: 'GET',
    path: '/inquiries',
    summary: "Lists the caller's inquiries, newest first",
    access: 'fan',
    query: pageQuerySchema,
    response: createPageSchema(inquirySchema),
  },
  getOwnInquiry: {
    method: 'GET',
    path: '/inquiries/:id',
    summary: "Returns one of the caller's inquiries",
    access: 'fan',
    params: idParamsSchema,
    response: inquirySchema,
  },
  listInquiryReviews: {
    method: 'GET',
    path: '/admin/inquiries',
    summary: 'Lists open inquiries, oldest first, or answered ones, newest first',
    access: 'operator',
    query: pageQuerySchema.extend({ status: inquiryStatusSchema.default('open') }),
    response: createPageSchema(inquiryReviewSchema),
  },
  getInquiryReview: {
    method: 'GET',
    path: '/admin/inquiries/:id',
    summary: 'Returns one inquiry with its sender',
    access: 'operator',
    params: idParamsSchema,
    response: inquiryReviewSchema,
  },
  replyToInquiry: {
    method: 'PUT',
    path: '/admin/inquiries/:id/reply',
    summary: 'Answers an open inquiry and notifies its sender',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ reply: messageInputSchema }),
    response: emptyResponseSchema,
  },
});
