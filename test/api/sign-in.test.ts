import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, vi } from 'vitest';
import { requestSignIn, signIn, signUp, verifySignIn } from '../support/accounts';
import { test } from '../support/api-test';
import { START_TIME } from '../support/test-server';

const email = 'fan@example.com';

async function requestCredentials(server) {
  await requestSignIn(server, email);
  return server.readMailedCredentials(email);
}

async function submitWrongCodes(server, correctCode, attemptCount) {
  const code = correctCode === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({ length: attemptCount }, () => verifySignIn(server, { email, code })));
}

test('a new address receives a token and no user', async ({ server }) => {
  expect(await signIn(server, email)).toMatchObject({ token: expect.any(String), user: null });
});

test('a code pasted with a space is accepted', async ({ server }) => {
  const { code } = await requestCredentials(server);
  expect((await verifySignIn(server, { email, code: `${code.slice(0, 3)} ${code.slice(3)}` })).status).toBe(
    200,
  );
});

test('using the link spends its code', async ({ server }) => {
  const { code, linkToken } = await requestCredentials(server);
  expect((await verifySignIn(server, { linkToken })).status).toBe(200);
  expect((await verifySignIn(server, { email, code })).body.code).toBe('codeExpired');
});

test('concurrent uses of one code and its link create one session', async ({ server }) => {
  const { code, linkToken } = await requestCredentials(server);
  const bodies = [{ linkToken }, { email, code }, { linkToken }, { email, code }];
  const responses = await Promise.all(bodies.map((body) => verifySignIn(server, body)));
  expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
});

test('a link expires after ten minutes', async ({ server }) => {
  const { linkToken } = await requestCredentials(server);
  await server.clock.setTime(addMinutes(START_TIME, 10));
  expect((await verifySignIn(server, { linkToken })).body.code).toBe('linkExpired');
});

test.for([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code returns %i', async ([attemptCount, expectedStatus], { server }) => {
  const { code } = await requestCredentials(server);
  await submitWrongCodes(server, code, attemptCount);
  expect((await verifySignIn(server, { email, code })).status).toBe(expectedStatus);
});

test('after 20 wrong codes in a day only the link works', async ({ server }) => {
  for (let mailIndex = 0; mailIndex < 4; mailIndex++)
    await submitWrongCodes(server, (await requestCredentials(server)).code, 5);
  const { code, linkToken } = await requestCredentials(server);
  expect(await verifySignIn(server, { email, code })).toMatchObject({ status: 429, body: { limit: 20 } });
  expect((await verifySignIn(server, { linkToken })).status).toBe(200);
});

test('an address receives at most five mails in 15 minutes', async ({ server }) => {
  const responses = await Promise.all(Array.from({ length: 8 }, () => requestSignIn(server, email)));
  expect(responses.map((response) => response.status).sort()).toEqual([
    200, 200, 200, 200, 200, 429, 429, 429,
  ]);
  await server.advanceTo(addMinutes(START_TIME, 15));
  expect((await requestSignIn(server, email)).status).toBe(200);
});

test('a failed mail is a 503 that does not count toward the limit', async ({ server }) => {
  vi.spyOn(server.context.mail, 'send').mockRejectedValue(new Error('SMTP connection refused'));
  for (let attempt = 0; attempt < 6; attempt++) {
    expect(await requestSignIn(server, email)).toMatchObject({ status: 503, body: { code: 'mailFailed' } });
  }
});

test('the reply does not reveal whether an address has an account', async ({ server }) => {
  await signUp(server, email);
  expect(await requestSignIn(server, email)).toMatchObject({ status: 200, body: {} });
  expect((await requestSignIn(server, 'stranger@example.com')).body).toEqual(
    (await requestSignIn(server, email)).body,
  );
});

test('Gmail dots and tags reach the same account, at its own address', async ({ server }) => {
  const account = await signUp(server, 'sky.fan@gmail.com');
  const { user } = await signIn(server, ' SkyFan+kpop@Gmail.com ');
  expect(user.id).toBe(account.id);
  expect(server.outbox.mail.at(-1).to).toBe('sky.fan@gmail.com');
});

test('codes and tokens are stored only as hashes', async ({ server }) => {
  const { token } = await signUp(server, email);
  const { code, linkToken } = await requestCredentials(server);
  const storedRows = JSON.stringify([
    await server.db.selectFrom('verificationCodes').selectAll().execute(),
    await server.db.selectFrom('sessions').selectAll().execute(),
  ]);
  for (const secret of [token, linkToken, `"${code}"`]) expect(storedRows).not.toContain(secret);
});

test('signing out revokes the token', async ({ server }) => {
  const fan = await signUp(server, email);
  await server.sendRequest('POST', '/auth/signout', { caller: fan });
  expect((await server.getJson('/me', fan)).code).toBe('unauthorized');
});

test.for([
  [179, 200],
  [180, 401],
])('after %i days a token returns %i', async ([dayCount, expectedStatus], { server }) => {
  const fan = await signUp(server, email);
  await server.clock.setTime(addHours(START_TIME, dayCount * 24));
  expect((await server.sendRequest('GET', '/me', { caller: fan })).status).toBe(expectedStatus);
});

test('expired codes, quota events and sessions are deleted', async ({ server }) => {
  await signUp(server, email);
  await requestSignIn(server, email);
  await server.advanceDays(180);
  for (const table of ['verificationCodes', 'quotaEvents', 'sessions']) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
