export const ATTENDANCE_POINTS = 10;
export const STREAK_LENGTH = 7;
export const STREAK_BONUS_POINTS = 50;

/** Returns the stamps that carry into today. `yesterdayStreak` is 0 when yesterday was missed. */
export function calculateCarriedStreak(yesterdayStreak: number): number {
  return yesterdayStreak % STREAK_LENGTH;
}

export function calculateStreakBonus(streak: number): number {
  return streak === STREAK_LENGTH ? STREAK_BONUS_POINTS : 0;
}
