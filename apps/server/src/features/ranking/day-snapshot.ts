import { addDays, type DayKey } from '@cheerline/shared/rules/calendar';
import { rankFandom, sortFandoms, type BonusMinimum, type FandomDay } from '@cheerline/shared/rules/ranking';
import type { Database } from '../../db/database';
import { getBonusMinimum } from './bonus-minimum';
import { findLastClosedDay } from './open-day';

export interface FandomTotals {
  artistId: string;
  name: string;
  imageUrl: string | null;
  points: number;
  fanCount: number;
}

/** Everything that decides the ranks and bonuses of an unclosed day. */
export interface DaySnapshot {
  dayKey: DayKey;
  /** Active artists that have points, best first. */
  fandoms: FandomTotals[];
  previousRankByArtist: Map<string, number | null>;
  minimum: BonusMinimum | null;
}

function selectDayRows(db: Database, dayKey: DayKey) {
  return db
    .selectFrom('dailyFandoms')
    .innerJoin('artists', 'artists.id', 'artistId')
    .select(['artistId', 'name', 'imageUrl', 'points', 'dailyFandoms.fanCount'])
    .where('dayKey', '=', dayKey);
}

function selectFandomTotals(db: Database, dayKey: DayKey) {
  return selectDayRows(db, dayKey).where('status', '=', 'active');
}

/** Returns the stored ranks of a closed day, or the ranks that an unclosed day would close with. */
async function listRanks(db: Database, dayKey: DayKey): Promise<{ artistId: string; rank: number | null }[]> {
  const lastClosedDay = await findLastClosedDay(db);
  if (lastClosedDay !== null && dayKey <= lastClosedDay)
    return db.selectFrom('dailyFandoms').select(['artistId', 'rank']).where('dayKey', '=', dayKey).execute();
  const fandoms = sortFandoms(await selectFandomTotals(db, dayKey).execute());
  return fandoms.map((fandom) => rankFandom(fandoms, fandom));
}

export async function loadDaySnapshot(db: Database, dayKey: DayKey): Promise<DaySnapshot> {
  const previousRanks = await listRanks(db, addDays(dayKey, -1));
  return {
    dayKey,
    previousRankByArtist: new Map(previousRanks.map(({ artistId, rank }) => [artistId, rank])),
    minimum: await getBonusMinimum(db, dayKey),
    fandoms: sortFandoms(await selectFandomTotals(db, dayKey).execute()),
  };
}

/** Returns `snapshot` with the rows that were written by `firstTransactionId` or a later transaction. */
export async function reloadChangedFandoms(
  db: Database,
  snapshot: DaySnapshot,
  firstTransactionId: string,
): Promise<DaySnapshot> {
  const changedRows = await selectDayRows(db, snapshot.dayKey)
    .select('status')
    .where('lastTransactionId', '>=', firstTransactionId)
    .execute();
  if (changedRows.length === 0) return snapshot;

  const changedArtistIds = new Set(changedRows.map((row) => row.artistId));
  const unchangedFandoms = snapshot.fandoms.filter((fandom) => !changedArtistIds.has(fandom.artistId));
  const activeRows = changedRows.filter((row) => row.status === 'active');
  return { ...snapshot, fandoms: sortFandoms([...unchangedFandoms, ...activeRows]) };
}

export function toFandomDay(
  snapshot: DaySnapshot,
  { artistId, points, fanCount }: Pick<FandomTotals, 'artistId' | 'points' | 'fanCount'>,
): FandomDay {
  return { points, fanCount, previousRank: snapshot.previousRankByArtist.get(artistId) ?? null };
}
