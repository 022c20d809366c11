import type { authEndpoints } from '@cheerline/shared/api/endpoints/auth';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { deleteSession } from './sessions';
import { requestSignIn, verifySignIn } from './sign-in';
import { signUp } from './sign-up';

export function createAuthHandlers(context: AppContext): Handlers<typeof authEndpoints> {
  return {
    requestSignIn: async ({ body, language }) => {
      await requestSignIn(context, body, language);
      return {};
    },
    verifySignIn: ({ body }) => verifySignIn(context, body),
    signUp: ({ session, body, language }) => signUp(context, session, { ...body, language }),
    signOut: async ({ session }) => {
      await deleteSession(context.db, session);
      return {};
    },
  };
}
