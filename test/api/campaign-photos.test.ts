import { MAX_STATION_PHOTOS } from '@cheerline/shared/rules/campaigns';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { addStationPhotos, createAnnouncedCampaign } from '../support/campaigns';
import { START_DAY } from '../support/test-server';

function createRunningCampaign(server) {
  return createAnnouncedCampaign(server, { startDate: START_DAY });
}

test('a station photo is refused before the ad starts', async ({ server }) => {
  const response = await addStationPhotos(server, await createAnnouncedCampaign(server));
  expect(response.body.code).toBe('campaignNotStarted');
});

test('a retried request adds a station photo once', async ({ server }) => {
  const fixture = await createRunningCampaign(server);
  const [photo] = (await addStationPhotos(server, fixture)).body.photos;
  await addStationPhotos(server, fixture, [photo.url]);
  expect((await server.getJson(`/campaigns/${fixture.campaign.id}`)).photos).toEqual([photo]);
});

test('a station photo over the limit is refused', async ({ server }) => {
  const fixture = await createRunningCampaign(server);
  for (let index = 0; index < MAX_STATION_PHOTOS; index++) await addStationPhotos(server, fixture);
  expect((await addStationPhotos(server, fixture)).body).toMatchObject({
    code: 'tooManyStationPhotos',
    max: MAX_STATION_PHOTOS,
  });
});

test('a removed station photo is no longer served', async ({ server }) => {
  const fixture = await createRunningCampaign(server);
  const [photo] = (await addStationPhotos(server, fixture)).body.photos;
  await server.sendRequest('DELETE', `/admin/campaigns/${fixture.campaign.id}/photos/${photo.id}`, {
    caller: fixture.operator,
  });
  expect((await server.sendRequest('GET', photo.url)).status).toBe(404);
});
