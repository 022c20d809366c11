import type { DayKey } from '@cheerline/shared/rules/calendar';

/** Deleting an account and rejoining must not repeat that day's rewards. */
export function canEarnPoints(user: { previousDeletionDay: DayKey | null }, dayKey: DayKey): boolean {
  return user.previousDeletionDay !== dayKey;
}
