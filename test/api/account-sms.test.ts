import { addMinutes } from 'date-fns/addMinutes';
import { expect, onTestFinished, vi } from 'vitest';
import {
  createFanWithPhone,
  PHONE_NUMBER,
  readSmsCode,
  requestPhoneCode,
  submitPhoneCode,
} from '../support/account-settings';
import { requestSignIn, verifySignIn } from '../support/accounts';
import { test } from '../support/api-test';
import { createTestServer } from '../support/test-server';

async function requestSmsSignIn(server, email) {
  const { status, body } = await requestSignIn(server, email, { channel: 'sms' });
  return { status, body };
}

/** Sends ten requests, each in its own 15-minute window, and returns the response to the eleventh. */
async function exceedDailyQuota(server, sendRequest) {
  for (let index = 0; index < 10; index++) {
    await sendRequest(index);
    server.clock.setTime(addMinutes(server.clock.now(), 15));
  }
  return sendRequest(10);
}

test('a typed number receives a code that verifies it', async ({ server }) => {
  const fan = await server.createFan();
  await requestPhoneCode(server, fan, '010 2345-6789');
  expect(server.outbox.sms).toMatchObject([{ to: PHONE_NUMBER }]);
  expect((await submitPhoneCode(server, fan)).body.phoneNumber).toBe('+82 10 2345 6789');
});

test('a landline is refused beside its field', async ({ server }) => {
  const response = await requestPhoneCode(server, await server.createFan(), '02-2345-6789');
  expect(response.body.fields.phoneNumber.code).toBe('phoneNumberInvalid');
});

test("one account cannot redeem another's phone code", async ({ server }) => {
  await requestPhoneCode(server, await server.createFan());
  expect((await submitPhoneCode(server, await server.createFan())).body.code).toBe('codeExpired');
});

test('a provider failure during verification is a 503', async ({ server }) => {
  vi.spyOn(server.context.sms, 'send').mockRejectedValue(new Error('Provider unavailable'));
  expect(await requestPhoneCode(server, await server.createFan())).toMatchObject({
    status: 503,
    body: { code: 'smsFailed' },
  });
});

test('one account sends at most ten verification codes a day, to any numbers', async ({ server }) => {
  const fan = await server.createFan();
  const response = await exceedDailyQuota(server, (index) =>
    requestPhoneCode(server, fan, `010-2345-${6700 + index}`),
  );
  expect(response.body.code).toBe('tooManySmsCodes');
  expect(server.outbox.sms).toHaveLength(10);
});

test('one number receives at most ten verification codes a day, from any accounts', async ({ server }) => {
  const response = await exceedDailyQuota(server, async () =>
    requestPhoneCode(server, await server.createFan()),
  );
  expect(response.body.code).toBe('tooManySmsCodes');
  expect(server.outbox.sms).toHaveLength(10);
});

test('a sign-in code sent by SMS signs in', async ({ server }) => {
  const { id, email } = await createFanWithPhone(server);
  await requestSmsSignIn(server, email);
  expect((await verifySignIn(server, { email, code: readSmsCode(server) })).body.user.id).toBe(id);
});

test('an unverified number receives no sign-in code', async ({ server }) => {
  const fan = await server.createFan();
  await requestPhoneCode(server, fan);
  await requestSmsSignIn(server, fan.email);
  expect(server.outbox.sms).toHaveLength(1);
});

test('a removed number receives no sign-in code', async ({ server }) => {
  const fan = await createFanWithPhone(server);
  await server.sendRequest('DELETE', '/me/phone', { caller: fan });
  await requestSmsSignIn(server, fan.email);
  expect(server.outbox.sms).toHaveLength(1);
});

test.for([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('Provider unavailable'))],
  ['never answers', () => new Promise(() => undefined)],
])(
  'when the provider %s, the reply reveals neither an account nor a number',
  async ([, sendSms], { server }) => {
    const emails = [
      (await createFanWithPhone(server)).email,
      (await server.createFan()).email,
      'unknown@example.com',
    ];
    vi.spyOn(server.context.sms, 'send').mockImplementation(sendSms);
    for (const email of emails)
      expect(await requestSmsSignIn(server, email)).toEqual({ status: 200, body: {} });
  },
);

test('the daily limit on SMS sign-in also applies to an address without an account', async ({ server }) => {
  const response = await exceedDailyQuota(server, () => requestSmsSignIn(server, 'unknown@example.com'));
  expect(response.body.code).toBe('tooManySmsCodes');
});

test('a server without an SMS sender refuses SMS requests', async () => {
  const server = await createTestServer({ ports: { sms: undefined } });
  onTestFinished(server.destroy);
  const fan = await server.createFan();
  expect((await requestPhoneCode(server, fan)).body.code).toBe('smsUnavailable');
  expect((await requestSmsSignIn(server, fan.email)).body.code).toBe('smsUnavailable');
});
