import { millisecondsInDay } from 'date-fns/constants';
import { addDays, getDayStart, toDayKey, type DayKey } from './calendar';
import type { GaugeProgress } from './gauge';

export const PACE_WINDOW_DAYS = 7;

/** The window includes today. */
export function getPaceWindowStart(now: Date): DayKey {
  return addDays(toDayKey(now), 1 - PACE_WINDOW_DAYS);
}

/** Returns points per day, averaged over the elapsed part of the window in which the artist was listed. */
export function calculateDailyPace(windowPoints: number, listedAt: Date, now: Date): number {
  const startMs = Math.max(getDayStart(getPaceWindowStart(now)).getTime(), listedAt.getTime());
  // The one-day minimum keeps a new artist's first fill from being extrapolated over a whole day.
  return windowPoints / Math.max(1, (now.getTime() - startMs) / millisecondsInDay);
}

/** Returns null when the window holds no points. */
export function estimateDaysToFinish({ target, filled }: GaugeProgress, dailyPace: number): number | null {
  return dailyPace > 0 ? Math.ceil((target - filled) / dailyPace) : null;
}
