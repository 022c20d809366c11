import { ApiError } from '@cheerline/shared/api';
import type { FillReceipt } from '@cheerline/shared/api/endpoints/fills';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { enablePlanReuse } from '../../db/prepared-statements';
import { lockArtists } from '../artists/lock-artists';
import type { RequestLimiter } from '../auth/request-limiter';
import { addToGauges } from '../gauge/add-to-gauges';
import { applyPointChanges } from '../points/apply-point-changes';
import { addToDailyTotals } from '../ranking/daily-totals';
import { getOpenDay } from '../ranking/open-day';
import {
  authorizeFill,
  decideFills,
  serializeFillKey,
  USER_LOCKED,
  type AuthorizedFill,
  type FillRequest,
} from './decide-fills';
import { findFillRecords, insertFillRecords, type FillRecord } from './fill-records';
import { lockFansByToken, type LockMode } from './lock-fans';

export type FillOutcome = FillReceipt | ApiError | typeof USER_LOCKED;

function isAuthorized(result: ReturnType<typeof authorizeFill>): result is AuthorizedFill {
  return result !== USER_LOCKED && !(result instanceof ApiError);
}

async function writeFills(
  trx: Transaction,
  fills: (AuthorizedFill & { balanceAfter: number })[],
  now: Date,
): Promise<FillRecord[]> {
  if (fills.length === 0) return [];
  const dayKey = await getOpenDay(trx, now);

  await applyPointChanges(
    trx,
    fills.map(({ userId, amount, artistId }) => ({ userId, delta: -amount, kind: 'fill', refId: artistId })),
    { now, dayKey },
  );
  // Daily totals come first, because a completed round records the rank that includes its final fill.
  await addToDailyTotals(trx, fills, dayKey);
  const results = await addToGauges(trx, fills, { now, dayKey });

  const records = results.map(({ contribution: fill, gauge, completedRounds }) => ({
    userId: fill.userId,
    idempotencyKey: fill.idempotencyKey,
    artistId: fill.artistId,
    receipt: { amount: fill.amount, balance: fill.balanceAfter, dayKey, gauge, completedRounds },
  }));
  await insertFillRecords(trx, records, now);
  return records;
}

function readReceipt(fill: AuthorizedFill, record: FillRecord | undefined): FillReceipt | ApiError {
  if (!record?.receipt) return new ApiError(409, 'fillCancelled');
  const isSameFill = record.artistId === fill.artistId && record.receipt.amount === fill.amount;
  return isSameFill ? record.receipt : new ApiError(409, 'idempotencyKeyReused');
}

/** Settles a batch of fills in one transaction, and returns one outcome per request after the commit. */
export function settleFills(
  { db, clock }: AppContext,
  requests: FillRequest[],
  { limiter, lockMode }: { limiter: RequestLimiter; lockMode: LockMode },
): Promise<FillOutcome[]> {
  return db.transaction().execute(async (trx) => {
    await enablePlanReuse(trx);
    const sessions = await lockFansByToken(
      trx,
      requests.map((request) => request.tokenHash),
      { now: clock.now(), lockMode },
    );
    const authorizations = requests.map((request) =>
      authorizeFill(request, sessions.get(request.tokenHash), limiter),
    );
    const fills = authorizations.filter(isAuthorized);

    const storedRecords = await findFillRecords(trx, fills);
    const artists = await lockArtists(trx, [...new Set(fills.map((fill) => fill.artistId))]);
    const activeArtistIds = new Set(
      artists.filter((artist) => artist.status === 'active').map((artist) => artist.id),
    );

    const { acceptedFills, errorByFill } = decideFills(
      fills,
      storedRecords.map(serializeFillKey),
      activeArtistIds,
    );
    const newRecords = await writeFills(trx, acceptedFills, clock.now());

    const recordByKey = new Map(
      [...storedRecords, ...newRecords].map((record) => [serializeFillKey(record), record]),
    );
    return authorizations.map((fill) =>
      isAuthorized(fill)
        ? (errorByFill.get(fill) ?? readReceipt(fill, recordByKey.get(serializeFillKey(fill))))
        : fill,
    );
  });
}
