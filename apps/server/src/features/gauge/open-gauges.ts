import { DEFAULT_GAUGE_TARGET } from '@cheerline/shared/rules/gauge';
import type { Database, Transaction } from '../../db/database';

/** Selects the target of each artist's next round: its own, else the operator's default, else the built-in one. */
function selectNextTargets(db: Database) {
  return db
    .selectFrom('artists')
    .leftJoin('gaugeTargets as ownTarget', 'ownTarget.artistId', 'artists.id')
    .leftJoin('gaugeTargets as defaultTarget', (join) => join.on('defaultTarget.artistId', 'is', null))
    .select((eb) => [
      eb.fn
        .coalesce('ownTarget.target', 'defaultTarget.target', eb.lit<number>(DEFAULT_GAUGE_TARGET))
        .as('nextTarget'),
      eb.fn.coalesce('ownTarget.reason', 'defaultTarget.reason').as('nextTargetReason'),
    ]);
}

export function selectOpenGauges(db: Database) {
  return selectNextTargets(db)
    .innerJoin('gauges', 'gauges.id', 'artists.currentGaugeId')
    .select(['gauges.id', 'gauges.artistId', 'gauges.round', 'gauges.target', 'gauges.filled']);
}

export async function openFirstRound(
  trx: Transaction,
  { artistId, gaugeId, now }: { artistId: string; gaugeId: string; now: Date },
): Promise<void> {
  const { nextTarget } = await selectNextTargets(trx)
    .where('artists.id', '=', artistId)
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('gauges')
    .values({ id: gaugeId, artistId, round: 1, target: nextTarget, openedAt: now })
    .execute();
}
