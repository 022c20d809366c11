import { expect } from 'vitest';
import { test } from '../support/api-test';
import { addReports, createBoard } from '../support/board';
import { announceCampaign, createPendingCampaign } from '../support/campaigns';
import { fileRightsRequest } from '../support/rights';
import { replyToInquiry, sendInquiry } from '../support/support-desk';

const EMPTY_QUEUES = { artistRequests: 0, campaigns: 0, reports: 0, rightsRequests: 0, inquiries: 0 };

async function getOverview(server) {
  return server.getJson('/admin/overview', await server.createOperator());
}

test('a pending artist request is counted', async ({ server }) => {
  await server.sendRequest('POST', '/artist-requests', {
    caller: await server.createFan(),
    body: { name: 'Amber Signal', debutDate: '2026-10-05' },
  });
  expect((await getOverview(server)).waitingCounts).toEqual({ ...EMPTY_QUEUES, artistRequests: 1 });
});

test('a won ad is counted until it is announced', async ({ server }) => {
  const { operator, campaign } = await createPendingCampaign(server);
  expect((await getOverview(server)).waitingCounts).toEqual({ ...EMPTY_QUEUES, campaigns: 1 });
  await announceCampaign(server, operator, campaign.id);
  expect((await getOverview(server)).waitingCounts).toEqual(EMPTY_QUEUES);
});

test('a photo with several reports is counted once', async ({ server }) => {
  await addReports(server, (await createBoard(server)).photo, 3);
  expect((await getOverview(server)).waitingCounts).toEqual({ ...EMPTY_QUEUES, reports: 1 });
});

test('an open rights request is counted', async ({ server }) => {
  await fileRightsRequest(server, { subjectId: await server.createArtist() });
  expect((await getOverview(server)).waitingCounts).toEqual({ ...EMPTY_QUEUES, rightsRequests: 1 });
});

test('an inquiry is counted until it is answered', async ({ server }) => {
  const { body: inquiry } = await sendInquiry(server, await server.createFan());
  expect((await getOverview(server)).waitingCounts).toEqual({ ...EMPTY_QUEUES, inquiries: 1 });
  await replyToInquiry(server, inquiry.id);
  expect((await getOverview(server)).waitingCounts).toEqual(EMPTY_QUEUES);
});

test.for([
  ['2030-03-10T15:00:10Z', null],
  ['2030-03-10T16:00:00Z', '2030-03-10'],
])('with no close by %s, the late day is %s', async ([now, lateCloseDay], { server }) => {
  await server.createArtist();
  server.clock.setTime(new Date(now));
  expect((await getOverview(server)).lateCloseDay).toBe(lateCloseDay);
});
