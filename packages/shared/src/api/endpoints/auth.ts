import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { addFieldIssue } from '../field-errors';
import {
  codeInputSchema,
  confirmationInputSchema,
  createOptionalTextSchema,
  dateInputSchema,
  emailInputSchema,
  emptyResponseSchema,
  idSchema,
  nicknameInputSchema,
} from '../schemas';
import { profileSchema } from './profile';

export const inviteCodeInputSchema = createOptionalTextSchema({ maxLength: 32 });

/** The link that brought a visitor. It is stored with the code, so it survives a change of device. */
export const referralSchema = z.object({ inviteCode: z.string().nullable(), artistId: idSchema.nullable() });
export type Referral = z.output<typeof referralSchema>;

const codeChannelSchema = z.enum(['email', 'sms']);
export type CodeChannel = z.output<typeof codeChannelSchema>;

const verificationInputSchema = z
  .object({
    email: emailInputSchema.optional(),
    code: codeInputSchema.optional(),
    linkToken: z.string().max(200).optional(),
  })
  .transform(
    ({ email, code, linkToken }, context): { linkToken: string } | { email: string; code: string } => {
      if (linkToken !== undefined) return { linkToken };
      if (email === undefined) return addFieldIssue(context, { code: 'required' }, 'email');
      if (code === undefined) return addFieldIssue(context, { code: 'required' }, 'code');
      return { email, code };
    },
  );

export const authEndpoints = defineEndpoints({
  requestSignIn: {
    method: 'POST',
    path: '/auth/link',
    summary:
      "Mails a one-time sign-in link and code, or sends the code by SMS to the account's verified number",
    access: 'public',
    body: z.object({
      email: emailInputSchema,
      channel: codeChannelSchema.default('email'),
      inviteCode: inviteCodeInputSchema,
      artistId: idSchema.nullable().default(null),
    }),
    response: emptyResponseSchema,
  },
  verifySignIn: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchanges `email` and `code`, or `linkToken`, for a bearer token',
    access: 'public',
    body: verificationInputSchema,
    response: z.object({ token: z.string(), user: profileSchema.nullable(), referral: referralSchema }),
  },
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Creates the account for a verified address; the bearer token stays valid',
    access: 'session',
    body: z.object({
      nickname: nicknameInputSchema,
      birthDate: dateInputSchema,
      acceptedTerms: confirmationInputSchema,
      inviteCode: inviteCodeInputSchema,
    }),
    response: profileSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'Revokes the bearer token and its push token',
    access: 'session',
    allowsSuspended: true,
    response: emptyResponseSchema,
  },
});
