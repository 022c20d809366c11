import type { accountEndpoints } from '@cheerline/shared/api/endpoints/account';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { deleteAccount } from './delete-account';
import { findInviterArtist, getInviteCount } from './invites';
import { requestPhoneCode, verifyPhoneNumber } from './phone-verification';
import { getAccountSettings, updateAccountSettings } from './settings';
import { updateProfile } from './update-profile';

export function createAccountHandlers(context: AppContext): Handlers<typeof accountEndpoints> {
  const { db } = context;
  return {
    updateProfile: ({ user, body }) => updateProfile(context, user.id, body),
    getAccountSettings: ({ user }) => getAccountSettings(db, user.id),
    updateAccountSettings: ({ user, body }) => updateAccountSettings(db, user.id, body),
    requestPhoneCode: async ({ user, body, language }) => ({
      phoneNumber: await requestPhoneCode(context, {
        userId: user.id,
        typedNumber: body.phoneNumber,
        language,
      }),
    }),
    verifyPhoneNumber: ({ user, body }) => verifyPhoneNumber(context, user.id, body.code),
    removePhoneNumber: ({ user }) => updateAccountSettings(db, user.id, { phoneNumber: null }),
    getInviteCount: async ({ user }) => ({ inviteCount: await getInviteCount(db, user.id) }),
    getInvite: async ({ params }) => ({ artist: await findInviterArtist(db, params.code) }),
    deleteAccount: async ({ user }) => {
      await deleteAccount(context, user.id);
      return {};
    },
  };
}
