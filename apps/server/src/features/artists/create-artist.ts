import { randomUUID } from 'node:crypto';
import { createFieldError } from '@cheerline/shared/api';
import { toNameFragments } from '@cheerline/shared/rules/artist-search';
import type { DayKey } from '@cheerline/shared/rules/calendar';
import { toNameKey } from '@cheerline/shared/rules/impersonation';
import { foldCaseAndWidth } from '@cheerline/shared/rules/text';
import type { Transaction } from '../../db/database';
import { isConstraintViolation } from '../../db/errors';
import { openFirstRound } from '../gauge/open-gauges';

/** Keeps the key within PostgreSQL's B-tree entry size. */
const MAX_IDENTITY_KEY_LENGTH = 200;

export interface ArtistDetails {
  name: string;
  group: string | null;
  debutDate: DayKey;
  aliases?: string[];
}

export function buildIdentityKey({ name, group }: Pick<ArtistDetails, 'name' | 'group'>): string {
  return [name, group ?? '']
    .map((part) => foldCaseAndWidth(part).replace(/\s/g, ''))
    .join(' ')
    .slice(0, MAX_IDENTITY_KEY_LENGTH);
}

/** Returns the `artists` columns for `details`, including the keys that are derived from them. */
export function buildDetailColumns({ name, group, debutDate, aliases = [] }: ArtistDetails) {
  const names = [name, group, ...aliases].filter((value) => value !== null);
  return {
    name,
    group,
    debutDate,
    aliases,
    identityKey: buildIdentityKey({ name, group }),
    nameKeys: names.map(toNameKey),
    nameFragments: names.flatMap(toNameFragments),
  };
}

/** Rethrows `error`, as a field error when another artist has the same name, group and debut date. */
export function rethrowIdentityConflict(error: unknown): never {
  throw isConstraintViolation(error, 'artists_identity_unique')
    ? createFieldError(409, 'name', 'artistAlreadyListed')
    : error;
}

/** Creates an artist with round 1 open, and returns its id. */
export async function createArtist(trx: Transaction, details: ArtistDetails, now: Date): Promise<string> {
  const artistId = randomUUID();
  const gaugeId = randomUUID();
  await trx
    .insertInto('artists')
    .values({ ...buildDetailColumns(details), id: artistId, currentGaugeId: gaugeId, createdAt: now })
    .execute()
    .catch(rethrowIdentityConflict);
  await openFirstRound(trx, { artistId, gaugeId, now });
  return artistId;
}
