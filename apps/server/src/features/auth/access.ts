import { ApiError } from '@cheerline/shared/api';
import type { Endpoint } from '@cheerline/shared/api/endpoint';
import type { SessionUser } from './sessions';

type Caller = { user: Pick<SessionUser, 'role' | 'suspensionReason'> | null } | null;

/** `caller` is null without a valid session, and `caller.user` is null before sign-up. */
export function findAccessError(endpoint: Endpoint, caller: Caller): ApiError | null {
  if (endpoint.access === 'public') return null;
  if (!caller) return new ApiError(401, 'unauthorized');
  if (endpoint.access === 'session') return null;

  const { user } = caller;
  if (!user) return new ApiError(403, 'signUpRequired');
  if (endpoint.access === 'operator' && user.role !== 'operator') return new ApiError(403, 'operatorOnly');

  const isOpenToSuspended =
    endpoint.access === 'fan' && (endpoint.method === 'GET' || endpoint.allowsSuspended);
  if (user.suspensionReason !== null && !isOpenToSuspended) {
    return new ApiError(403, 'accountSuspended', { reason: user.suspensionReason });
  }
  return null;
}
