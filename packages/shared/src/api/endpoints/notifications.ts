import { z } from 'zod';
import { UNREAD_COUNT_CAP } from '../../rules/capped-count';
import { defineEndpoints } from '../endpoint';
import {
  createPageSchema,
  createTextSchema,
  emptyResponseSchema,
  idSchema,
  languageSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas';

const MAX_PUSH_TOKEN_LENGTH = 1024;

const inboxItemSchema = z.object({
  id: idSchema,
  sequence: z.int(),
  title: z.record(languageSchema, z.string()),
  body: z.record(languageSchema, z.string()),
  /** The app route that a tap opens. */
  link: z.string(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type InboxItem = z.output<typeof inboxItemSchema>;

const unreadCountSchema = z.object({ unreadCount: z.int() });

export const notificationEndpoints = defineEndpoints({
  setPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: "Stores this device's push token, or removes it when `token` is null",
    access: 'fan',
    allowsSuspended: true,
    body: z.object({ token: createTextSchema({ maxLength: MAX_PUSH_TOKEN_LENGTH }).nullable() }),
    response: emptyResponseSchema,
  },
  listInboxItems: {
    method: 'GET',
    path: '/me/inbox',
    summary: "Lists the caller's notifications, newest first",
    access: 'fan',
    query: pageQuerySchema,
    response: createPageSchema(inboxItemSchema),
  },
  getUnreadCount: {
    method: 'GET',
    path: '/me/inbox/unread',
    summary: `Counts the caller's unread notifications, up to ${UNREAD_COUNT_CAP}`,
    access: 'fan',
    response: unreadCountSchema,
  },
  markInboxRead: {
    method: 'PUT',
    path: '/me/inbox/read',
    summary: 'Marks notifications up to and including `lastSequence` as read',
    access: 'fan',
    allowsSuspended: true,
    body: z.object({ lastSequence: z.int() }),
    response: unreadCountSchema,
  },
});
