import { toDayKey, toMonthKey } from '@cheerline/shared/rules/calendar';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { lockArtists } from '../artists/lock-artists';
import { lockBoard } from './locks';
import { refreshProfileImage } from './profile-image';

/** Records one board's winner for each month from its open month up to, but excluding, `currentMonthKey`. */
async function selectBoardWinners(
  trx: Transaction,
  artistId: string,
  currentMonthKey: string,
): Promise<void> {
  await lockArtists(trx, [artistId]);
  const { openMonthKey } = await lockBoard(trx, artistId);
  if (openMonthKey >= currentMonthKey) return;

  const winners = trx
    .selectFrom('monthlyPickCounts as counts')
    .innerJoin('photos', 'photos.id', 'counts.photoId')
    .distinctOn('counts.monthKey')
    .select(['counts.artistId', 'counts.monthKey', 'photoId', 'pickCount'])
    .where('counts.artistId', '=', artistId)
    .where('counts.monthKey', '>=', openMonthKey)
    .where('counts.monthKey', '<', currentMonthKey)
    .where('photos.status', '=', 'visible')
    .where((eb) => eb('pickCount', '>', 0).or('photos.monthKey', '=', eb.ref('counts.monthKey')))
    .orderBy('counts.monthKey')
    .orderBy('pickCount', 'desc')
    .orderBy('photos.sequence');
  await trx
    .insertInto('monthlyWinners')
    .columns(['artistId', 'monthKey', 'photoId', 'pickCount'])
    .expression(winners)
    .execute();
  await trx
    .updateTable('boards')
    .set({ openMonthKey: currentMonthKey })
    .where('artistId', '=', artistId)
    .execute();
  await refreshProfileImage(trx, artistId);
}

/** Selects the winners of every month that has ended. A hidden artist's board waits until it opens again. */
export async function selectDueMonthlyWinners({ db, clock }: AppContext): Promise<void> {
  const currentMonthKey = toMonthKey(toDayKey(clock.now()));
  const dueBoards = await db
    .selectFrom('boards')
    .innerJoin('artists', 'artists.id', 'boards.artistId')
    .select('artistId')
    .where('openMonthKey', '<', currentMonthKey)
    .where('artists.status', '=', 'active')
    .execute();
  for (const { artistId } of dueBoards)
    await db.transaction().execute((trx) => selectBoardWinners(trx, artistId, currentMonthKey));
}
