import { expect, test } from 'vitest';
import { isTransientDatabaseError } from './errors';

test.for(['ENOTFOUND', 'EHOSTUNREACH'])('an unreachable database host (%s) is transient', (code) => {
  expect(isTransientDatabaseError(Object.assign(new Error(), { code }))).toBe(true);
});

test('a programming error is not transient', () => {
  expect(isTransientDatabaseError(new TypeError('row is undefined'))).toBe(false);
});
