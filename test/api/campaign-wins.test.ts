import { expect } from 'vitest';
import { test } from '../support/api-test';
import { createPendingCampaign, winCampaign } from '../support/campaigns';

async function getUnseenWin(server, fan) {
  return (await server.getJson('/me/wins/unseen', fan)).win;
}

function markWinSeen(server, fan, campaignId) {
  return server.sendRequest('PUT', `/me/wins/${campaignId}/seen`, { caller: fan });
}

function chooseArtist(server, fan, artistId) {
  return server.sendRequest('PUT', '/me/artist', { caller: fan, body: { artistId } });
}

/** Returns a fan who filled round 1 only, after another fan's fill completed rounds 1 to 3. */
async function createFirstRoundSupporter(server) {
  const artistId = await server.createArtist();
  const fan = await server.createFan({ artistId, points: 10 });
  await server.fillGauge(fan, 10);
  await server.fillGauge(await server.createFan({ artistId, points: 3_000_000 }), 3_000_000);
  return fan;
}

test('a current fan who did not fill is shown the win', async ({ server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  const { campaign } = await winCampaign(server, fan.artistId);
  expect(await getUnseenWin(server, fan)).toEqual({ campaignId: campaign.id, winCount: 1 });
});

test('a win is shown once', async ({ server }) => {
  const { fan, campaign } = await createPendingCampaign(server);
  await markWinSeen(server, fan, campaign.id);
  expect(await getUnseenWin(server, fan)).toBeNull();
});

test('a win from before the fan joined is not shown', async ({ server }) => {
  const fan = await server.createFan();
  const { artistId } = await createPendingCampaign(server);
  await server.advanceDays(1);
  await chooseArtist(server, fan, artistId);
  expect(await getUnseenWin(server, fan)).toBeNull();
});

test('a supporter who left before the round completed is shown the win', async ({ server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist(), points: 10 });
  await server.fillGauge(fan, 10);
  await chooseArtist(server, fan, await server.createArtist('ORBIT7'));
  const { campaign } = await winCampaign(server, fan.artistId);
  expect(await getUnseenWin(server, fan)).toMatchObject({ campaignId: campaign.id });
});

test('several rounds won at once are reported as the newest one', async ({ server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist(), points: 3_000_000 });
  await server.fillGauge(fan, 3_000_000);
  const { campaignId, winCount } = await getUnseenWin(server, fan);
  expect({ winCount, ...(await server.getJson(`/campaigns/${campaignId}`)) }).toMatchObject({
    winCount: 3,
    round: 3,
  });
});

test('a supporter is shown the round with their ticket before later rounds', async ({ server }) => {
  const fan = await createFirstRoundSupporter(server);
  const [ticket] = (await server.getJson('/me/tickets', fan)).items;
  expect(await getUnseenWin(server, fan)).toEqual({ campaignId: ticket.id, winCount: 1 });
});

test('the rounds after a seen ticket are reported together', async ({ server }) => {
  const fan = await createFirstRoundSupporter(server);
  await markWinSeen(server, fan, (await getUnseenWin(server, fan)).campaignId);
  expect(await getUnseenWin(server, fan)).toMatchObject({ winCount: 2 });
});

test('opening an older ticket does not make a newer win unseen', async ({ server }) => {
  const { artistId, fan, campaign: olderCampaign } = await createPendingCampaign(server);
  await markWinSeen(server, fan, (await winCampaign(server, artistId)).campaign.id);
  await markWinSeen(server, fan, olderCampaign.id);
  expect(await getUnseenWin(server, fan)).toBeNull();
});

test('a ticket holds only the part of a fill that went into the completed round', async ({ server }) => {
  const artistId = await server.createArtist();
  await server.fillGauge(await server.createFan({ artistId, points: 999_900 }), 999_900);
  const fan = await server.createFan({ artistId, points: 300 });
  await server.fillGauge(fan, 300);
  expect((await server.getJson('/me/tickets', fan)).items).toMatchObject([{ round: 1, ownAmount: 100 }]);
});

test('a ticket is kept after a change of artist', async ({ server }) => {
  const { fan, campaign } = await createPendingCampaign(server);
  await chooseArtist(server, fan, await server.createArtist('ORBIT7'));
  expect((await server.getJson('/me/tickets', fan)).items).toMatchObject([{ id: campaign.id }]);
});
