import { getDayEnd, type DayKey } from '@cheerline/shared/rules/calendar';
import { useServerClockStore } from '@/lib/stores/server-clock';

export function useDayKey(): DayKey {
  return useServerClockStore((clock) => clock.dayKey);
}

/** Returns the time until midnight KST as `H:MM:SS`. The caller renders every second, so keep it small. */
export function useMidnightCountdown(): string {
  const totalSeconds = useServerClockStore(({ now, dayKey }) =>
    Math.floor((getDayEnd(dayKey).getTime() - now.getTime()) / 1000),
  );
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${seconds}`;
}
