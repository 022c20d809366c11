import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import {
  codeInputSchema,
  createTextSchema,
  emptyResponseSchema,
  languageSchema,
  nicknameInputSchema,
} from '../schemas';
import { artistSummarySchema } from './artists';
import { mediaUrlInputSchema } from './media';
import { profileSchema } from './profile';

const MAX_PHONE_NUMBER_INPUT_LENGTH = 40;

const accountSettingsSchema = z.object({
  isPushEnabled: z.boolean(),
  /** Hides the nickname in supporter lists. */
  isAnonymous: z.boolean(),
  /** The language of pushes. */
  language: languageSchema,
  /** The verified number in international format. */
  phoneNumber: z.string().nullable(),
});
export type AccountSettings = z.output<typeof accountSettingsSchema>;

const settingsUpdateSchema = accountSettingsSchema.omit({ phoneNumber: true }).partial();
export type SettingsUpdate = z.output<typeof settingsUpdateSchema>;

export const accountEndpoints = defineEndpoints({
  updateProfile: {
    method: 'PUT',
    path: '/me/profile',
    summary: 'Changes the nickname and the profile photo. An omitted `photoUrl` is kept, and null removes it',
    access: 'fan',
    body: z.object({ nickname: nicknameInputSchema, photoUrl: mediaUrlInputSchema.nullish() }),
    response: profileSchema,
  },
  getAccountSettings: {
    method: 'GET',
    path: '/me/settings',
    summary: "Returns the account's settings",
    access: 'fan',
    response: accountSettingsSchema,
  },
  updateAccountSettings: {
    method: 'PUT',
    path: '/me/settings',
    summary: 'Changes the settings in the body and keeps the others',
    access: 'fan',
    allowsSuspended: true,
    body: settingsUpdateSchema,
    response: accountSettingsSchema,
  },
  requestPhoneCode: {
    method: 'POST',
    path: '/me/phone/code',
    summary: 'Sends a verification code by SMS, and returns the number in international format',
    access: 'fan',
    body: z.object({ phoneNumber: createTextSchema({ maxLength: MAX_PHONE_NUMBER_INPUT_LENGTH }) }),
    response: z.object({ phoneNumber: z.string() }),
  },
  verifyPhoneNumber: {
    method: 'PUT',
    path: '/me/phone',
    summary: 'Stores the phone number that received `code`',
    access: 'fan',
    body: z.object({ code: codeInputSchema }),
    response: accountSettingsSchema,
  },
  removePhoneNumber: {
    method: 'DELETE',
    path: '/me/phone',
    summary: 'Removes the phone number',
    access: 'fan',
    allowsSuspended: true,
    response: accountSettingsSchema,
  },
  getInviteCount: {
    method: 'GET',
    path: '/me/invites',
    summary: "Returns how many new fans came by the caller's link and chose an artist",
    access: 'fan',
    response: z.object({ inviteCount: z.int() }),
  },
  getInvite: {
    method: 'GET',
    path: '/invites/:code',
    summary: 'Returns the artist that the owner of an invite code supports',
    access: 'public',
    params: z.object({ code: createTextSchema({ maxLength: 100 }) }),
    response: z.object({ artist: artistSummarySchema.nullable() }),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Deletes the account and its personal data. Gauge entries stay, without a name',
    access: 'fan',
    allowsSuspended: true,
    response: emptyResponseSchema,
  },
});
