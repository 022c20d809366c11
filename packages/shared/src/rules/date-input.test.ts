import { expect, test } from 'vitest';
import { parseDate } from './date-input';

test.for([
  '2004-03-09',
  '2004.3.9',
  '2004. 3. 9.',
  '2004/03/09',
  '20040309',
  '2004년 3월 9일',
  '２００４－０３－０９',
])('%j is 2004-03-09', (input) => {
  expect(parseDate(input)).toEqual({ value: '2004-03-09' });
});

test.for([
  ['03/09/2004', 'dateYearNotFirst'],
  ['09032004', 'dateYearNotFirst'],
  ['2004-02-30', 'dateNonexistent'],
  ['040309', 'dateFormat'],
  [' ', 'required'],
])('%j is refused with %s', ([input, error]) => {
  expect(parseDate(input)).toEqual({ error });
});
