import { localize } from '@cheerline/shared/copy';
import type { AppContext } from '../../context';
import { getArtist } from '../artists/artists';
import { recordOperatorAction } from '../operator-log/record';

interface TargetChange {
  operatorId: string;
  reason: string;
}

/** Sets the default target when `artistId` is absent. Repeating the stored values logs nothing. */
export function setGaugeTarget(
  { db, clock }: AppContext,
  {
    operatorId,
    artistId = null,
    target,
    reason,
  }: TargetChange & { artistId?: string | null; target: number },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const summary =
      artistId === null
        ? localize('targets.defaultDecision', { target })
        : localize('targets.artistDecision', { target, name: (await getArtist(trx, artistId)).name });
    const changedRow = await trx
      .insertInto('gaugeTargets')
      .values({ artistId, target, reason })
      .onConflict((conflict) =>
        conflict
          .column('artistId')
          .doUpdateSet({ target, reason })
          .where((eb) =>
            eb('gaugeTargets.target', 'is distinct from', target).or('gaugeTargets.reason', '<>', reason),
          ),
      )
      .returning('target')
      .executeTakeFirst();
    if (!changedRow) return;

    // The new default's reason replaces the reason why an artist returned to the old default.
    if (artistId === null) await trx.deleteFrom('gaugeTargets').where('target', 'is', null).execute();
    await recordOperatorAction(trx, {
      operatorId,
      action: 'setGaugeTarget',
      subjectId: artistId,
      createdAt: clock.now(),
      publicDecision: { artistId, summary, reason },
    });
  });
}

/** The row stays with a null target, so that fans see `reason` beside the coming change. */
export function clearGaugeTarget(
  { db, clock }: AppContext,
  { operatorId, artistId, reason }: TargetChange & { artistId: string },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { name } = await getArtist(trx, artistId);
    const changedRow = await trx
      .updateTable('gaugeTargets')
      .set({ target: null, reason })
      .where('artistId', '=', artistId)
      .where('target', 'is not', null)
      .returning('artistId')
      .executeTakeFirst();
    if (!changedRow) return;

    await recordOperatorAction(trx, {
      operatorId,
      action: 'clearGaugeTarget',
      subjectId: artistId,
      createdAt: clock.now(),
      publicDecision: { artistId, summary: localize('targets.clearDecision', { name }), reason },
    });
  });
}
