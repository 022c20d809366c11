import { expect, test } from 'vitest';
import { forecastWins } from './forecast';

const gauge = { round: 1, target: 4_000, filled: 1_000 };

test('a gauge that completes on the last day of the period is included', () => {
  expect(forecastWins(gauge, 4_000, 100)).toEqual({ daysToFinish: 30, adCount: 1 });
});

test.for([0, 99])('a pace of %d a day completes nothing', (dailyPace) => {
  expect(forecastWins(gauge, 4_000, dailyPace)).toBeNull();
});

test('later rounds are counted at the next target', () => {
  expect(forecastWins(gauge, 9_000, 1_000)).toEqual({ daysToFinish: 3, adCount: 4 });
});
