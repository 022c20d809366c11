import { auditLedgers } from '@cheerline/server/features/audit/audit';
import { expect } from 'vitest';
import { deleteAccount, readUserRow, setArtist } from '../support/account-settings';
import { signIn, signUp } from '../support/accounts';
import { test } from '../support/api-test';
import { postPhoto, restoreAccount, suspendAccount } from '../support/board';
import { createAnnouncedCampaign } from '../support/campaigns';
import { claimMission } from '../support/missions';

const email = 'fan@example.com';

test('deletion revokes the sessions of every device', async ({ server }) => {
  const fan = await server.createFan();
  const otherSession = await signIn(server, fan.email);
  await deleteAccount(server, fan);
  expect((await server.getJson('/me/settings', otherSession)).code).toBe('unauthorized');
});

test('fills stay in the gauge after deletion', async ({ server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist(), points: 500 });
  await server.fillGauge(fan, 300);
  await deleteAccount(server, fan);
  expect((await server.getJson(`/gauge/${fan.artistId}`)).filled).toBe(300);
  expect(await auditLedgers(server.db)).toEqual([]);
});

test('a fill that races with deletion is either counted once or refused', async ({ server }) => {
  const artistId = await server.createArtist();
  const fans = await server.createFans(12, { artistId, points: 90 });
  // Deleting a photo locks its artist, which the fills also lock.
  for (const fan of fans) await postPhoto(server, fan);

  await Promise.all(
    fans.map(async (fan) => {
      const [deletion, fill] = await Promise.all([deleteAccount(server, fan), server.fillGauge(fan, 100)]);
      const { points } = await readUserRow(server, fan);
      expect(deletion.status).toBe(200);
      expect({ status: fill.status, points }).toBeOneOf([
        { status: 200, points: 0 },
        { status: 401, points: 100 },
      ]);
    }),
  );
  expect(await auditLedgers(server.db)).toEqual([]);
});

test('a suspended account can be deleted', async ({ server }) => {
  const fan = await server.createFan();
  await suspendAccount(server, fan);
  expect((await deleteAccount(server, fan)).status).toBe(200);
});

test("an ad's design outlives the operator who uploaded it", async ({ server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server);
  await deleteAccount(server, operator);
  await server.advanceDays(1);
  expect((await server.sendRequest('GET', campaign.designUrl)).status).toBe(200);
});

test.for([
  ['fan@example.com', ' Fan@Example.COM '],
  ['moonfan@gmail.com', 'moon.fan+again@gmail.com'],
])('after %j was deleted, %j rejoins and is no new fan', async ([deletedEmail, typedEmail], { server }) => {
  const artistId = await server.createArtist();
  await deleteAccount(server, await signUp(server, deletedEmail));
  expect((await setArtist(server, await signUp(server, typedEmail), artistId)).body.artistId).toBe(artistId);
  expect((await server.getJson(`/gauge/${artistId}`)).newFansToday).toBe(0);
});

test('a rejoined account earns nothing until the next KST day', async ({ server }) => {
  await deleteAccount(server, await signUp(server, email));
  const fan = await signUp(server, email);
  expect((await claimMission(server, fan, 'attendance')).body.code).toBe('rejoinedToday');
  await server.advanceTo('2030-03-10T15:00:00Z');
  expect((await claimMission(server, fan, 'attendance')).body.earned).toBe(10);
});

test('a second deletion blocks earning on its own day', async ({ server }) => {
  await deleteAccount(server, await signUp(server, email));
  await server.advanceDays(1);
  await deleteAccount(server, await signUp(server, email));
  expect((await claimMission(server, await signUp(server, email), 'attendance')).body.code).toBe(
    'rejoinedToday',
  );
});

test('a suspension continues after deletion and rejoining', async ({ server }) => {
  const fan = await signUp(server, email);
  await suspendAccount(server, fan);
  await deleteAccount(server, fan);
  expect((await claimMission(server, await signUp(server, email), 'attendance')).body).toMatchObject({
    code: 'accountSuspended',
    reason: 'Your previous account was suspended when you deleted it.',
  });
});

test('a suspension that an operator ended does not return at the next rejoin', async ({ server }) => {
  const firstAccount = await signUp(server, email);
  await suspendAccount(server, firstAccount);
  await deleteAccount(server, firstAccount);
  const secondAccount = await signUp(server, email);
  await restoreAccount(server, secondAccount);
  await deleteAccount(server, secondAccount);
  expect((await signUp(server, email)).suspensionReason).toBeNull();
});
