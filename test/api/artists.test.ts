import { addHours } from 'date-fns/addHours';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { START_TIME } from '../support/test-server';

function chooseArtist(server, fan, artistId) {
  return server.sendRequest('PUT', '/me/artist', { caller: fan, body: { artistId } });
}

test('artists are paged by name without repeats or gaps', async ({ server }) => {
  for (const name of ['delta', 'Alpha', 'Charlie', 'bravo']) await server.createArtist(name);
  const firstPage = await server.getJson('/artists?limit=3');
  const secondPage = await server.getJson(`/artists?limit=3&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items].map((artist) => artist.name)).toEqual([
    'Alpha',
    'bravo',
    'Charlie',
    'delta',
  ]);
  expect(secondPage.nextCursor).toBeNull();
});

test('the artist can change exactly 168 hours after the last choice', async ({ server }) => {
  const fan = await server.createFan();
  await chooseArtist(server, fan, await server.createArtist('First'));
  const secondArtistId = await server.createArtist('Second');
  const unlockTime = addHours(START_TIME, 168);

  await server.advanceTo(unlockTime.getTime() - 1);
  expect((await chooseArtist(server, fan, secondArtistId)).body).toMatchObject({
    code: 'artistChangeLocked',
    lockedUntil: unlockTime.toISOString(),
  });
  await server.advanceTo(unlockTime);
  expect((await chooseArtist(server, fan, secondArtistId)).body.artistId).toBe(secondArtistId);
});

test('repeating the first choice counts one new fan', async ({ server }) => {
  const artistId = await server.createArtist();
  const fan = await server.createFan();
  await Promise.all([chooseArtist(server, fan, artistId), chooseArtist(server, fan, artistId)]);
  expect((await server.getJson(`/gauge/${artistId}`)).newFansToday).toBe(1);
});

test('after an artist change the balance follows the fan and fills stay', async ({ server }) => {
  const artistId = await server.createArtist('First');
  const fan = await server.createFan({ artistId, points: 500 });
  await server.fillGauge(fan, 200);
  expect((await chooseArtist(server, fan, await server.createArtist('Second'))).body.points).toBe(300);
  expect((await server.getJson(`/gauge/${artistId}`)).filled).toBe(200);
});
