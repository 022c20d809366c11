import type { RankingEntry, RankingPage, RankingQuery } from '@cheerline/shared/api/endpoints/ranking';
import { idSchema, type Page } from '@cheerline/shared/api/schemas';
import type { DayKey } from '@cheerline/shared/rules/calendar';
import { compareFandoms, countLeadingItems, rankFandom } from '@cheerline/shared/rules/ranking';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { decodeCursor, toPage } from '../../db/pagination';
import { getClosedDay } from './close-reports';
import { toFandomDay, type DaySnapshot, type FandomTotals } from './day-snapshot';
import { getLiveRanking } from './live-ranking';
import { getUnclosedDays } from './open-day';

type PageContent = Omit<RankingPage, 'dayKey' | 'final' | 'phase'>;

// An unclosed day pages by points, which only grow, so no row repeats. A closed day pages by its rank index.
const cursorSchema = z.object({ rank: z.int32(), points: z.int(), artistId: idSchema });

function toEntryPage(entries: RankingEntry[], limit: number): Page<RankingEntry> {
  return toPage(entries, limit, ({ rank, points, artistId }) => ({ rank, points, artistId }));
}

function readSnapshotPage(
  snapshot: DaySnapshot,
  { cursor, offset, limit, pinnedArtistId }: RankingQuery,
): PageContent {
  const { fandoms, minimum } = snapshot;
  function toEntry(fandom: FandomTotals): RankingEntry {
    return { ...rankFandom(fandoms, fandom), ...toFandomDay(snapshot, fandom), rankBonusGiven: false };
  }

  const lastKey = decodeCursor(cursor, cursorSchema);
  const cursorIndex = lastKey
    ? countLeadingItems(fandoms, (fandom) => compareFandoms(fandom, lastKey) <= 0)
    : 0;
  const startIndex = cursorIndex + offset;
  const pinnedFandom = pinnedArtistId && fandoms.find((fandom) => fandom.artistId === pinnedArtistId);
  return {
    ...toEntryPage(fandoms.slice(startIndex, startIndex + limit + 1).map(toEntry), limit),
    fandomCount: fandoms.length,
    pinnedEntry: pinnedFandom ? toEntry(pinnedFandom) : null,
    minimum,
  };
}

async function readClosedPage(
  db: Database,
  dayKey: DayKey,
  { cursor, offset, limit, pinnedArtistId }: RankingQuery,
): Promise<PageContent> {
  const entries = db
    .selectFrom('dailyFandoms')
    .innerJoin('artists', 'artists.id', 'artistId')
    .select([
      'artistId',
      'name',
      'imageUrl',
      'points',
      'dailyFandoms.fanCount',
      'rank',
      'previousRank',
      'rankBonusGiven',
    ])
    .where('dayKey', '=', dayKey)
    .where('rank', 'is not', null)
    .$narrowType<{ rank: number }>();

  const lastKey = decodeCursor(cursor, cursorSchema);
  const remainingEntries = lastKey
    ? entries.where((eb) =>
        eb(eb.refTuple('rank', 'artistId'), '>', eb.tuple(lastKey.rank, lastKey.artistId)),
      )
    : entries;
  const rows = await remainingEntries
    .orderBy('rank')
    .orderBy('artistId')
    .offset(offset)
    .limit(limit + 1)
    .execute();
  const pinnedEntry =
    pinnedArtistId && (await entries.where('artistId', '=', pinnedArtistId).executeTakeFirst());
  return {
    ...toEntryPage(rows, limit),
    pinnedEntry: pinnedEntry || null,
    ...(await getClosedDay(db, dayKey)),
  };
}

export async function getRankingPage({ db, clock }: AppContext, query: RankingQuery): Promise<RankingPage> {
  const { firstUnclosedDay, openDay } = await getUnclosedDays(db, clock.now());
  const dayKey = query.dayKey ?? openDay;

  if (dayKey < firstUnclosedDay) {
    return { dayKey, final: true, phase: 'closed', ...(await readClosedPage(db, dayKey, query)) };
  }
  if (dayKey <= openDay) {
    const snapshot = await getLiveRanking(db, dayKey, firstUnclosedDay);
    const phase = dayKey === openDay ? 'open' : 'counting';
    return { dayKey, final: false, phase, ...readSnapshotPage(snapshot, query) };
  }
  return {
    dayKey,
    final: false,
    phase: 'upcoming',
    items: [],
    nextCursor: null,
    fandomCount: 0,
    pinnedEntry: null,
    minimum: null,
  };
}
