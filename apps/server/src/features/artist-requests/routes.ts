import type { artistRequestEndpoints } from '@cheerline/shared/api/endpoints/artist-requests';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { approveRequest, rejectRequest } from './decisions';
import { getRequestReview, listOwnRequests, listPendingRequests, requestArtist } from './requests';

export function createArtistRequestHandlers(context: AppContext): Handlers<typeof artistRequestEndpoints> {
  return {
    requestArtist: ({ user, body }) => requestArtist(context, user.id, body),
    listOwnArtistRequests: ({ user, query }) => listOwnRequests(context.db, user.id, query),
    listPendingArtistRequests: ({ query }) => listPendingRequests(context.db, query),
    getArtistRequestReview: ({ params }) => getRequestReview(context.db, params.id),
    approveArtistRequest: async ({ user, params, body }) => ({
      artistId: await approveRequest(context, { operatorId: user.id, requestId: params.id, ...body }),
    }),
    rejectArtistRequest: async ({ user, params, body }) => {
      await rejectRequest(context, { operatorId: user.id, requestId: params.id, ...body });
      return {};
    },
  };
}
