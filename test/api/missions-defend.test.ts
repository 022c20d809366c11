import { expect } from 'vitest';
import { test } from '../support/api-test';
import { claimMission, createDefendingFan } from '../support/missions';

test('fills that add up to 100P earn 30P', async ({ server }) => {
  const fan = await createDefendingFan(server);
  await server.fillGauge(fan, 60);
  await server.fillGauge(fan, 40);
  expect((await claimMission(server, fan, 'defend')).body).toMatchObject({ earned: 30, balance: 430 });
});

test("yesterday's fills do not count toward the 100P", async ({ server }) => {
  const fan = await createDefendingFan(server);
  await server.fillGauge(fan, 99);
  expect((await claimMission(server, fan, 'defend')).body).toMatchObject({
    code: 'defendIncomplete',
    remaining: 1,
  });
});

test('the reward is claimed once', async ({ server }) => {
  const fan = await createDefendingFan(server);
  await server.fillGauge(fan, 200);
  await claimMission(server, fan, 'defend');
  expect((await claimMission(server, fan, 'defend')).body.message).toBe('already done today');
});

test('every fandom that shared first place defends, and no other', async ({ server }) => {
  const fans = [];
  for (const [name, points] of Object.entries({ ORBIT7: 500, 'Velvet Hour': 500, 'Sixth Wave': 300 })) {
    const fan = await server.createFan({ artistId: await server.createArtist(name), points });
    await server.fillGauge(fan, points);
    fans.push(fan);
  }
  await server.advanceDays(1);
  const responses = await Promise.all(fans.map((fan) => claimMission(server, fan, 'defend')));
  expect(responses.map((response) => response.body.code)).toEqual([
    'defendIncomplete',
    'defendIncomplete',
    'defendUnavailable',
  ]);
});

test('fills for a previous artist do not count', async ({ server }) => {
  const { artistId } = await createDefendingFan(server);
  const fan = await server.createFan({ artistId: await server.createArtist('ORBIT7'), points: 100 });
  await server.fillGauge(fan, 100);
  await server.sendRequest('PUT', '/me/artist', { caller: fan, body: { artistId } });
  expect((await server.getJson('/missions', fan)).defend.filled).toBe(0);
});

test('a claimed result stays after a change of artist', async ({ server }) => {
  const fan = await createDefendingFan(server);
  await server.fillGauge(fan, 100);
  await claimMission(server, fan, 'defend');
  const artistId = await server.createArtist('ORBIT7');
  await server.sendRequest('PUT', '/me/artist', { caller: fan, body: { artistId } });
  expect((await server.getJson('/missions', fan)).defend).toEqual({
    artistName: 'Mint Parade',
    filled: 100,
    isDone: true,
  });
});

test('the mission ends after a day without first place', async ({ server }) => {
  const fan = await createDefendingFan(server);
  await server.advanceDays(1);
  expect((await server.getJson('/missions', fan)).defend).toBeNull();
});
