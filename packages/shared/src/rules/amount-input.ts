import type { ParseResult } from './parse-result';

type AmountError =
  'amountEmpty' | 'amountNotPositive' | 'amountFractional' | 'amountNotNumeric' | 'amountTooLarge';

const UNIT_SUFFIX = /\s*(p|pts?|points?|포인트)$/i;
const INTEGER = /^(\d+|[1-9]\d{0,2}([,. '’])\d{3}(\2\d{3})*)$/;
const NEGATIVE = /^[-−]\s*\d/;
const FRACTION = /^[\d,. ]*[.,]\d+$/;

/** Parses a positive integer, with any common digit grouping, full-width digits or a unit suffix. */
export function parseAmount(input: string): ParseResult<number, AmountError> {
  const text = input.normalize('NFKC').trim().replace(UNIT_SUFFIX, '');
  if (text === '') return { error: 'amountEmpty' };
  if (NEGATIVE.test(text)) return { error: 'amountNotPositive' };
  if (!INTEGER.test(text)) return { error: FRACTION.test(text) ? 'amountFractional' : 'amountNotNumeric' };

  const value = Number(text.replace(/\D/g, ''));
  if (value === 0) return { error: 'amountNotPositive' };
  if (!Number.isSafeInteger(value)) return { error: 'amountTooLarge' };
  return { value };
}
