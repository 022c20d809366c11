import { crc32 } from 'node:zlib';
import { RANK_BONUS_POINTS } from '@cheerline/shared/rules/bonuses';
import { DEFAULT_GAUGE_TARGET } from '@cheerline/shared/rules/gauge';
import type { CreatedFan } from '../create-fans';
import type { SeedFandom, SeedState } from './state';

/** The sample fandom's rank on each day, ending with today. It rose yesterday and is rising again. */
export const SAMPLE_RANKS = [5, 4, 4, 6, 3, 3, 5, 2, 1, 3, 4, 4, 6, 5, 3];

const SAMPLE_FAN_DAILY_FILL = 200;
// Both are less than the sample fan's balance, so that one fill completes the round and gains a rank.
const SAMPLE_GAUGE_REMAINDER = 800;
const SAMPLE_POINTS_TO_NEXT_RANK = 820;
const SAMPLE_OPEN_ROUND = 2;

export interface PlannedFill {
  fan: CreatedFan;
  artistId: string;
  amount: number;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns a repeatable multiple of 5 within 20% of `amount`. */
function varyAmount(amount: number, seed: string): number {
  return 5 * Math.ceil((amount * (0.8 + (crc32(seed) % 401) / 1000)) / 5);
}

/** Returns one fill per fan. The amounts sum to exactly `points`. */
function splitAmongFans({ artistId, fans }: SeedFandom, points: number, dayIndex: number): PlannedFill[] {
  let remainingPoints = points;
  return fans.map((fan, fanIndex) => {
    const remainingFanCount = fans.length - fanIndex;
    const amount =
      remainingFanCount === 1
        ? remainingPoints
        : varyAmount(remainingPoints / remainingFanCount, `${dayIndex} ${fan.nickname}`);
    remainingPoints -= amount;
    return { fan, artistId, amount };
  });
}

function getRivalPoints({ name, dailyPoints }: SeedFandom, dayIndex: number): number {
  return varyAmount(dailyPoints, `${name} ${dayIndex}`);
}

/** Returns the sample fandom's points per day. Its one day in first place tops up the gauge. */
function planSamplePoints(rivals: SeedFandom[]): number[] {
  const pointsByDay = SAMPLE_RANKS.map((rank, dayIndex) => {
    if (rank === 1) return 0;
    const rivalPoints = rivals
      .map((rival) => getRivalPoints(rival, dayIndex))
      .sort((first, second) => second - first);
    return Math.max(rivalPoints[rank - 2]! - SAMPLE_POINTS_TO_NEXT_RANK, rivalPoints[rank - 1]!);
  });
  const closedRanks = SAMPLE_RANKS.slice(0, -1);
  const bonusCount = closedRanks.filter((rank, dayIndex) => rank < (closedRanks[dayIndex - 1] ?? 0)).length;
  const fanPoints =
    SAMPLE_OPEN_ROUND * DEFAULT_GAUGE_TARGET - SAMPLE_GAUGE_REMAINDER - bonusCount * RANK_BONUS_POINTS;
  return pointsByDay.with(SAMPLE_RANKS.indexOf(1), fanPoints - sumValues(pointsByDay));
}

/** Returns the fills of each day, oldest first and ending with today. */
export function planFillsByDay({ fandoms, sampleFan, sampleFandom }: SeedState): PlannedFill[][] {
  const rivals = fandoms.filter((fandom) => fandom !== sampleFandom);
  return planSamplePoints(rivals).map((samplePoints, dayIndex) => {
    const isToday = dayIndex === SAMPLE_RANKS.length - 1;
    const sampleFanAmount = isToday ? 0 : SAMPLE_FAN_DAILY_FILL;
    return [
      ...rivals.flatMap((rival) => splitAmongFans(rival, getRivalPoints(rival, dayIndex), dayIndex)),
      ...splitAmongFans(sampleFandom, samplePoints - sampleFanAmount, dayIndex),
      { fan: sampleFan, artistId: sampleFandom.artistId, amount: sampleFanAmount },
    ].filter((fill) => fill.amount > 0);
  });
}
