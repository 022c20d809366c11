import { expect, test } from 'vitest';
import { calculateDailyPace, estimateDaysToFinish } from './pace';

const NOON_KST = new Date('2030-03-10T03:00:00Z');
const GAUGE = { round: 1, target: 1000, filled: 400 };

test('the pace counts only the elapsed part of today', () => {
  expect(calculateDailyPace(650, new Date('2020-01-01'), NOON_KST)).toBe(100);
});

test('the pace of a new artist is averaged over the time since its listing', () => {
  expect(calculateDailyPace(600, new Date('2030-03-08T03:00:00Z'), NOON_KST)).toBe(300);
});

test('the pace is averaged over at least one day', () => {
  expect(calculateDailyPace(600, NOON_KST, NOON_KST)).toBe(600);
});

test('the estimate rounds up to whole days', () => {
  expect(estimateDaysToFinish(GAUGE, 250)).toBe(3);
});

test('there is no estimate without recent points', () => {
  expect(estimateDaysToFinish(GAUGE, 0)).toBeNull();
});
