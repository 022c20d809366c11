import type { noticeEndpoints } from '@cheerline/shared/api/endpoints/notices';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { getNotice, listNotices } from './notices';
import { createNotice, updateNotice } from './publishing';

export function createNoticeHandlers(context: AppContext): Handlers<typeof noticeEndpoints> {
  return {
    listNotices: ({ query }) => listNotices(context.db, query),
    getNotice: ({ params }) => getNotice(context.db, params.id),
    createNotice: ({ user, body }) => createNotice(context, { operatorId: user.id, ...body }),
    updateNotice: ({ user, params, body }) =>
      updateNotice(context, { operatorId: user.id, ...params, ...body }),
  };
}
