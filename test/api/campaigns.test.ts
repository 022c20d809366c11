import { CAMPAIGN_STATUSES } from '@cheerline/shared/rules/campaigns';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import {
  announceCampaign,
  createAnnouncedCampaign,
  createPendingCampaign,
  winCampaign,
} from '../support/campaigns';

async function listIds(server, url, caller?) {
  return (await server.getJson(url, caller)).items.map((item) => item.id);
}

test.for([
  ['2030-03-14T23:59:59+09:00', 'scheduled'],
  ['2030-03-15T00:00:00+09:00', 'running'],
  ['2030-03-20T23:59:59+09:00', 'running'],
  ['2030-03-21T00:00:00+09:00', 'done'],
])('at %s the ad is %s, before any job has run', async ([instant, expectedStatus], { server }) => {
  await createAnnouncedCampaign(server);
  await server.clock.setTime(new Date(instant));
  for (const status of CAMPAIGN_STATUSES) {
    const { items } = await server.getJson(`/campaigns?status=${status}`);
    expect(items, status).toMatchObject(status === expectedStatus ? [{ status }] : []);
  }
});

test.for([
  { instant: '2030-03-24T23:59:59+09:00', isOverdue: false },
  { instant: '2030-03-25T00:00:00+09:00', isOverdue: true },
])('at $instant isOverdue is $isOverdue', async ({ instant, isOverdue }, { server }) => {
  const { operator, campaign } = await createPendingCampaign(server);
  await server.clock.setTime(new Date(instant));
  expect(await server.getJson(`/campaigns/${campaign.id}`)).toMatchObject({
    dueDate: '2030-03-24',
    isOverdue,
  });
  expect((await server.getJson('/admin/forecast', operator)).overdueCount).toBe(Number(isOverdue));
});

test('the booking queue follows the order of winning, not rank', async ({ server }) => {
  const smallArtistId = await server.createArtist('Kite Theory');
  const leaderId = await server.createArtist('ORBIT7');
  await server.fillGauge(await server.createFan({ artistId: smallArtistId, points: 999_990 }), 999_990);
  await server.advanceDays(1);
  await server.fillGauge(await server.createFan({ artistId: leaderId, points: 500 }), 500);
  const wins = [await winCampaign(server, smallArtistId), await winCampaign(server, leaderId)];

  const details = await Promise.all(wins.map(({ campaign }) => server.getJson(`/campaigns/${campaign.id}`)));
  expect(details).toMatchObject([
    { queuePosition: 1, rankAtWin: 2 },
    { queuePosition: 2, rankAtWin: 1 },
  ]);
});

test('the desk lists the oldest win first', async ({ server }) => {
  const { operator, campaign: first } = await createPendingCampaign(server);
  const { campaign: second } = await createPendingCampaign(server, 'ORBIT7');
  expect(await listIds(server, '/admin/campaigns', operator)).toEqual([first.id, second.id]);
});

test('scheduled ads are paged by start date without gaps or repeats', async ({ server }) => {
  const artistId = await server.createArtist();
  const operator = await server.createOperator();
  for (const startDate of ['2030-03-17', '2030-03-12', '2030-03-17'])
    await announceCampaign(server, operator, (await winCampaign(server, artistId)).campaign.id, {
      startDate,
    });

  const firstPage = await server.getJson('/campaigns?status=scheduled&limit=2');
  const secondPage = await server.getJson(
    `/campaigns?status=scheduled&limit=2&cursor=${firstPage.nextCursor}`,
  );
  expect([...firstPage.items, ...secondPage.items].map((item) => item.round)).toEqual([2, 1, 3]);
});

test("a hidden artist's ad leaves the public list and stays on the desk", async ({ server }) => {
  const { artistId, operator, campaign } = await createPendingCampaign(server);
  await server.db
    .updateTable('artists')
    .set({ status: 'hidden', hiddenReason: 'The artist asked for it.' })
    .where('id', '=', artistId)
    .execute();
  expect(await listIds(server, '/campaigns')).toEqual([]);
  expect(await listIds(server, '/admin/campaigns', operator)).toEqual([campaign.id]);
});

test('the overview holds the ended ad and the one being booked', async ({ server }) => {
  const { artistId } = await createAnnouncedCampaign(server);
  await server.advanceDays(11);
  await winCampaign(server, artistId);
  expect(await server.getJson(`/artists/${artistId}/campaign-overview`)).toMatchObject({
    latest: [{ round: 1, status: 'done' }],
    upcoming: [{ round: 2, status: 'pending' }],
  });
});

test('the overview holds both ads that are on screen together', async ({ server }) => {
  const { artistId, operator } = await createAnnouncedCampaign(server);
  await announceCampaign(server, operator, (await winCampaign(server, artistId)).campaign.id);
  await server.advanceDays(6);
  expect((await server.getJson(`/artists/${artistId}/campaign-overview`)).latest).toMatchObject([
    { round: 1, status: 'running' },
    { round: 2, status: 'running' },
  ]);
});

test('the database refuses to delete a campaign', async ({ server }) => {
  await createPendingCampaign(server);
  await expect(server.db.deleteFrom('campaigns').execute()).rejects.toThrow('DELETE is not allowed');
});

test('the forecast counts pending and scheduled ads as owed', async ({ server }) => {
  const { artistId, operator } = await createAnnouncedCampaign(server);
  await winCampaign(server, artistId);
  expect(await server.getJson('/admin/forecast', operator)).toMatchObject({
    pendingCount: 1,
    scheduledCount: 1,
  });
});

test('the forecast lists the gauges within 30 days of completing, soonest first', async ({ server }) => {
  for (const [name, points] of Object.entries({ Slow: 1_000, Steady: 40_000, Fast: 100_000 }))
    await server.fillGauge(
      await server.createFan({ artistId: await server.createArtist(name), points }),
      points,
    );
  expect(await server.getJson('/admin/forecast', await server.createOperator())).toMatchObject({
    items: [
      { artist: { name: 'Fast' }, daysToFinish: 9, adCount: 3 },
      { artist: { name: 'Steady' }, daysToFinish: 24, adCount: 1 },
    ],
    expectedAdCount: 4,
  });
});
