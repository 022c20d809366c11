import { expect } from 'vitest';
import { test } from '../support/api-test';
import { createBoard, decidePhoto, deletePhoto, postPhoto } from '../support/board';
import { claimMission } from '../support/missions';

test('the history lists each change with its artist and the balance after it', async ({ server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await claimMission(server, fan, 'attendance');
  await claimMission(server, fan, 'compat');
  await server.fillGauge(fan, 12);
  expect((await server.getJson('/me/points', fan)).items).toMatchObject([
    { reason: 'fill', delta: -12, balanceAfter: 3, artistName: 'Mint Parade' },
    { reason: 'compat', delta: 5, balanceAfter: 15, artistName: 'Mint Parade' },
    { reason: 'attendance', delta: 10, balanceAfter: 10, artistName: null },
  ]);
});

test("the history omits other fans' changes", async ({ server }) => {
  await server.createFan({ points: 500 });
  expect((await server.getJson('/me/points', await server.createFan())).items).toEqual([]);
});

test('a change between two pages causes no repeat and no gap', async ({ server }) => {
  const fan = await server.createFan();
  await claimMission(server, fan, 'attendance');
  await claimMission(server, fan, 'fortune');
  const { nextCursor } = await server.getJson('/me/points?limit=1', fan);
  await claimMission(server, fan, 'roulette');
  expect(await server.getJson(`/me/points?cursor=${nextCursor}`, fan)).toMatchObject({
    items: [{ reason: 'attendance' }],
    nextCursor: null,
  });
});

test("the history distinguishes a photo's reward, reversal and restoration", async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await decidePhoto(server, photo, 'hide');
  await decidePhoto(server, photo, 'restore');
  const { items } = await server.getJson('/me/points', poster);
  expect(items.map((item) => item.reason)).toEqual(['photoRestoration', 'photoReversal', 'photo']);
});

test("a deleted photo still counts among today's rewarded photos", async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await deletePhoto(server, poster, photo);
  expect((await server.getJson('/missions', poster)).rewardedPhotoCount).toBe(1);
});

test("a fourth photo does not count among today's rewarded photos", async ({ server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  for (let postCount = 0; postCount < 4; postCount++) await postPhoto(server, fan);
  expect((await server.getJson('/missions', fan)).rewardedPhotoCount).toBe(3);
});
