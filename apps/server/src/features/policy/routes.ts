import type { policyEndpoints } from '@cheerline/shared/api/endpoints/policy';
import type { AppContext } from '../../context';
import type { Handlers } from '../../http/handlers';
import { listDecisions, listOperatorActions } from '../operator-log/list';
import { acceptTerms, getLegalDocument } from './legal-documents';
import { getPolicy, getPublicTotals } from './policy';

export function createPolicyHandlers(context: AppContext): Handlers<typeof policyEndpoints> {
  return {
    getPolicy: () => getPolicy(context),
    getPublicTotals: () => getPublicTotals(context.db),
    getLegalDocument: ({ params }) => getLegalDocument(context.settings, params.name),
    acceptTerms: ({ user, body }) => acceptTerms(context, user.id, body.version),
    listDecisions: ({ query, language }) => listDecisions(context.db, query, language),
    listOperatorActions: ({ query, language }) => listOperatorActions(context.db, query, language),
  };
}
