import { ApiError, createFieldError, endpoints } from '@cheerline/shared/api';
import { findAccessError } from '../auth/access';
import type { RequestLimiter } from '../auth/request-limiter';
import type { FillKey } from './fill-records';
import type { FillSession, LockedFan } from './lock-fans';

export interface FillRequest {
  tokenHash: string;
  idempotencyKey: string;
  artistId: string;
  amount: number;
}

export interface AuthorizedFill extends FillKey {
  fan: LockedFan;
  artistId: string;
  amount: number;
  kind: 'fan';
}

/** The request must be settled again in a lane that waits for the user's row lock. */
export const USER_LOCKED = Symbol('userLocked');

export function serializeFillKey({ userId, idempotencyKey }: FillKey): string {
  return `${userId}:${idempotencyKey}`;
}

export function authorizeFill(
  { idempotencyKey, artistId, amount }: FillRequest,
  session: FillSession | undefined,
  limiter: RequestLimiter,
): AuthorizedFill | ApiError | typeof USER_LOCKED {
  if (session?.isSkipped) return USER_LOCKED;
  const fan = session?.user;
  const accessError = findAccessError(endpoints.fillGauge, session ?? null);
  if (accessError || !fan) return accessError ?? new ApiError(401, 'unauthorized');
  return limiter.consume(fan.id) ?? { fan, userId: fan.id, idempotencyKey, artistId, amount, kind: 'fan' };
}

function findRuleError(fill: AuthorizedFill, balance: number, activeArtistIds: Set<string>): ApiError | null {
  if (fill.fan.artistId === null) return new ApiError(409, 'artistRequired');
  if (fill.fan.artistId !== fill.artistId) return new ApiError(403, 'notOwnArtist');
  if (!activeArtistIds.has(fill.artistId)) return new ApiError(409, 'artistHidden');
  if (fill.amount > balance)
    return createFieldError(422, 'amount', 'insufficientBalance', { max: Math.max(0, balance) });
  return null;
}

/**
 * Applies the fill rules in arrival order, carrying each fan's balance forward.
 * A fill whose key is already used is neither accepted nor rejected; it is answered from that key's record.
 */
export function decideFills(
  fills: AuthorizedFill[],
  storedKeys: Iterable<string>,
  activeArtistIds: Set<string>,
) {
  const usedKeys = new Set(storedKeys);
  const balanceByUser = new Map<string, number>();
  const acceptedFills: (AuthorizedFill & { balanceAfter: number })[] = [];
  const errorByFill = new Map<AuthorizedFill, ApiError>();

  for (const fill of fills) {
    const key = serializeFillKey(fill);
    if (usedKeys.has(key)) continue;

    const balance = balanceByUser.get(fill.userId) ?? fill.fan.points;
    const error = findRuleError(fill, balance, activeArtistIds);
    if (error) {
      errorByFill.set(fill, error);
      continue;
    }
    usedKeys.add(key);
    balanceByUser.set(fill.userId, balance - fill.amount);
    acceptedFills.push({ ...fill, balanceAfter: balance - fill.amount });
  }
  return { acceptedFills, errorByFill };
}
