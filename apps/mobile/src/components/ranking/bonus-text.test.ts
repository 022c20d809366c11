import { getTranslator } from '@cheerline/shared/copy';
import { projectBonus, sortFandoms } from '@cheerline/shared/rules/ranking';
import { expect, test } from 'vitest';
import { describeProjection, suggestFill, summarizeProjection } from './bonus-text';

const translator = getTranslator('en');

/** Projects a fandom whose rivals have 900P and 500P. */
function createProjection({ points, previousRank, minimum = null }) {
  const fandoms = sortFandoms(
    [900, 500, points].map((value, index) => ({ artistId: String(index), points: value })),
  );
  return projectBonus({ fandoms, minimum }, { points, previousRank, fanCount: Math.min(points, 1) });
}

const FAN_MINIMUM = { fanCount: 3, points: 0 };
const STATES = [
  [
    { points: 600, previousRank: 3 },
    'Finish 2nd or better to get it.\nWe are 100P clear.',
    'On course for +20,000P',
  ],
  [{ points: 500, previousRank: 3 }, 'We are tied', 'On course for +20,000P'],
  [{ points: 600, previousRank: 2 }, 'Finish 1st to get it.\nIt takes 300P more.', '300P to the bonus'],
  [{ points: 0, previousRank: 3 }, 'It takes 500P more.', '500P to the bonus'],
  [
    { points: 600, previousRank: 3, minimum: FAN_MINIMUM },
    '2 more fans have to fill.',
    '2 more fans to the bonus',
  ],
  [{ points: 600, previousRank: null }, 'needs a rank on both days', 'Bonus chance tomorrow'],
  [{ points: 1000, previousRank: null }, "tomorrow's defence mission", 'In the lead today'],
  [{ points: 0, previousRank: null }, 'Any fill gives us a rank', 'No points yet today'],
  [{ points: 0, previousRank: 1 }, 'there is no bonus today', 'First yesterday: defend it'],
];

test.for(STATES)('the card for %j says "%s"', ([day, expectedText]) => {
  expect(describeProjection(translator, createProjection(day))).toContain(expectedText);
});

test.for(STATES)('the short form fits %j', ([day, , expectedSummary]) => {
  expect(summarizeProjection(translator, createProjection(day))).toBe(expectedSummary);
});

test('the suggested fill is the amount that the bonus takes', () => {
  expect(suggestFill(translator, createProjection({ points: 100, previousRank: 2 }), 800)).toEqual({
    amount: 800,
    label: 'Fill 800P to get on course',
  });
});

test('the suggested fill is the balance when that is less', () => {
  expect(suggestFill(translator, createProjection({ points: 100, previousRank: 2 }), 799).amount).toBe(799);
});

test('an eligible fandom is offered the next rank', () => {
  expect(suggestFill(translator, createProjection({ points: 600, previousRank: 3 }), 800).label).toBe(
    'Fill 300P to reach 1st',
  );
});

test('the suggestion promises no bonus while fans are missing', () => {
  const projection = createProjection({ points: 100, previousRank: 2, minimum: FAN_MINIMUM });
  expect(suggestFill(translator, projection, 800).label).toBe('Fill 800P');
});

test('no amount is suggested while only fans are missing', () => {
  const projection = createProjection({ points: 600, previousRank: 3, minimum: FAN_MINIMUM });
  expect(suggestFill(translator, projection, 100).amount).toBeNull();
});
