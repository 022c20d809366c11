import { expect, test } from 'vitest';
import { ROULETTE_ROLL_COUNT, selectRoulettePrize } from './roulette';

test('the possible rolls give exactly the published odds', () => {
  const rollCountByPrize = {};
  for (let roll = 0; roll < ROULETTE_ROLL_COUNT; roll++) {
    const prize = selectRoulettePrize(roll);
    rollCountByPrize[prize] = (rollCountByPrize[prize] ?? 0) + 1;
  }
  expect(rollCountByPrize).toEqual({ 5: 40, 10: 30, 20: 18, 30: 7, 50: 4, 100: 1 });
});
