export const RANK_HISTORY_DAY_COUNT = 30;
export const BONUS_COST_DAY_COUNT = 30;
export const LATE_CLOSE_THRESHOLD_MINUTES = 5;

/** What a fandom must reach in a day for the rank bonus. A field of 0 sets no requirement. */
export interface BonusMinimum {
  fanCount: number;
  points: number;
}

export const MAX_BONUS_MINIMUM: BonusMinimum = { fanCount: 1_000_000, points: 1_000_000_000 };

/** `eligible`, or the reason why a fandom gets no rank bonus. */
export const BONUS_STATUSES = ['eligible', 'noRise', 'belowMinimum', 'new', 'noPoints', 'wasFirst'] as const;
export type BonusStatus = (typeof BONUS_STATUSES)[number];

/** One fandom's fills on one day, and its final rank on the day before. */
export interface FandomDay {
  points: number;
  fanCount: number;
  previousRank: number | null;
}

interface RankingKey {
  artistId: string;
  points: number;
}

/** Every fandom that has points, in the order of `compareFandoms`. */
type SortedFandoms = readonly { points: number }[];

export interface BonusProjection extends FandomDay {
  rank: number | null;
  status: BonusStatus;
  /** Null when no rank can earn the bonus today, because `previousRank` is 1 or null. */
  goal: {
    /** The worst rank that earns the bonus. */
    rank: number;
    /** The fewest additional points that reach both that rank and the minimum. */
    pointsNeeded: number;
    fansNeeded: number;
    /** The lead over the fandom that would end the bonus by overtaking; 0 when level or behind. */
    margin: number;
  } | null;
  /** The smallest fill that improves the rank. Null in first place and without a rank. */
  nextRank: { rank: number; pointsNeeded: number } | null;
}

/** Orders by points, then by id, so that tied fandoms keep one order on every read. */
export function compareFandoms(first: RankingKey, second: RankingKey): number {
  if (first.points !== second.points) return second.points - first.points;
  if (first.artistId === second.artistId) return 0;
  return first.artistId < second.artistId ? -1 : 1;
}

/** Counts by binary search, so every item that satisfies `predicate` must precede the others. */
export function countLeadingItems<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(items[middleIndex]!)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Equal points share a rank (1, 1, 3). `points` must be positive. */
function calculateRank(fandoms: SortedFandoms, points: number): number {
  return 1 + countLeadingItems(fandoms, (fandom) => fandom.points > points);
}

export function decideBonusStatus(
  { rank, previousRank, points, fanCount }: FandomDay & { rank: number | null },
  minimum: BonusMinimum | null,
): BonusStatus {
  if (previousRank === 1) return 'wasFirst';
  if (rank === null) return 'noPoints';
  if (previousRank === null) return 'new';
  if (rank >= previousRank) return 'noRise';
  if (minimum && (points < minimum.points || fanCount < minimum.fanCount)) return 'belowMinimum';
  return 'eligible';
}

/** Returns the fandoms that have points, best first. */
export function sortFandoms<Fandom extends RankingKey>(fandoms: readonly Fandom[]): Fandom[] {
  return fandoms.filter((fandom) => fandom.points > 0).sort(compareFandoms);
}

/** Adds the rank to `fandom`, which must be an element of `fandoms`. */
export function rankFandom<Fandom extends RankingKey>(fandoms: SortedFandoms, fandom: Fandom) {
  return { ...fandom, rank: calculateRank(fandoms, fandom.points) };
}

/** Returns the points of the `position`-th best other fandom, or 0 when there are fewer. */
function getRivalPoints(fandoms: SortedFandoms, ownPoints: number, position: number): number {
  const isOwnRowSkipped = ownPoints > 0 && calculateRank(fandoms, ownPoints) <= position;
  return fandoms[isOwnRowSkipped ? position : position - 1]?.points ?? 0;
}

function findNextRank(fandoms: SortedFandoms, points: number): BonusProjection['nextRank'] {
  const fandomAhead = points > 0 ? fandoms[calculateRank(fandoms, points) - 2] : undefined;
  if (!fandomAhead) return null;
  return { rank: calculateRank(fandoms, fandomAhead.points), pointsNeeded: fandomAhead.points - points };
}

/**
 * Returns what the close would decide for `own` if the day ended now, after an optional `fill`.
 * `fandoms` includes `own` as it is before that fill, unless it has no points.
 */
export function projectBonus(
  { fandoms, minimum }: { fandoms: SortedFandoms; minimum: BonusMinimum | null },
  own: FandomDay,
  fill = { points: 0, fanCount: 0 },
): BonusProjection {
  const { previousRank } = own;
  const points = own.points + fill.points;
  const fanCount = own.fanCount + fill.fanCount;
  const day = { points, fanCount, previousRank, rank: points > 0 ? calculateRank(fandoms, points) : null };
  const projection = {
    ...day,
    status: decideBonusStatus(day, minimum),
    nextRank: findNextRank(fandoms, points),
  };
  if (previousRank === null || previousRank === 1) return { ...projection, goal: null };

  // A tie shares the better rank, so matching the rival's points is enough.
  const rivalPoints = getRivalPoints(fandoms, own.points, previousRank - 1);
  const requiredPoints = Math.max(1, rivalPoints, minimum?.points ?? 0);
  const goal = {
    rank: previousRank - 1,
    pointsNeeded: Math.max(0, requiredPoints - points),
    fansNeeded: Math.max(0, (minimum?.fanCount ?? 0) - fanCount),
    margin: Math.max(0, points - rivalPoints),
  };
  return { ...projection, goal };
}
