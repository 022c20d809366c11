import { expect, test } from 'vitest';
import { calculateCompatibility } from './compatibility';

test.each([
  { birthDate: '2004-03-09', debutDate: '2021-05-17', digitSum: 36, expectedScore: 86 },
  { birthDate: '1999-01-03', debutDate: '2021-05-17', digitSum: 50, expectedScore: 100 },
  { birthDate: '1999-01-04', debutDate: '2021-05-17', digitSum: 51, expectedScore: 50 },
])('a digit sum of $digitSum scores $expectedScore', ({ birthDate, debutDate, expectedScore }) => {
  expect(calculateCompatibility(birthDate, debutDate)).toBe(expectedScore);
});
