import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';
import {
  createFanWithPhone,
  deleteAccount,
  readUserRow,
  requestPhoneCode,
  setArtist,
  setPushToken,
  updateProfile,
} from '../support/account-settings';
import { requestSignIn, signUp } from '../support/accounts';
import { test } from '../support/api-test';
import {
  blockPoster,
  createBoard,
  pickPhoto,
  postPhoto,
  reportPhoto,
  suspendAccount,
} from '../support/board';
import { winCampaign } from '../support/campaigns';
import { uploadImage } from '../support/media';
import { claimMission } from '../support/missions';
import { replyToInquiry, sendInquiry } from '../support/support-desk';

/** Returns the tables, the job queue's included, in which any column of any row contains `text`. */
async function listTablesContaining(server, text) {
  const { rows: tables } = await server.pool.query(
    "select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker') order by 2",
  );
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rowCount } = await server.pool.query(
      `select from ${schemaname}.${tablename} record where strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

async function addSupportHistory(server, fan) {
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
    caller: await server.createOperator(),
    body: { reason: 'private reason' },
  });
}

async function addGaugeHistory(server, fan) {
  await claimMission(server, fan, 'attendance');
  await server.fillGauge(fan, 10);
  const { campaign } = await winCampaign(server, fan.artistId);
  await server.sendRequest('PUT', `/me/wins/${campaign.id}/seen`, { caller: fan });
}

/** Every free text that belongs to the returned fan contains the word "private". */
async function createFanWithHistory(server) {
  const { artistId, viewer, photo } = await createBoard(server);
  const fan = await createFanWithPhone(server, { artistId, nickname: 'private-fan' });
  await setPushToken(server, fan, 'private-token');
  await updateProfile(server, fan, { photoUrl: await uploadImage(server, fan, 'profile') });
  await blockPoster(server, viewer, await postPhoto(server, fan, { caption: 'private caption' }));
  for (const sendAction of [pickPhoto, reportPhoto, blockPoster]) await sendAction(server, fan, photo);
  const { inviteCode } = await readUserRow(server, fan);
  await setArtist(server, await signUp(server, 'friend@example.com', { inviteCode }), artistId);
  await addGaugeHistory(server, fan);
  await addSupportHistory(server, fan);
  await server.runQueuedJobs();
  await requestSignIn(server, fan.email);
  await requestPhoneCode(server, fan);
  await suspendAccount(server, fan, 'private suspension');
  return fan;
}

test('the fixture has a row in every table with an account column', async ({ server }) => {
  const fan = await createFanWithHistory(server);
  const { rows } = await server.pool.query(
    "select table_name from information_schema.columns where column_name ~ '(user|owner|operator)_id$'",
  );
  expect(await listTablesContaining(server, fan.id)).toEqual(
    expect.arrayContaining(rows.map((row) => row.table_name)),
  );
});

test('deletion leaves no personal data in any table', async ({ server }) => {
  const fan = await createFanWithHistory(server);
  const { email, phoneNumber, inviteCode, photoUrl } = await readUserRow(server, fan);
  await deleteAccount(server, fan);
  for (const text of ['private', email, phoneNumber, inviteCode, photoUrl])
    expect(await listTablesContaining(server, text), text).toEqual([]);
});

test('a day after deletion, only the tombstone, ledgers and moderation records hold the account id', async ({
  server,
}) => {
  const fan = await createFanWithHistory(server);
  await deleteAccount(server, fan);
  await server.runQueuedJobs();
  await server.advanceDays(1);
  expect(await listTablesContaining(server, fan.id)).toEqual([
    'daily_fan_fills',
    'fills',
    'gauge_entries',
    'gauge_supporters',
    'operator_actions',
    'point_transactions',
    'reports',
    'users',
  ]);
});

test("the next cleanup removes a deleted account's files", async ({ server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await postPhoto(server, fan);
  await updateProfile(server, fan, { photoUrl: await uploadImage(server, fan, 'profile') });
  await addSupportHistory(server, fan);
  await deleteAccount(server, fan);
  await server.advanceDays(0);
  const fileNames = await readdir(server.mediaDirectory, { recursive: true });
  expect(fileNames.filter((fileName) => fileName.endsWith('.jpg'))).toEqual([]);
});
