import fc from 'fast-check';
import { expect, test } from 'vitest';
import { projectBonus, rankFandom, sortFandoms } from './ranking';

// The small ranges make ties, unranked fandoms and gaps between ranks common.
const MAX_POINTS = 8;
const pointsArbitrary = fc.nat(MAX_POINTS);
const scenarioArbitrary = fc.record({
  rivalPoints: fc.array(pointsArbitrary, { maxLength: 7 }),
  own: fc
    .record({
      points: pointsArbitrary,
      fanCount: fc.integer({ min: 1, max: 3 }),
      previousRank: fc.option(fc.integer({ min: 1, max: 9 })),
    })
    .map((own) => ({ ...own, fanCount: Math.min(own.fanCount, own.points) })),
  minimum: fc.option(fc.record({ points: pointsArbitrary, fanCount: fc.nat(3) }), { freq: 2 }),
});

function assertForAllScenarios(assertScenario) {
  fc.assert(fc.property(scenarioArbitrary, assertScenario), { seed: 1, numRuns: 1000 });
}

function sortPoints(allPoints) {
  return sortFandoms(allPoints.map((points, index) => ({ artistId: String(index), points })));
}

function projectScenario({ rivalPoints, own, minimum = null }, fill = undefined) {
  return projectBonus({ fandoms: sortPoints([...rivalPoints, own.points]), minimum }, own, fill);
}

function calculateModelRank({ rivalPoints, own }, addedPoints = 0) {
  const points = own.points + addedPoints;
  return points === 0 ? null : 1 + rivalPoints.filter((rival) => rival > points).length;
}

function isEligibleInModel(scenario, addedPoints = 0, addedFanCount = 0) {
  const { own, minimum } = scenario;
  const rank = calculateModelRank(scenario, addedPoints);
  const meetsMinimum =
    minimum === null ||
    (own.points + addedPoints >= minimum.points && own.fanCount + addedFanCount >= minimum.fanCount);
  return rank !== null && own.previousRank !== null && rank < own.previousRank && meetsMinimum;
}

/** Returns the smallest amount that satisfies `predicate`, or undefined when none does. */
function findSmallestAmount(predicate) {
  return Array.from({ length: MAX_POINTS + 2 }, (_value, amount) => amount).find(predicate);
}

test('points of 500, 500 and 300 rank 1, 1 and 3', () => {
  const fandoms = sortPoints([300, 500, 500]);
  expect(fandoms.map((fandom) => rankFandom(fandoms, fandom).rank)).toEqual([1, 1, 3]);
});

test('tied fandoms sort in one order, whatever the input order', () => {
  const fandoms = ['b', 'c', 'a'].map((artistId) => ({ artistId, points: 500 }));
  expect(sortFandoms([...fandoms].reverse())).toEqual(sortFandoms(fandoms));
});

test('the rank matches the brute-force model', () => {
  assertForAllScenarios((scenario) => {
    expect(projectScenario(scenario).rank).toBe(calculateModelRank(scenario));
  });
});

test('bonus eligibility matches the brute-force model', () => {
  assertForAllScenarios((scenario) => {
    expect(projectScenario(scenario).status === 'eligible').toBe(isEligibleInModel(scenario));
  });
});

test('pointsNeeded is the smallest fill that earns the bonus, given enough fans', () => {
  assertForAllScenarios((scenario) => {
    const expectedPoints = findSmallestAmount((amount) => isEligibleInModel(scenario, amount, Infinity));
    expect(projectScenario(scenario).goal?.pointsNeeded).toBe(expectedPoints);
  });
});

test('fansNeeded is the smallest number of fans that earns the bonus, given enough points', () => {
  assertForAllScenarios((scenario) => {
    const expectedFanCount = findSmallestAmount((count) => isEligibleInModel(scenario, Infinity, count));
    expect(projectScenario(scenario).goal?.fansNeeded).toBe(expectedFanCount);
  });
});

test('nextRank is the smallest fill that improves the rank', () => {
  assertForAllScenarios((scenario) => {
    fc.pre(scenario.own.points > 0);
    const pointsNeeded = findSmallestAmount(
      (amount) => calculateModelRank(scenario, amount) < calculateModelRank(scenario),
    );
    expect(projectScenario(scenario).nextRank).toEqual(
      pointsNeeded === undefined ? null : { pointsNeeded, rank: calculateModelRank(scenario, pointsNeeded) },
    );
  });
});

test('the margin is the most that every rival can gain while the bonus holds', () => {
  assertForAllScenarios((scenario) => {
    fc.pre(isEligibleInModel(scenario));
    const rivalPoints = [...scenario.rivalPoints, ...Array(scenario.own.previousRank).fill(0)];
    const losingGain = findSmallestAmount(
      (gain) => !isEligibleInModel({ ...scenario, rivalPoints: rivalPoints.map((points) => points + gain) }),
    );
    expect(projectScenario(scenario).goal.margin).toBe(losingGain - 1);
  });
});

test('the preview of a fill equals the projection after that fill', () => {
  assertForAllScenarios((scenario) => {
    const own = { ...scenario.own, points: scenario.own.points + 3, fanCount: scenario.own.fanCount + 1 };
    expect(projectScenario(scenario, { points: 3, fanCount: 1 })).toEqual(
      projectScenario({ ...scenario, own }),
    );
  });
});

test.for([
  ['eligible', { points: 500, previousRank: 2 }],
  ['noRise', { points: 499, previousRank: 2 }],
  ['belowMinimum', { points: 99, previousRank: 3 }],
  ['new', { points: 600, previousRank: null }],
  ['noPoints', { points: 0, previousRank: 2 }],
  ['wasFirst', { points: 600, previousRank: 1 }],
])('the status is %s for %o', ([expectedStatus, own]) => {
  const scenario = {
    rivalPoints: [500],
    own: { ...own, fanCount: 1 },
    minimum: { points: 100, fanCount: 0 },
  };
  expect(projectScenario(scenario).status).toBe(expectedStatus);
});
