import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { addGaugeBonus, fillAsNewFan } from '../support/gauge';

test('a round accounts for its points by source and by day', async ({ server }) => {
  const artistId = await server.createArtist();
  await fillAsNewFan(server, artistId, 300);
  await server.advanceDays(1);
  await fillAsNewFan(server, artistId, 200);
  await addGaugeBonus(server, artistId, 'rankBonus', 20_000);

  expect(await server.getJson(`/gauge/${artistId}/rounds/1`)).toMatchObject({
    filled: 20_500,
    supporterCount: 2,
    amounts: { fan: 500, rankBonus: 20_000, newFanBonus: 0 },
    days: [
      { dayKey: '2030-03-11', total: 20_200, amounts: { fan: 200, rankBonus: 20_000, newFanBonus: 0 } },
      { dayKey: '2030-03-10', total: 300, amounts: { fan: 300, rankBonus: 0, newFanBonus: 0 } },
    ],
  });
});

test("an overflowing fill counts toward the fan's part of both rounds", async ({ server }) => {
  const artistId = await server.createArtist();
  await fillAsNewFan(server, artistId, 999_900);
  const fan = await fillAsNewFan(server, artistId, 300);

  expect((await server.getJson(`/gauge/${artistId}/rounds/1`, fan)).ownAmount).toBe(100);
  expect((await server.getJson(`/gauge/${artistId}/rounds/2`, fan)).ownAmount).toBe(200);
});

test('top supporters with equal amounts share a rank', async ({ server }) => {
  const artistId = await server.createArtist();
  await fillAsNewFan(server, artistId, 500);
  await fillAsNewFan(server, artistId, 500);
  const viewer = await fillAsNewFan(server, artistId, 300);

  expect((await server.getJson(`/gauge/${artistId}/rounds/1`, viewer)).topSupporters).toMatchObject([
    { rank: 1, amount: 500, isOwn: false },
    { rank: 1, amount: 500, isOwn: false },
    { rank: 3, amount: 300, isOwn: true, supporter: { nickname: viewer.nickname } },
  ]);
});

test('a signed-out viewer gets no supporters', async ({ server }) => {
  const artistId = await server.createArtist();
  await fillAsNewFan(server, artistId, 500);
  expect(await server.getJson(`/gauge/${artistId}/rounds/1`)).toMatchObject({
    topSupporters: null,
    ownAmount: null,
  });
});

test('an anonymous fan is listed without a name or id', async ({ server }) => {
  const artistId = await server.createArtist();
  const fan = await fillAsNewFan(server, artistId, 500);
  await server.db.updateTable('users').set({ isAnonymous: true }).where('id', '=', fan.id).execute();
  const viewer = await server.createFan();

  const { topSupporters } = await server.getJson(`/gauge/${artistId}/rounds/1`, viewer);
  const { entries } = await server.getJson(`/gauge/${artistId}/latest`, viewer);
  expect(topSupporters).toEqual([{ rank: 1, amount: 500, supporter: null, isOwn: false }]);
  expect(entries).toMatchObject([{ amount: 500, supporter: null }]);
  expect(JSON.stringify(entries)).not.toContain(fan.id);
});

test("a deleted account's points stay in the round without a name", async ({ server }) => {
  const artistId = await server.createArtist();
  await server.sendRequest('DELETE', '/me', { caller: await fillAsNewFan(server, artistId, 500) });

  expect(await server.getJson(`/gauge/${artistId}/rounds/1`, await server.createFan())).toMatchObject({
    filled: 500,
    topSupporters: [{ amount: 500, supporter: null }],
  });
});

test('a blocked fan is anonymous only to the viewer who blocked them', async ({ server }) => {
  const artistId = await server.createArtist();
  const fan = await fillAsNewFan(server, artistId, 500);
  const [blocker, otherViewer] = await server.createFans(2);
  await server.db.insertInto('userBlocks').values({ userId: blocker.id, blockedUserId: fan.id }).execute();

  expect((await server.getJson(`/gauge/${artistId}/latest`, blocker)).entries[0].supporter).toBeNull();
  expect((await server.getJson(`/gauge/${artistId}/latest`, otherViewer)).entries[0].supporter.id).toBe(
    fan.id,
  );
});

test('the latest entries are the newest five across rounds', async ({ server }) => {
  const artistId = await server.createArtist();
  for (const amount of [1, 2, 3, 4, 1_000_000]) await fillAsNewFan(server, artistId, amount);

  const { entries } = await server.getJson(`/gauge/${artistId}/latest`, await server.createFan());
  expect(entries.map((entry) => entry.amount)).toEqual([10, 999_990, 4, 3, 2]);
});

test('rounds are paged newest first, and a completed one names its campaign', async ({ server }) => {
  const artistId = await server.createArtist();
  await fillAsNewFan(server, artistId, 2_000_050);

  const firstPage = await server.getJson(`/gauge/${artistId}/rounds?limit=2`);
  const secondPage = await server.getJson(`/gauge/${artistId}/rounds?limit=2&cursor=${firstPage.nextCursor}`);
  expect(firstPage.items).toMatchObject([
    { round: 3, filled: 50, completedOn: null, campaignId: null },
    { round: 2, filled: 1_000_000, completedOn: '2030-03-10', campaignId: expect.any(String) },
  ]);
  expect(secondPage).toMatchObject({ items: [{ round: 1 }], nextCursor: null });
});

test.for([
  ['2', 404],
  ['0', 400],
  ['first', 400],
  ['99999999999', 400],
])('round "%s" of a new artist is refused with %i', async ([round, expectedStatus], { server }) => {
  const response = await server.sendRequest('GET', `/gauge/${await server.createArtist()}/rounds/${round}`);
  expect(response.status).toBe(expectedStatus);
});

test('an unknown artist has no rounds', async ({ server }) => {
  expect((await server.sendRequest('GET', `/gauge/${randomUUID()}/rounds`)).status).toBe(404);
});

test('the pace covers the last seven days across rounds', async ({ server }) => {
  const artistId = await server.createArtist();
  await fillAsNewFan(server, artistId, 999_700);
  await server.advanceDays(1);
  await fillAsNewFan(server, artistId, 650);
  await server.advanceDays(6);

  expect((await server.getJson(`/gauge/${artistId}`)).dailyPace).toBe(650 / 6.5);
});
