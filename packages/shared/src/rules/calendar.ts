import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date formatted as `YYYY-MM-DD`. String order equals chronological order. */
export type DayKey = string;

const KST_OFFSET = '+09:00';
const KST_OFFSET_MS = getTimezoneOffset(KST_OFFSET);

export function toDayKey(instant: Date): DayKey {
  // `formatInTimeZone` is one hour off inside the host's daylight-saving gap; UTC arithmetic is not.
  return new Date(instant.getTime() + KST_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns 00:00 KST of `dayKey`. */
export function getDayStart(dayKey: DayKey): Date {
  return new Date(`${dayKey}T00:00:00${KST_OFFSET}`);
}

/** Returns 24:00 KST of `dayKey`, the first instant of the next day. */
export function getDayEnd(dayKey: DayKey): Date {
  return getDayStart(addDays(dayKey, 1));
}

export function addDays(dayKey: DayKey, dayCount: number): DayKey {
  return toDayKey(new Date(getDayStart(dayKey).getTime() + dayCount * millisecondsInDay));
}

export function countDaysBetween(earlier: DayKey, later: DayKey): number {
  return (getDayStart(later).getTime() - getDayStart(earlier).getTime()) / millisecondsInDay;
}

export function toMonthKey(dayKey: DayKey): string {
  return dayKey.slice(0, 7);
}

/** Returns completed years. A 29 February birthday falls on 1 March in a non-leap year. */
export function calculateAge(birthDate: DayKey, today: DayKey): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}
