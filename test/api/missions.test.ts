import { hash } from 'node:crypto';
import { deriveFortune } from '@cheerline/shared/rules/fortune';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { claimMission } from '../support/missions';
import { START_DAY } from '../support/test-server';

async function createFanWithArtist(server) {
  return server.createFan({ artistId: await server.createArtist() });
}

test('the fortune pays 5P and derives from the user id and the day', async ({ server }) => {
  const fan = await server.createFan();
  expect((await claimMission(server, fan, 'fortune')).body).toMatchObject({
    earned: 5,
    balance: 5,
    fortune: deriveFortune(hash('sha256', `${fan.id}:${START_DAY}`)),
  });
});

test('compatibility pays 5P and scores the birth date with the debut date', async ({ server }) => {
  const fan = await createFanWithArtist(server);
  expect((await claimMission(server, fan, 'compat')).body).toMatchObject({ earned: 5, compat: 86 });
});

test('compatibility pays again for another artist on the same day', async ({ server }) => {
  const fan = await createFanWithArtist(server);
  await claimMission(server, fan, 'compat');
  const artistId = await server.createArtist('ORBIT7', { debutDate: '2019-03-04' });
  await server.sendRequest('PUT', '/me/artist', { caller: fan, body: { artistId } });
  expect((await claimMission(server, fan, 'compat')).body).toMatchObject({ balance: 10, compat: 87 });
});

test('compatibility needs an artist', async ({ server }) => {
  const response = await claimMission(server, await server.createFan(), 'compat');
  expect(response).toMatchObject({ status: 409, body: { code: 'artistRequired' } });
});

test('compatibility with a hidden artist is refused', async ({ server }) => {
  const fan = await createFanWithArtist(server);
  await server.db.updateTable('artists').set({ status: 'hidden', hiddenReason: 'Rights request' }).execute();
  expect((await claimMission(server, fan, 'compat')).body.code).toBe('artistHidden');
});

test('the status keeps the results of the day', async ({ server }) => {
  const fan = await createFanWithArtist(server);
  const { fortune } = (await claimMission(server, fan, 'fortune')).body;
  const { compat } = (await claimMission(server, fan, 'compat')).body;
  const { earned } = (await claimMission(server, fan, 'roulette')).body;
  await server.advanceTo('2030-03-10T14:59:59Z');
  expect(await server.getJson('/missions', fan)).toMatchObject({ fortune, compat, spinPrizes: [earned] });
});

test('an unknown mission kind is refused', async ({ server }) => {
  expect((await claimMission(server, await server.createFan(), 'jackpot')).status).toBe(400);
});

for (const kind of ['fortune', 'compat', 'roulette']) {
  test(`simultaneous ${kind} claims pay once`, async ({ server }) => {
    const fan = await createFanWithArtist(server);
    const responses = await Promise.all([claimMission(server, fan, kind), claimMission(server, fan, kind)]);
    const [accepted, refused] = responses.toSorted((first, second) => first.status - second.status);
    expect(refused).toMatchObject({ status: 409, body: { message: 'already done today' } });
    expect((await server.getJson('/me', fan)).points).toBe(accepted.body.earned);
  });

  test(`${kind} opens again at midnight KST`, async ({ server }) => {
    const fan = await createFanWithArtist(server);
    await claimMission(server, fan, kind);
    await server.advanceTo('2030-03-10T15:00:00Z');
    expect((await claimMission(server, fan, kind)).status).toBe(200);
  });

  test(`${kind} pays nothing on the day of a rejoin`, async ({ server }) => {
    const fan = await createFanWithArtist(server);
    await server.db.updateTable('users').set({ previousDeletionDay: START_DAY }).execute();
    expect((await claimMission(server, fan, kind)).body.code).toBe('rejoinedToday');
  });
}
