import { isExists } from 'date-fns/isExists';
import type { DayKey } from './calendar';
import type { ParseResult } from './parse-result';

type DateError = 'required' | 'dateYearNotFirst' | 'dateFormat' | 'dateNonexistent';

const MIN_YEAR = 1900;
const MAX_YEAR = 2200;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SEPARATED_DATE = /^(\d{4}) ?[-./년 ] ?(\d{1,2}) ?[-./월 ] ?(\d{1,2}) ?[.일]?$/;
const YEAR_LAST_DATE = /^\d{1,2} ?[-./ ] ?\d{1,2} ?[-./ ] ?\d{2,4}\.?$/;

/** Parses a year-first date. Year-last input is rejected because its day and month order is ambiguous. */
export function parseDate(input: string): ParseResult<DayKey, DateError> {
  const text = input.normalize('NFKC').trim().replace(/\s+/g, ' ');
  if (text === '') return { error: 'required' };

  const match = COMPACT_DATE.exec(text) ?? SEPARATED_DATE.exec(text);
  if (!match) return { error: YEAR_LAST_DATE.test(text) ? 'dateYearNotFirst' : 'dateFormat' };

  const [, year = '', month = '', day = ''] = match;
  if (Number(year) < MIN_YEAR || Number(year) > MAX_YEAR) return { error: 'dateYearNotFirst' };
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return { error: 'dateNonexistent' };
  return { value: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` };
}
