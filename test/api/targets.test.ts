import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { setGaugeTarget, winCampaign } from '../support/campaigns';

async function clearGaugeTarget(server, artistId) {
  return server.sendRequest('POST', '/admin/gauge-target/clear', {
    caller: await server.createOperator(),
    body: { artistId, reason: 'The trial has ended.' },
  });
}

test('an open round keeps its target, and shows the coming one with its reason', async ({ server }) => {
  const artistId = await server.createArtist();
  await setGaugeTarget(server, { target: 500_000, reason: 'Boards are cheaper.' });
  expect(await server.getJson(`/gauge/${artistId}`)).toMatchObject({
    target: 1_000_000,
    nextTarget: 500_000,
    nextTargetReason: 'Boards are cheaper.',
  });
});

test("the next round opens with the artist's own target rather than the default", async ({ server }) => {
  const artistId = await server.createArtist();
  await setGaugeTarget(server, { artistId, target: '2,000P' });
  await setGaugeTarget(server, { target: 500_000 });
  await winCampaign(server, artistId);
  expect(await server.getJson(`/gauge/${artistId}`)).toMatchObject({ round: 2, target: 2_000 });
});

test('a cleared target follows the default, and shows why it was cleared', async ({ server }) => {
  const artistId = await server.createArtist();
  await setGaugeTarget(server, { artistId, target: 2_000 });
  await clearGaugeTarget(server, artistId);
  expect(await server.getJson(`/gauge/${artistId}`)).toMatchObject({
    nextTarget: 1_000_000,
    nextTargetReason: 'The trial has ended.',
  });
});

test('a new default replaces the reason of a cleared target', async ({ server }) => {
  const artistId = await server.createArtist();
  await setGaugeTarget(server, { artistId, target: 2_000 });
  await clearGaugeTarget(server, artistId);
  await setGaugeTarget(server, { target: 500_000, reason: 'Boards are cheaper.' });
  expect((await server.getJson(`/gauge/${artistId}`)).nextTargetReason).toBe('Boards are cheaper.');
});

test('the list holds the latest default and only the targets that are in force', async ({ server }) => {
  const artistIds = [await server.createArtist('Mint Parade'), await server.createArtist('ORBIT7')];
  for (const target of [400_000, 500_000]) await setGaugeTarget(server, { target });
  for (const artistId of artistIds) await setGaugeTarget(server, { artistId, target: 2_000 });
  await clearGaugeTarget(server, artistIds[1]);
  expect(await server.getJson('/admin/gauge-targets', await server.createOperator())).toMatchObject({
    defaultTarget: 500_000,
    items: [{ artist: { name: 'Mint Parade' }, target: 2_000 }],
  });
});

test.for([
  ['valueTooSmall', { target: 999 }],
  ['valueTooLarge', { target: 1_000_000_001 }],
  ['required', { target: 5_000, reason: ' ' }],
  ['notFound', { target: 5_000, artistId: randomUUID() }],
])('a target is refused with %s', async ([code, body], { server }) => {
  expect((await setGaugeTarget(server, body)).body.code).toBe(code);
});

test('a retried change is one public decision', async ({ server }) => {
  await setGaugeTarget(server, { target: 500_000, reason: 'Boards are cheaper.' });
  await setGaugeTarget(server, { target: 500_000, reason: 'Boards are cheaper.' });
  expect(await server.db.selectFrom('operatorActions').select('publicReason').execute()).toMatchObject([
    { publicReason: { en: 'Boards are cheaper.' } },
  ]);
});
