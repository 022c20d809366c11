import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { signUp } from '../support/accounts';
import { test } from '../support/api-test';
import { createPendingCampaign } from '../support/campaigns';
import { setArtistStatus } from '../support/rights';

/** Creates an artist whose only fan chose it just now and filled 200 of their 500 points. */
async function createFandom(server) {
  const artistId = await server.createArtist();
  const fan = { ...(await server.createFan({ points: 500 })), artistId };
  await chooseArtist(server, fan, artistId);
  await server.fillGauge(fan, 200);
  return { artistId, fan };
}

function chooseArtist(server, fan, artistId) {
  return server.sendRequest('PUT', '/me/artist', { caller: fan, body: { artistId } });
}

async function correctArtist(server, artistId, fields) {
  return server.sendRequest('PUT', `/admin/artists/${artistId}`, {
    caller: await server.createOperator(),
    body: { name: 'Mint Parade', debutDate: '2021-05-17', aliases: [], reason: 'A typo.', ...fields },
  });
}

async function listInboxTitles(server, fan) {
  await server.runQueuedJobs();
  return (await server.getJson('/me/inbox', fan)).items.map((item) => item.title.en);
}

test("a hidden artist leaves the list and today's ranking at once", async ({ server }) => {
  const { artistId } = await createFandom(server);
  expect((await server.getJson('/ranking')).items).toHaveLength(1);
  await setArtistStatus(server, artistId, 'hidden');
  expect((await server.getJson('/artists')).items).toEqual([]);
  expect((await server.getJson('/ranking')).items).toEqual([]);
});

test('operators can list hidden artists with their reasons', async ({ server }) => {
  await server.createArtist('ORBIT7');
  await setArtistStatus(server, await server.createArtist(), 'hidden', 'On a break.');
  const { items } = await server.getJson('/admin/hidden-artists', await server.createOperator());
  expect(items).toMatchObject([{ name: 'Mint Parade', hiddenReason: 'On a break.' }]);
});

test("a hidden artist's gauge refuses fills", async ({ server }) => {
  const { artistId, fan } = await createFandom(server);
  await setArtistStatus(server, artistId, 'hidden');
  expect((await server.fillGauge(fan, 100)).body.code).toBe('artistHidden');
});

test("a hidden artist's ads stay owed", async ({ server }) => {
  const { artistId, operator, campaign } = await createPendingCampaign(server);
  await setArtistStatus(server, artistId, 'hidden');
  expect((await server.getJson('/admin/campaigns', operator)).items).toMatchObject([
    { id: campaign.id, status: 'pending' },
  ]);
});

test('a fan of a hidden artist can choose another at once, with every point', async ({ server }) => {
  const { artistId, fan } = await createFandom(server);
  await setArtistStatus(server, artistId, 'hidden');
  const otherArtistId = await server.createArtist('ORBIT7');
  expect((await chooseArtist(server, fan, otherArtistId)).body).toMatchObject({
    artistId: otherArtistId,
    points: 300,
  });
});

test('restoring an artist brings back its listing, gauge and rank', async ({ server }) => {
  const { artistId } = await createFandom(server);
  const readPublicState = () =>
    Promise.all(['/artists', `/gauge/${artistId}`, '/ranking'].map((url) => server.getJson(url)));
  const expectedState = await readPublicState();
  await setArtistStatus(server, artistId, 'hidden');
  expect(await readPublicState()).not.toEqual(expectedState);
  await setArtistStatus(server, artistId, 'active');
  expect(await readPublicState()).toEqual(expectedState);
});

test('a fan who filled the open round is told of the restore after moving on', async ({ server }) => {
  const { artistId, fan } = await createFandom(server);
  await setArtistStatus(server, artistId, 'hidden');
  await server.runQueuedJobs();
  await chooseArtist(server, fan, await server.createArtist('ORBIT7'));
  await setArtistStatus(server, artistId, 'active');
  expect(await listInboxTitles(server, fan)).toEqual([
    'Mint Parade is listed again',
    'Mint Parade was hidden',
  ]);
});

test('a repeated status change is published once', async ({ server }) => {
  const artistId = await server.createArtist();
  await Promise.all([
    setArtistStatus(server, artistId, 'hidden'),
    setArtistStatus(server, artistId, 'hidden'),
  ]);
  expect((await server.getJson('/decisions')).items).toHaveLength(1);
});

test('the status of an unknown artist cannot be set', async ({ server }) => {
  expect((await setArtistStatus(server, randomUUID(), 'hidden')).status).toBe(404);
});

test('the fandom is told of a corrected name', async ({ server }) => {
  const { artistId, fan } = await createFandom(server);
  await correctArtist(server, artistId, { name: 'MINT PARADE' });
  expect(await listInboxTitles(server, fan)).toEqual(['Mint Parade is now listed as MINT PARADE']);
});

test("a correction to another artist's identity is refused", async ({ server }) => {
  await server.createArtist('ORBIT7');
  const response = await correctArtist(server, await server.createArtist(), { name: 'orbit 7' });
  expect(response.body.code).toBe('artistAlreadyListed');
});

test('an added alias can no longer be taken as a nickname', async ({ server }) => {
  await correctArtist(server, await server.createArtist(), { aliases: ['민퍼'] });
  expect((await signUp(server, 'fan@example.com', { nickname: '민퍼' })).code).toBe('nicknameIsArtistName');
});
