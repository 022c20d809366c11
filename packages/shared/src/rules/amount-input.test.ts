import { expect, test } from 'vitest';
import { parseAmount } from './amount-input';

test.for([
  ['1,000', 1000],
  ['1.000', 1000],
  ['1 000', 1000],
  ['1\u202f000', 1000],
  [' 300 ', 300],
  ['300P', 300],
  ['３００', 300],
  ['1,250,000 p', 1_250_000],
])('%j is %i', ([input, value]) => {
  expect(parseAmount(input)).toEqual({ value });
});

test.for([
  ['0', 'amountNotPositive'],
  ['-5', 'amountNotPositive'],
  ['1.5', 'amountFractional'],
  ['0.500', 'amountFractional'],
  ['1,000.500', 'amountFractional'],
  ['1e3', 'amountNotNumeric'],
  ['', 'amountEmpty'],
  ['9'.repeat(20), 'amountTooLarge'],
])('%j is refused with %s', ([input, error]) => {
  expect(parseAmount(input)).toEqual({ error });
});
