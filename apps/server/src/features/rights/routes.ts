import type { rightsEndpoints } from '@cheerline/shared/api/endpoints/rights';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { decideRightsRequest } from './decide-request';
import { fileRightsRequest, requestRightsCode } from './file-request';
import { getRightsRequest, listRightsRequests } from './queue';
import { getPublicSubject, listRemovablePhotos } from './subjects';

export function createRightsHandlers(context: AppContext): Handlers<typeof rightsEndpoints> {
  return {
    getRightsSubject: ({ params }) => getPublicSubject(context.db, params),
    requestRightsCode: async ({ body, request, language }) => {
      await requestRightsCode(context, { ...body, ipAddress: request.ip, language });
      return {};
    },
    fileRightsRequest: ({ body, language }) => fileRightsRequest(context, body, language),
    listRightsRequests: ({ query }) => listRightsRequests(context.db, query),
    getRightsRequest: ({ params }) => getRightsRequest(context.db, params.id),
    listRemovablePhotos: ({ params, query }) => listRemovablePhotos(context.db, params.id, query),
    decideRightsRequest: async ({ user, params, body }) => {
      await decideRightsRequest(context, { operatorId: user.id, requestId: params.id }, body);
      return {};
    },
  };
}
