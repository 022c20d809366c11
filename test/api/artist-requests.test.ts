import { expect } from 'vitest';
import { test } from '../support/api-test';

async function requestArtist(server, fan, name) {
  return (
    await server.sendRequest('POST', '/artist-requests', {
      caller: fan,
      body: { name, debutDate: '20230412' },
    })
  ).body;
}

async function decideRequest(server, requestId, decision, body?) {
  return server.sendRequest('POST', `/admin/artist-requests/${requestId}/${decision}`, {
    caller: await server.createOperator(),
    body,
  });
}

test('approval creates the artist with round 1 open', async ({ server }) => {
  const request = await requestArtist(server, await server.createFan(), 'Amber Signal');
  const { artistId } = (await decideRequest(server, request.id, 'approve')).body;
  expect(await server.getJson(`/artists/${artistId}`)).toMatchObject({
    name: 'Amber Signal',
    debutDate: '2023-04-12',
  });
  expect(await server.getJson(`/gauge/${artistId}`)).toMatchObject({
    round: 1,
    target: 1_000_000,
    filled: 0,
  });
});

test('two simultaneous approvals create one artist', async ({ server }) => {
  const request = await requestArtist(server, await server.createFan(), 'Amber Signal');
  await Promise.all([
    decideRequest(server, request.id, 'approve'),
    decideRequest(server, request.id, 'approve'),
  ]);
  expect((await server.getJson('/artists')).items).toHaveLength(1);
});

test("approval also answers other fans' requests for the same artist", async ({ server }) => {
  const [firstFan, secondFan] = await server.createFans(2);
  const request = await requestArtist(server, firstFan, 'Amber Signal');
  await requestArtist(server, secondFan, 'ambersignal');
  await decideRequest(server, request.id, 'approve');
  expect((await server.getJson('/artist-requests', secondFan)).items).toMatchObject([{ status: 'approved' }]);
});

test('approval also answers requests that match the corrected details', async ({ server }) => {
  const [firstFan, secondFan] = await server.createFans(2);
  const misspelledRequest = await requestArtist(server, firstFan, 'Ambre Signal');
  await requestArtist(server, secondFan, 'Amber Signal');

  await decideRequest(server, misspelledRequest.id, 'approve', {
    details: { name: 'Amber Signal', debutDate: '2023-04-12', aliases: '' },
  });

  expect((await server.getJson('/artist-requests', secondFan)).items).toMatchObject([{ status: 'approved' }]);
});

test('a rejection pushes its reason to the fan', async ({ server }) => {
  const fan = await server.createFan();
  await server.sendRequest('PUT', '/me/push-token', { caller: fan, body: { token: 'device-token' } });
  const request = await requestArtist(server, fan, 'Amber Signal');
  await decideRequest(server, request.id, 'reject', { reason: "<b>'; -- {{name}} $t(common.back)" });
  await server.runQueuedJobs();
  expect(server.outbox.push).toMatchObject([
    { userId: fan.id, body: "Reason: <b>'; -- {{name}} $t(common.back)" },
  ]);
});

test('the review points out an artist that is listed under an alias', async ({ server }) => {
  await server.createArtist('달빛정원', { aliases: ['Moon Garden'] });
  await server.createArtist('Mint Parade');
  const request = await requestArtist(server, await server.createFan(), 'moongarden');
  const review = await server.getJson(`/admin/artist-requests/${request.id}`, await server.createOperator());
  expect(review.similarArtists).toMatchObject([{ name: '달빛정원' }]);
});

test('a repeated request returns the pending one', async ({ server }) => {
  const fan = await server.createFan();
  const request = await requestArtist(server, fan, 'Amber Signal');
  expect((await requestArtist(server, fan, 'Amber Signal')).id).toBe(request.id);
});

test('a fan may have five open requests', async ({ server }) => {
  const fan = await server.createFan();
  const results = await Promise.all(
    Array.from({ length: 6 }, (_value, index) => requestArtist(server, fan, `Artist ${index}`)),
  );
  expect(results.filter((result) => result.code)).toMatchObject([{ code: 'tooManyOpenRequests', max: 5 }]);
});
