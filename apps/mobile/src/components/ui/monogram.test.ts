import { expect, test } from 'vitest';
import { buildMonogram } from './monogram';

test.for([
  ['Mint Parade', 'MP'],
  ['ORBIT7', 'O7'],
  ['달빛정원', '달빛'],
  ['encore', 'E'],
  ['🌙 light', '🌙L'],
])('%s becomes %s', ([name, expectedMonogram]) => {
  expect(buildMonogram(name)).toBe(expectedMonogram);
});
