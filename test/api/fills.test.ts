import { randomUUID } from 'node:crypto';
import { lockUser } from '@cheerline/server/features/profile/lock-user';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/api-test';

async function createFanWithArtist(server, points) {
  return server.createFan({ artistId: await server.createArtist(), points });
}

function resolveFill(server, fan, idempotencyKey) {
  return server.sendRequest('POST', `/gauge/fills/${idempotencyKey}/resolve`, { caller: fan });
}

test('a fill moves points from the balance to the gauge', async ({ server }) => {
  const fan = await createFanWithArtist(server, 500);
  expect((await server.fillGauge(fan, 200)).body).toEqual({
    amount: 200,
    balance: 300,
    dayKey: '2030-03-10',
    gauge: { round: 1, target: 1_000_000, filled: 200 },
    completedRounds: [],
  });
});

test('a fill over the balance is refused with the maximum', async ({ server }) => {
  const fan = await createFanWithArtist(server, 500);
  expect(await server.fillGauge(fan, 600)).toMatchObject({
    status: 422,
    body: { code: 'insufficientBalance', max: 500 },
  });
});

test.for([
  [0, 'amountNotPositive'],
  [-5, 'amountNotPositive'],
  [1.234, 'amountFractional'],
])('the JSON amount %d is refused with %s', async ([amount, expectedCode], { server }) => {
  expect((await server.fillGauge(await createFanWithArtist(server, 5000), amount)).body.code).toBe(
    expectedCode,
  );
});

test("a fan cannot fill another artist's gauge", async ({ server }) => {
  const fan = await createFanWithArtist(server, 500);
  const response = await server.fillGauge({ ...fan, artistId: await server.createArtist('Other') }, 100);
  expect(response.body.code).toBe('notOwnArtist');
});

test('overflow writes one entry per round touched and one campaign per round completed', async ({
  server,
}) => {
  const fan = await createFanWithArtist(server, 3_000_000);
  const { body } = await server.fillGauge(fan, 2_000_200);
  expect(body).toMatchObject({ completedRounds: [1, 2], gauge: { round: 3, filled: 200 } });
  expect(await server.getJson(`/gauge/${fan.artistId}`)).toMatchObject(body.gauge);
  const entries = await server.db.selectFrom('gaugeEntries').select('amount').orderBy('id').execute();
  expect(entries.map((entry) => entry.amount)).toEqual([1_000_000, 1_000_000, 200]);
  expect(await server.db.selectFrom('campaigns').select('id').execute()).toHaveLength(2);
});

test('of eight simultaneous fills of the whole balance, one succeeds', async ({ server }) => {
  const fan = await createFanWithArtist(server, 100);
  const responses = await Promise.all(Array.from({ length: 8 }, () => server.fillGauge(fan, 100)));
  expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
  expect((await server.getJson(`/gauge/${fan.artistId}`)).filled).toBe(100);
});

test('simultaneous requests with one key spend once and share the receipt', async ({ server }) => {
  const fan = await createFanWithArtist(server, 500);
  const idempotencyKey = randomUUID();
  const responses = await Promise.all(
    Array.from({ length: 5 }, () => server.fillGauge(fan, 100, idempotencyKey)),
  );
  expect(responses.map((response) => response.body.balance)).toEqual([400, 400, 400, 400, 400]);
  expect((await server.getJson('/me', fan)).points).toBe(400);
});

test('the same key with another amount is refused', async ({ server }) => {
  const fan = await createFanWithArtist(server, 500);
  const idempotencyKey = randomUUID();
  await server.fillGauge(fan, 100, idempotencyKey);
  expect(await server.fillGauge(fan, 200, idempotencyKey.toUpperCase())).toMatchObject({
    status: 409,
    body: { code: 'idempotencyKeyReused' },
  });
});

test('resolving a committed fill returns its receipt', async ({ server }) => {
  const fan = await createFanWithArtist(server, 500);
  const idempotencyKey = randomUUID();
  const { body: receipt } = await server.fillGauge(fan, 100, idempotencyKey);
  expect((await resolveFill(server, fan, idempotencyKey)).body).toEqual({ receipt });
});

test('a fill that arrives after its key was resolved is refused', async ({ server }) => {
  const fan = await createFanWithArtist(server, 500);
  const idempotencyKey = randomUUID();
  expect((await resolveFill(server, fan, idempotencyKey)).body).toEqual({ receipt: null });
  expect((await server.fillGauge(fan, 100, idempotencyKey)).body.code).toBe('fillCancelled');
});

test('a locked user does not block the rest of the fandom', async ({ server }) => {
  const [lockedFan, otherFan] = await server.createFans(2, {
    artistId: await server.createArtist(),
    points: 100,
  });
  let delayedFill;
  await server.db.transaction().execute(async (trx) => {
    await lockUser(trx, lockedFan.id);
    delayedFill = server.fillGauge(lockedFan, 30);
    expect((await server.fillGauge(otherFan, 10)).body.gauge.filled).toBe(10);
  });
  expect((await delayedFill).body.gauge.filled).toBe(40);
});

test('a request that fails in the database does not fail its batch', async ({ server }) => {
  const fans = await server.createFans(20, { artistId: await server.createArtist(), points: 100 });
  await sql`alter table gauge_entries add check (amount <> 13)`.execute(server.db);
  const responses = await Promise.all(fans.map((fan, index) => server.fillGauge(fan, index + 1)));
  expect(responses.map((response) => response.status)).toEqual(
    fans.map((_fan, index) => (index + 1 === 13 ? 500 : 200)),
  );
  expect((await server.getJson('/me', fans[12])).points).toBe(100);
});

test('fills beyond the burst limit of a token are refused before they are queued', async ({ server }) => {
  const caller = { token: 'unknown', artistId: await server.createArtist() };
  const responses = await Promise.all(Array.from({ length: 110 }, () => server.fillGauge(caller, 1)));
  expect(responses.filter((response) => response.status === 429)).toHaveLength(10);
});
