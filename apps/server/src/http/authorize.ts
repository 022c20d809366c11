import type { Endpoint } from '@cheerline/shared/api/endpoint';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../context';
import { findAccessError } from '../features/auth/access';
import { hashToken } from '../features/auth/hashing';
import type { RequestLimiters } from '../features/auth/request-limiter';
import { findSession, type Session, type SessionUser } from '../features/auth/sessions';

export interface RequestIdentity {
  /** Set alone, for an endpoint that defers authentication. */
  tokenHash?: string;
  session?: Session | null;
  user?: SessionUser | null;
}

const BEARER_HEADER = /^Bearer +(\S+)$/i;

/** Identifies the caller, then applies the request rate limit and the endpoint's declared access. */
export async function authorizeRequest(
  context: AppContext,
  limiters: RequestLimiters,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<RequestIdentity> {
  const token = BEARER_HEADER.exec(request.headers.authorization ?? '')?.[1];
  if (token !== undefined && endpoint.defersAuthentication) {
    // The account is not known yet. Limiting by token keeps one client from filling a queue.
    const tokenHash = hashToken(token);
    const rateLimitError = limiters.account.consume(tokenHash);
    if (rateLimitError) throw rateLimitError;
    return { tokenHash };
  }

  const session = token === undefined ? null : await findSession(context, token);
  const user = session?.user ?? null;
  const error =
    (user ? limiters.account.consume(user.id) : limiters.signedOut.consume(request.ip)) ??
    findAccessError(endpoint, session);
  if (error) throw error;
  return { session, user };
}
