import { randomUUID } from 'node:crypto';
import { applyPointChanges } from '@cheerline/server/features/points/apply-point-changes';
import { toDayKey } from '@cheerline/shared/rules/calendar';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { claimMission } from '../support/missions';

function recordPhotoChanges(server, fan, photoId, deltas) {
  const now = server.clock.now();
  const changes = deltas.map((delta) => ({ userId: fan.id, delta, kind: 'photo', refId: photoId }));
  return server.db
    .transaction()
    .execute((trx) => applyPointChanges(trx, changes, { now, dayKey: toDayKey(now) }));
}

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
  const fan = await server.createFan();
  await recordPhotoChanges(server, fan, randomUUID(), [10, -10, 10]);
  const { items } = await server.getJson('/me/points', fan);
  expect(items.map((item) => item.reason)).toEqual(['photoRestoration', 'photoReversal', 'photo']);
});

test("a reversed reward still counts among today's rewarded photos", async ({ server }) => {
  const fan = await server.createFan();
  await recordPhotoChanges(server, fan, randomUUID(), [10, -10]);
  expect((await server.getJson('/missions', fan)).rewardedPhotoCount).toBe(1);
});

test("restoring yesterday's photo does not count among today's rewarded photos", async ({ server }) => {
  const fan = await server.createFan();
  const photoId = randomUUID();
  await recordPhotoChanges(server, fan, photoId, [10, -10]);
  await server.advanceDays(1);
  await recordPhotoChanges(server, fan, photoId, [10]);
  expect((await server.getJson('/missions', fan)).rewardedPhotoCount).toBe(0);
});
