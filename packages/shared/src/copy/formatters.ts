import type { DayKey } from '../rules/calendar';
import type { Language } from './language';

const LOCALES: Record<Language, string> = { en: 'en-GB', ko: 'ko-KR' };
const ORDINAL_SUFFIXES: Partial<Record<number, string>> = { 1: 'st', 2: 'nd', 3: 'rd' };

// Hermes has no `Intl.PluralRules`.
function formatEnglishOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

/** Each formatter is also available inside a message, as in `{{amount, points}}`. */
export function createFormatters(language: Language) {
  const locale = LOCALES[language];
  const numberFormat = new Intl.NumberFormat(locale);
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const hourAndMinute = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  // A day key parses as UTC midnight, so formatting it in UTC keeps the date in every time zone.
  const dateFormat = new Intl.DateTimeFormat(locale, { ...dayAndMonth, year: 'numeric', timeZone: 'UTC' });
  const shortDateFormat = new Intl.DateTimeFormat(locale, { ...dayAndMonth, timeZone: 'UTC' });

  return {
    number: (value: number) => numberFormat.format(value),
    points: (value: number) => `${numberFormat.format(value)}P`,
    percent: (value: number) => `${value.toFixed(value % 100 === 0 ? 0 : 1)}%`,
    rank: (value: number) => (language === 'ko' ? `${value}위` : formatEnglishOrdinal(value)),
    date: (dayKey: DayKey) => dateFormat.format(new Date(dayKey)),
    shortDate: (dayKey: DayKey) => shortDateFormat.format(new Date(dayKey)),
    /** Formats an instant in the device's time zone. */
    localDate: (instant: string | Date) =>
      new Date(instant).toLocaleDateString(locale, { ...dayAndMonth, year: 'numeric' }),
    /** Formats an instant in the device's time zone. */
    time: (instant: string | Date) => new Date(instant).toLocaleTimeString(locale, hourAndMinute),
    /** Formats an instant in the device's time zone. */
    dateTime: (instant: string | Date) =>
      new Date(instant).toLocaleString(locale, { ...dayAndMonth, ...hourAndMinute }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
