import { withdrawDesign } from '@cheerline/server/features/campaigns/withdraw-design';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import {
  addStationPhotos,
  announceCampaign,
  createAnnouncedCampaign,
  createPendingCampaign,
  winCampaign,
} from '../support/campaigns';

const REASON = 'The station refused the ad.';

function requeueCampaign(server, { operator, campaign }, fields = {}) {
  return server.sendRequest('POST', `/admin/campaigns/${campaign.id}/requeue`, {
    caller: operator,
    body: { reason: REASON, ...fields },
  });
}

/** Returns the campaign after the withdrawal. */
async function commitWithdrawal(server, campaignId) {
  await server.db
    .transaction()
    .execute((trx) => withdrawDesign(trx, { campaignId, reason: REASON, now: server.clock.now() }));
  return server.getJson(`/campaigns/${campaignId}`);
}

test('a requeued ad is pending, with its reason and a new due date', async ({ server }) => {
  const fixture = await createAnnouncedCampaign(server);
  await server.advanceDays(6);
  expect((await requeueCampaign(server, fixture)).body).toMatchObject({
    status: 'pending',
    station: null,
    dueDate: '2030-03-30',
    changes: [{ kind: 'requeued', reason: REASON }, { kind: 'announced' }],
  });
});

test('a requeued ad goes ahead of later wins', async ({ server }) => {
  const fixture = await createAnnouncedCampaign(server);
  const { campaign: laterWin } = await createPendingCampaign(server, 'ORBIT7');
  await requeueCampaign(server, fixture);
  expect((await server.getJson(`/campaigns/${laterWin.id}`)).queuePosition).toBe(2);
});

test('a retried requeue records one change', async ({ server }) => {
  const fixture = await createAnnouncedCampaign(server);
  await requeueCampaign(server, fixture, { expectedVersion: 2 });
  expect((await requeueCampaign(server, fixture, { expectedVersion: 2 })).body.changes).toHaveLength(2);
});

test('a requeue of an outdated version is refused', async ({ server }) => {
  const fixture = await createAnnouncedCampaign(server);
  expect((await requeueCampaign(server, fixture, { expectedVersion: 1 })).body.code).toBe(
    'campaignVersionConflict',
  );
});

test('an ad whose design is withdrawn stays owed', async ({ server }) => {
  const { campaign } = await createAnnouncedCampaign(server);
  expect(await commitWithdrawal(server, campaign.id)).toMatchObject({
    status: 'pending',
    designUrl: null,
    isDesignWithdrawn: true,
  });
});

test('an ended ad stays ended when its design is withdrawn', async ({ server }) => {
  const { campaign } = await createAnnouncedCampaign(server);
  await server.advanceDays(11);
  expect(await commitWithdrawal(server, campaign.id)).toMatchObject({ status: 'done', designUrl: null });
});

test('a withdrawn design and the station photos of it are no longer served', async ({ server }) => {
  const fixture = await createAnnouncedCampaign(server);
  await server.advanceDays(5);
  const { id, designUrl, photos } = (await addStationPhotos(server, fixture)).body;
  await commitWithdrawal(server, id);
  for (const url of [designUrl, photos[0].url])
    expect((await server.sendRequest('GET', url)).status).toBe(404);
});

test('a withdrawal reaches every ad that uses the same file', async ({ server }) => {
  const { artistId, operator, campaign } = await createAnnouncedCampaign(server);
  const { campaign: secondCampaign } = await winCampaign(server, artistId);
  await announceCampaign(server, operator, secondCampaign.id, { designUrl: campaign.designUrl });
  await commitWithdrawal(server, campaign.id);
  expect((await server.getJson(`/campaigns/${secondCampaign.id}`)).status).toBe('pending');
});

test('a withdrawn design cannot be announced again', async ({ server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server);
  await commitWithdrawal(server, campaign.id);
  const response = await announceCampaign(server, operator, campaign.id, { designUrl: campaign.designUrl });
  expect(response.body.code).toBe('uploadNotFound');
});

test('a new design schedules the ad again after a withdrawal', async ({ server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server);
  await commitWithdrawal(server, campaign.id);
  expect((await announceCampaign(server, operator, campaign.id)).body).toMatchObject({
    status: 'scheduled',
    isDesignWithdrawn: false,
  });
});

test('a pending ad has no design to withdraw', async ({ server }) => {
  const { campaign } = await createPendingCampaign(server);
  await expect(commitWithdrawal(server, campaign.id)).rejects.toMatchObject({ code: 'campaignHasNoDesign' });
});
