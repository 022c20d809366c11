import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceGauge, allocateToRounds, calculatePercent } from './gauge';

test('overflow opens later rounds with the next target', () => {
  expect(allocateToRounds({ round: 1, target: 5000, filled: 4900 }, 1300, 1000)).toEqual({
    allocations: [
      { round: 1, amount: 100, completesRound: true },
      { round: 2, amount: 1000, completesRound: true },
      { round: 3, amount: 200, completesRound: false },
    ],
    gauge: { round: 3, target: 1000, filled: 200 },
  });
});

test('allocations sum to the amount', () => {
  const target = fc.integer({ min: 1000, max: 5000 });
  const property = fc.property(
    target,
    target,
    fc.nat(999),
    fc.integer({ min: 1, max: 50_000 }),
    (openTarget, nextTarget, filled, amount) => {
      const { allocations } = allocateToRounds({ round: 1, target: openTarget, filled }, amount, nextTarget);
      expect(allocations.reduce((sum, allocation) => sum + allocation.amount, 0)).toBe(amount);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a gauge one point short reads 99.9 percent', () => {
  expect(calculatePercent({ filled: 999_999, target: 1_000_000 })).toBe(99.9);
});

test('a later round advances a gauge although it holds fewer points', () => {
  const progress = { round: 2, target: 2000, filled: 5 };
  expect(advanceGauge({ round: 1, target: 1000, filled: 900 }, progress)).toEqual(progress);
});

test('earlier progress leaves a gauge unchanged', () => {
  const gauge = { round: 2, target: 1000, filled: 5 };
  expect(advanceGauge(gauge, { round: 2, target: 1000, filled: 4 })).toBe(gauge);
  expect(advanceGauge(gauge, { round: 1, target: 1000, filled: 900 })).toBe(gauge);
});
