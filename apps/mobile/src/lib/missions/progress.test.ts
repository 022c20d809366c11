import { expect, test } from 'vitest';
import { calculateReward, hasNewClaim, listOpenMissions } from './progress';

function createStatus(overrides = {}) {
  return {
    dayKey: '2030-03-10',
    canEarnPoints: true,
    artist: { name: 'Mint Parade' },
    attended: false,
    streak: 0,
    fortune: null,
    compat: null,
    spinsUsed: 0,
    extraSpins: 0,
    defend: null,
    ...overrides,
  };
}

test('compatibility is not open without an artist', () => {
  expect(listOpenMissions(createStatus({ artist: null }))).toEqual(['attendance', 'fortune', 'roulette']);
});

test('the roulette is not open once the free spin is used', () => {
  expect(listOpenMissions(createStatus({ spinsUsed: 1 }))).not.toContain('roulette');
});

test('an unused extra spin reopens the roulette', () => {
  expect(listOpenMissions(createStatus({ spinsUsed: 1, extraSpins: 1 }))).toContain('roulette');
});

test('no mission is open for an account that cannot earn points', () => {
  expect(listOpenMissions(createStatus({ canEarnPoints: false }))).toEqual([]);
});

test.each([
  { attended: false, streak: 6 },
  { attended: true, streak: 7 },
])('the reward of day 7 includes the bonus when attended is $attended', (attendance) => {
  expect(calculateReward(createStatus(attendance), 'attendance')).toBe(60);
});

test('an unchanged status holds no new claim', () => {
  const status = createStatus({ attended: true });
  expect(hasNewClaim(status, status, 'attendance')).toBe(false);
});

test("a claim after midnight is new although yesterday's was done", () => {
  const previous = createStatus({ attended: true });
  expect(hasNewClaim(previous, { ...previous, dayKey: '2030-03-11' }, 'attendance')).toBe(true);
});
