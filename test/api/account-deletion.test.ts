import { readdir } from 'node:fs/promises';
import { auditLedgers } from '@cheerline/server/features/audit/audit';
import { expect } from 'vitest';
import {
  createFanWithPhone,
  deleteAccount,
  PHONE_NUMBER,
  readUserRow,
  requestPhoneCode,
  setArtist,
  setPushToken,
  updateProfile,
} from '../support/account-settings';
import { requestSignIn, signIn, signUp } from '../support/accounts';
import { test } from '../support/api-test';
import { createBoard, listPhotoIds, postPhoto, suspendAccount } from '../support/board';
import { createAnnouncedCampaign } from '../support/campaigns';
import { uploadImage } from '../support/media';
import { claimMission } from '../support/missions';
import { createNotice, replyToInquiry, sendInquiry } from '../support/support-desk';

const email = 'fan@example.com';

/** Returns the names of the tables in which any column of any row contains `text`. */
async function listTablesContaining(server, text) {
  const { rows: tables } = await server.pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await server.pool.query(
      `select from ${tablename} record where strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

async function createFanWithHistory(server) {
  const fan = await createFanWithPhone(server, { artistId: await server.createArtist() });
  const operator = await server.createOperator();
  await setPushToken(server, fan, 'private-token');
  await claimMission(server, fan, 'attendance');
  await postPhoto(server, fan, { caption: 'private caption' });
  await updateProfile(server, fan, { photoUrl: await uploadImage(server, fan, 'profile') });
  const inquiry = await sendInquiry(server, fan, {
    body: 'private question',
    imageUrls: [await uploadImage(server, fan, 'inquiry')],
  });
  await replyToInquiry(server, inquiry.body.id, 'private reply');
  const request = await server.sendRequest('POST', '/artist-requests', {
    caller: fan,
    body: { name: 'private artist', debutDate: '2020-01-01' },
  });
  await server.sendRequest('POST', `/admin/artist-requests/${request.body.id}/reject`, {
    caller: operator,
    body: { reason: 'private reason' },
  });
  await createNotice(server, operator);
  await server.runQueuedJobs();
  await requestSignIn(server, fan.email);
  await requestPhoneCode(server, fan);
  return fan;
}

test('deletion leaves no personal text in any table', async ({ server }) => {
  const fan = await createFanWithHistory(server);
  expect(await listTablesContaining(server, 'private')).toEqual([
    'artist_requests',
    'inquiries',
    'notifications',
    'photos',
    'users',
  ]);
  await deleteAccount(server, fan);
  for (const text of ['private', fan.email, fan.nickname, PHONE_NUMBER])
    expect(await listTablesContaining(server, text), text).toEqual([]);
});

test('a day after deletion, only the tombstone and the ledger hold the account id', async ({ server }) => {
  const fan = await createFanWithHistory(server);
  await deleteAccount(server, fan);
  await server.advanceDays(1);
  expect(await listTablesContaining(server, fan.id)).toEqual(['point_transactions', 'users']);
});

test("the next cleanup removes a deleted account's files", async ({ server }) => {
  await deleteAccount(server, await createFanWithHistory(server));
  await server.advanceDays(0);
  const fileNames = await readdir(server.mediaDirectory, { recursive: true });
  expect(fileNames.filter((fileName) => fileName.endsWith('.jpg'))).toEqual([]);
});

test("a deleted account's photos leave the board", async ({ server }) => {
  const { poster, viewer } = await createBoard(server);
  await deleteAccount(server, poster);
  expect(await listPhotoIds(server, viewer)).toEqual([]);
});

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
