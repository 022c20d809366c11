import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { deriveFortune, LUCKY_COLORS, LUCKY_ITEMS } from './fortune';

const fortunes = Array.from({ length: 2000 }, (_value, index) =>
  deriveFortune(hash('sha256', String(index))),
);

function listIntegersUpTo(max) {
  return Array.from({ length: max }, (_value, index) => index + 1);
}

test.each([
  ['score', listIntegersUpTo(100)],
  ['number', listIntegersUpTo(99)],
  ['color', LUCKY_COLORS],
  ['item', LUCKY_ITEMS],
])('%s takes every value of its range and no other', (field, expectedValues) => {
  expect(new Set(fortunes.map((fortune) => fortune[field]))).toEqual(new Set(expectedValues));
});
