import { FORECAST_DAYS } from './campaigns';
import type { GaugeProgress } from './gauge';
import { estimateDaysToFinish } from './pace';

/** Returns null unless `dailyPace` completes the open round within `FORECAST_DAYS`. */
export function forecastWins(gauge: GaugeProgress, nextTarget: number, dailyPace: number) {
  const daysToFinish = estimateDaysToFinish(gauge, dailyPace);
  const overflow = gauge.filled + dailyPace * FORECAST_DAYS - gauge.target;
  if (daysToFinish === null || overflow < 0) return null;
  return { daysToFinish, adCount: 1 + Math.floor(overflow / nextTarget) };
}
