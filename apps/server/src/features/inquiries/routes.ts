import type { inquiryEndpoints } from '@cheerline/shared/api/endpoints/inquiries';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { getOwnInquiry, listOwnInquiries, sendInquiry } from './inquiries';
import { getInquiryReview, listInquiryReviews, replyToInquiry } from './replies';

export function createInquiryHandlers(context: AppContext): Handlers<typeof inquiryEndpoints> {
  return {
    sendInquiry: ({ user, body }) => sendInquiry(context, user.id, body),
    listOwnInquiries: ({ user, query }) => listOwnInquiries(context.db, user.id, query),
    getOwnInquiry: ({ user, params }) => getOwnInquiry(context.db, user.id, params.id),
    listInquiryReviews: ({ query }) => listInquiryReviews(context.db, query),
    getInquiryReview: ({ params }) => getInquiryReview(context.db, params.id),
    replyToInquiry: async ({ user, params, body }) => {
      await replyToInquiry(context, { operatorId: user.id, inquiryId: params.id, ...body });
      return {};
    },
  };
}
