import { randomUUID } from 'node:crypto';
import { createFieldError } from '@cheerline/shared/api';
import type { DayKey } from '@cheerline/shared/rules/calendar';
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

/** Creates an artist with round 1 open, and returns its id. */
export async function createArtist(
  trx: Transaction,
  { name, group, debutDate, aliases }: ArtistDetails,
  now: Date,
): Promise<string> {
  const artistId = randomUUID();
  const gaugeId = randomUUID();
  try {
    await trx
      .insertInto('artists')
      .values({
        id: artistId,
        name,
        group,
        debutDate,
        aliases,
        identityKey: buildIdentityKey({ name, group }),
        currentGaugeId: gaugeId,
        createdAt: now,
      })
      .execute();
  } catch (error) {
    throw isConstraintViolation(error, 'artists_identity_unique')
      ? createFieldError(409, 'name', 'artistAlreadyListed')
      : error;
  }
  await openFirstRound(trx, { artistId, gaugeId, now });
  return artistId;
}
