import { expect, test } from 'vitest';
import { parseNickname } from './nickname';

test('a decomposed nickname is stored as NFC', () => {
  expect(parseNickname('하늘'.normalize('NFD'))).toEqual({ value: '하늘' });
});

test.for(['가'.repeat(12), '👩‍👩‍👧'.repeat(12), '민트❤️'])('%s is accepted', (nickname) => {
  expect(parseNickname(nickname)).toEqual({ value: nickname });
});

test.for([
  ['가', 'nicknameLength'],
  ['가'.repeat(13), 'nicknameLength'],
  ['\u3164\u3164', 'nicknameInvisible'],
  ['\u2800\u2800', 'nicknameInvisible'],
  ['s\u200bky', 'nicknameInvisible'],
])('%j is refused with %s', ([nickname, error]) => {
  expect(parseNickname(nickname)).toEqual({ error });
});
