import type { noticeEndpoints } from '@cheerline/shared/api/endpoints/notices';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createNoticeHandlers: (context: AppContext) => Handlers<typeof noticeEndpoints> = () => ({});
