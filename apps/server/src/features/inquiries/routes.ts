import type { inquiryEndpoints } from '@cheerline/shared/api/endpoints/inquiries';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';

export const createInquiryHandlers: (context: AppContext) => Handlers<typeof inquiryEndpoints> = () => ({});
