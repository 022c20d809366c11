import type { moderationEndpoints, PhotoDecision } from '@cheerline/shared/api/endpoints/moderation';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { resetNickname, restoreAccount, suspendAccount } from './account-decisions';
import { getModeratedAccount, searchAccounts } from './accounts';
import { decidePhoto } from './photo-decisions';
import { listHiddenPhotos, listReportedPhotos } from './photo-queues';

type ModerationHandlers = Handlers<typeof moderationEndpoints>;

export function createModerationHandlers(context: AppContext): ModerationHandlers {
  function createDecisionHandler(action: PhotoDecision) {
    return async ({ user, params }: Parameters<ModerationHandlers[PhotoDecision]>[0]) => {
      await decidePhoto(context, { operatorId: user.id, photoId: params.id, action });
      return {};
    };
  }

  return {
    listReportedPhotos: ({ query }) => listReportedPhotos(context.db, query),
    listHiddenPhotos: ({ query }) => listHiddenPhotos(context.db, query),
    hidePhoto: createDecisionHandler('hidePhoto'),
    dismissPhotoReports: createDecisionHandler('dismissPhotoReports'),
    restorePhoto: createDecisionHandler('restorePhoto'),
    searchAccounts: ({ query }) => searchAccounts(context, query),
    getModeratedAccount: ({ params }) => getModeratedAccount(context.db, params.id),
    suspendAccount: ({ user, params, body }) =>
      suspendAccount(context, { operatorId: user.id, userId: params.id, ...body }),
    restoreAccount: ({ user, params }) => restoreAccount(context, { operatorId: user.id, userId: params.id }),
    resetNickname: ({ user, params, body }) =>
      resetNickname(context, { operatorId: user.id, userId: params.id, ...body }),
  };
}
