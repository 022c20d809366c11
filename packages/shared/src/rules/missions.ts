export const FORTUNE_POINTS = 5;
export const COMPATIBILITY_POINTS = 5;

export const FREE_SPINS_PER_DAY = 1;
export const MAX_EXTRA_SPINS_PER_DAY = 2;
export const ROULETTE_PRIZES = [
  { points: 5, percent: 40 },
  { points: 10, percent: 30 },
  { points: 20, percent: 18 },
  { points: 30, percent: 7 },
  { points: 50, percent: 4 },
  { points: 100, percent: 1 },
] as const;

export const DEFEND_FILL_THRESHOLD = 100;
export const DEFEND_POINTS = 30;

/** In the order in which the app offers them. */
export const MISSION_KINDS = ['attendance', 'fortune', 'compat', 'roulette', 'defend'] as const;
export type MissionKind = (typeof MISSION_KINDS)[number];
export type FixedRewardMissionKind = Exclude<MissionKind, 'roulette'>;
