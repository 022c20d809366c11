import { expect, test } from 'vitest';
import { layOutRankChart } from './chart-layout';

function layOutRanks(ranks) {
  return layOutRankChart(
    ranks.map((rank) => ({ rank, rankBonusGiven: false })),
    { width: 100, height: 100 },
  );
}

test('a better rank is drawn higher', () => {
  const [fifth, third] = layOutRanks([5, 3]).markers;
  expect(third.y).toBeLessThan(fifth.y);
});

test('the line breaks at a day without a rank', () => {
  expect(layOutRanks([5, 4, null, 3, 2]).path.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

test('an unchanged rank is centred vertically', () => {
  expect(layOutRanks([2, 2]).markers.map((marker) => marker.y)).toEqual([50, 50]);
});

test('days without any rank have no layout', () => {
  expect(layOutRanks([null, null])).toBeNull();
});
