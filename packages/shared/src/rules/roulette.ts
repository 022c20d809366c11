import { FREE_SPINS_PER_DAY, ROULETTE_PRIZES } from './missions';

export const ROULETTE_ROLL_COUNT = 100;
export const MIN_ROULETTE_PRIZE = Math.min(...ROULETTE_PRIZES.map((prize) => prize.points));
export const MAX_ROULETTE_PRIZE = Math.max(...ROULETTE_PRIZES.map((prize) => prize.points));

/** Maps a uniform integer `roll` in `[0, ROULETTE_ROLL_COUNT)` to a prize in points. */
export function selectRoulettePrize(roll: number): number {
  let cumulativePercent = 0;
  for (const { points, percent } of ROULETTE_PRIZES) {
    cumulativePercent += percent;
    if (roll < cumulativePercent) return points;
  }
  throw new RangeError(`roll must be less than ${ROULETTE_ROLL_COUNT}, received ${roll}`);
}

export function countAvailableSpins({
  spinsUsed,
  extraSpins,
}: {
  spinsUsed: number;
  extraSpins: number;
}): number {
  return FREE_SPINS_PER_DAY + extraSpins - spinsUsed;
}
