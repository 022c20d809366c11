import { expect, test } from 'vitest';
import { codeInputSchema } from './schemas';

test.for(['012 345', ' 012-345\n', '０１２３４５'])('the pasted code %j keeps its leading zero', (input) => {
  expect(codeInputSchema.parse(input)).toBe('012345');
});
