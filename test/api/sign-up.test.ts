import { expect } from 'vitest';
import { signIn, signUp, submitSignUp } from '../support/accounts';
import { test } from '../support/api-test';

const email = 'fan@example.com';

test('the sign-in token stays valid after sign-up', async ({ server }) => {
  const fan = await signUp(server, email, { nickname: ' 하늘 ', birthDate: '2004. 3. 9.' });
  expect(await server.getJson('/me', fan)).toMatchObject({
    nickname: '하늘',
    birthDate: '2004-03-09',
    points: 0,
    artistId: null,
    role: 'fan',
  });
});

test('a role in the request body is ignored', async ({ server }) => {
  expect((await signUp(server, email, { role: 'operator' })).role).toBe('fan');
});

test('a fan may join from 00:00 KST on their 14th birthday', async ({ server }) => {
  const session = await signIn(server, email);
  await server.advanceTo('2030-03-10T14:59:59Z');
  expect((await submitSignUp(server, session, { birthDate: '2016-03-11' })).body.code).toBe(
    'underMinimumAge',
  );
  await server.advanceTo('2030-03-10T15:00:00Z');
  expect((await submitSignUp(server, session, { birthDate: '2016-03-11' })).status).toBe(200);
});

test('a refused under-14 sign-up leaves no personal data', async ({ server }) => {
  await signUp(server, email, { birthDate: '2017-01-01' });
  for (const table of ['users', 'verificationCodes', 'quotaEvents']) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test.for([
  [{ birthDate: '2031-01-01' }, 'birthDateInFuture'],
  [{ birthDate: '03/09/2004' }, 'dateYearNotFirst'],
  [{ acceptedTerms: false }, 'confirmationRequired'],
  [{ nickname: '\u3164\u3164' }, 'nicknameInvisible'],
])('%j is refused with %s', async ([fields, expectedCode], { server }) => {
  expect((await signUp(server, email, fields)).code).toBe(expectedCode);
});

test.for([
  ['하늘', '하늘'.normalize('NFD')],
  ['sky', 'ＳＫＹ'],
])('the nickname %s also reserves %s', async ([existingNickname, nickname], { server }) => {
  await signUp(server, 'first@example.com', { nickname: existingNickname });
  expect((await signUp(server, email, { nickname })).code).toBe('nicknameTaken');
});

test('two sessions of one address create one account', async ({ server }) => {
  const sessions = [await signIn(server, email), await signIn(server, email)];
  const responses = await Promise.all(
    sessions.map((session, index) => submitSignUp(server, session, { nickname: `fan${index}` })),
  );
  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});
