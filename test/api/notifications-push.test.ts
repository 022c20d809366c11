import { expect, vi } from 'vitest';
import { setPushToken, updateSettings } from '../support/account-settings';
import { signIn } from '../support/accounts';
import { test } from '../support/api-test';
import { notifyAudience, notifyFan, queueNotification } from '../support/notifications';

async function createFanWithDevice(server) {
  const fan = await server.createFan();
  await setPushToken(server, fan, `device-${fan.id}`);
  return fan;
}

function signOut(server, session) {
  return server.sendRequest('POST', '/auth/signout', { caller: session });
}

test("a push carries the device token, the link and the account's language", async ({ server }) => {
  const fan = await createFanWithDevice(server);
  await updateSettings(server, fan, { language: 'ko' });
  await notifyFan(server, fan);
  expect(server.outbox.push).toEqual([
    { userId: fan.id, title: '소식', body: '내용', token: `device-${fan.id}`, link: '/notices' },
  ]);
});

test('1,100 devices each receive one push', async ({ server }) => {
  const fans = await server.createFans(1100);
  await server.pool.query(
    'update users set push_token = id, push_session_hash = token_hash from sessions where user_id = id',
  );
  await notifyAudience(server, { type: 'everyone' });
  expect(server.outbox.push.map((push) => push.userId).sort()).toEqual(fans.map((fan) => fan.id).sort());
});

test('a retry sends only the push that failed', async ({ server }) => {
  const fans = [await createFanWithDevice(server), await createFanWithDevice(server)];
  vi.spyOn(server.context.push, 'send').mockRejectedValueOnce(new Error('Provider unavailable'));
  await notifyAudience(server, { type: 'everyone' });
  expect(server.outbox.push).toHaveLength(1);

  await vi.waitFor(async () => {
    await server.pool.query(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())',
    );
    await server.runQueuedJobs();
    expect(server.outbox.push.map((push) => push.userId).sort()).toEqual(fans.map((fan) => fan.id).sort());
  }, 10_000);
});

test.for([
  ['a denied permission', (server, fan) => setPushToken(server, fan, null)],
  ['an opt-out', (server, fan) => updateSettings(server, fan, { isPushEnabled: false })],
  ['a sign-out', signOut],
  ['the expiry of the session', (server) => server.clock.setTime(new Date('2031-03-10'))],
])('after %s, a queued notification reaches the inbox only', async ([, revokeConsent], { server }) => {
  const fan = await createFanWithDevice(server);
  await queueNotification(server, { type: 'user', userId: fan.id });
  await revokeConsent(server, fan);
  await server.runQueuedJobs();

  expect(server.outbox.push).toEqual([]);
  expect((await server.getJson('/me/inbox', await signIn(server, fan.email))).items).toHaveLength(1);
});

test('registering the device again does not undo an opt-out', async ({ server }) => {
  const fan = await createFanWithDevice(server);
  await updateSettings(server, fan, { isPushEnabled: false });
  await setPushToken(server, fan, 'rotated-token');
  await notifyFan(server, fan);
  expect(server.outbox.push).toEqual([]);
});

test.for([
  ['has no permission', (server, session) => setPushToken(server, session, null)],
  ['signs out', signOut],
])('pushes continue when a second device %s', async ([, actOnSecondDevice], { server }) => {
  const fan = await createFanWithDevice(server);
  await actOnSecondDevice(server, await signIn(server, fan.email));
  await notifyFan(server, fan);
  expect(server.outbox.push).toHaveLength(1);
});

test('a device receives only the pushes of the account that registered it last', async ({ server }) => {
  const [operator, fan] = [await server.createOperator(), await server.createFan()];
  await setPushToken(server, operator, 'shared-device');
  await setPushToken(server, fan, 'shared-device');
  await notifyAudience(server, { type: 'everyone' });
  expect(server.outbox.push).toMatchObject([{ userId: fan.id }]);
});
