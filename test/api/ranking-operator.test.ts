import { lockSubject } from '@cheerline/server/db/advisory-lock';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import {
  createFandoms,
  fillAmounts,
  fillAndCloseDays,
  listBonusEntries,
  publishMinimum,
} from '../support/ranking';
import { START_DAY } from '../support/test-server';

async function getOverview(server) {
  return server.getJson('/admin/closes/overview', await server.createOperator());
}

function listMinimumDecisions(server) {
  return server.db
    .selectFrom('operatorActions')
    .selectAll()
    .where('action', '=', 'setBonusMinimum')
    .execute();
}

test.for([
  ['2030-03-10T14:59:59Z', null],
  ['2030-03-10T15:04:59Z', { dayKey: START_DAY, isLate: false }],
  ['2030-03-10T15:05:00Z', { dayKey: START_DAY, isLate: true }],
])('at %s the pending close is %j', async ([instant, expectedClose], { server }) => {
  await server.createArtist();
  server.clock.setTime(new Date(instant));
  expect((await getOverview(server)).pendingClose).toEqual(expectedClose);
});

test('closed days are paged newest first, and marked when they closed late', async ({ server }) => {
  await server.createArtist();
  await server.advanceTo('2030-03-11T15:00:00Z');
  const operator = await server.createOperator();
  const firstPage = await server.getJson('/admin/closes?limit=1', operator);
  const secondPage = await server.getJson(`/admin/closes?cursor=${firstPage.nextCursor}`, operator);
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { dayKey: '2030-03-11', isLate: false },
    { dayKey: START_DAY, isLate: true },
  ]);
});

test('the cost of bonuses is reported in points and in ads', async ({ server }) => {
  await fillAndCloseDays(server, await createFandoms(server, 2), [200, 100], [100, 990_000], [200, 100]);
  const expectedCost = {
    bonusCount: 2,
    bonusPoints: 40_000,
    adEquivalent: expect.closeTo(0.04, 6),
    completedRoundCount: 1,
  };
  expect(await getOverview(server)).toMatchObject({
    totalCost: expectedCost,
    recentCost: { ...expectedCost, fanPoints: 990_700 },
  });
});

test('a minimum applies from the next day', async ({ server }) => {
  await publishMinimum(server, { fanCount: 3 });
  expect(await getOverview(server)).toMatchObject({
    todayMinimum: null,
    tomorrowMinimum: { fanCount: 3, points: 0 },
  });
});

test('a minimum does not affect the bonus of the day on which it is published', async ({ server }) => {
  const fans = await createFandoms(server, 2);
  await fillAndCloseDays(server, fans, [200, 100]);
  await publishMinimum(server, { fanCount: 3 });
  await fillAndCloseDays(server, fans, [100, 200]);
  expect(await listBonusEntries(server)).toHaveLength(1);
});

test.for([
  [{ fanCount: 2 }, 0],
  [{ points: 201 }, 0],
  [{ fanCount: 1, points: 200 }, 1],
])(
  'with the minimum %j, a rise by one fan with 200P earns %d bonuses',
  async ([minimum, expectedCount], { server }) => {
    await publishMinimum(server, minimum);
    await fillAndCloseDays(server, await createFandoms(server, 2), [200, 100], [100, 200]);
    expect(await listBonusEntries(server)).toHaveLength(expectedCount);
  },
);

test('the preview counts the caller toward the minimum only before their first fill', async ({ server }) => {
  const fans = await createFandoms(server, 2);
  const { artistId } = fans[1];
  await publishMinimum(server, { fanCount: 2 });
  await fillAndCloseDays(server, fans, [200, 100]);
  await fillAmounts(server, fans, [100, 200]);

  const previewUrl = `/ranking/artists/${artistId}/preview?amount=1`;
  expect((await server.getJson(previewUrl, fans[1])).after.status).toBe('belowMinimum');
  expect((await server.getJson(previewUrl, await server.createFan({ artistId }))).after.status).toBe(
    'eligible',
  );
});

test('a closed day keeps its minimum after the minimum is removed', async ({ server }) => {
  const fans = await createFandoms(server, 2);
  await publishMinimum(server, { fanCount: 2 });
  await fillAndCloseDays(server, fans, [200, 100], [100, 200]);
  await publishMinimum(server, {});
  await server.advanceDays(1);

  expect((await server.getJson('/ranking')).minimum).toBeNull();
  const { result } = await server.getJson(`/ranking/artists/${fans[1].artistId}/days/2030-03-11`);
  expect(result).toMatchObject({ status: 'belowMinimum', minimum: { fanCount: 2, points: 0 } });
});

test('a minimum that races the close does not apply to the day that the close opens', async ({ server }) => {
  let pendingResponse;
  await server.db.transaction().execute(async (trx) => {
    await lockSubject(trx, 'dailyClose');
    await trx
      .insertInto('closedDays')
      .values({ dayKey: '2030-03-10', closedAt: server.clock.now() })
      .execute();
    pendingResponse = publishMinimum(server, { points: 500 });
    const blockedLocks = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(async () => (await blockedLocks.execute(trx)).rows, { timeout: 5000 }).toHaveLength(1);
  });
  expect((await pendingResponse).body.effectiveDay).toBe('2030-03-12');
});

test('a minimum is a public decision', async ({ server }) => {
  await publishMinimum(server, { fanCount: 3, points: 500, reason: 'Fairness.' });
  expect(await listMinimumDecisions(server)).toMatchObject([
    {
      publicSummary: {
        en: 'From 11 Mar 2030, the rank-rise bonus takes at least 500P from 3 or more fans in the day.',
      },
      publicReason: { en: 'Fairness.' },
    },
  ]);
});

test('a repeated request logs one decision', async ({ server }) => {
  await Promise.all([publishMinimum(server, { fanCount: 3 }), publishMinimum(server, { fanCount: 3 })]);
  expect(await listMinimumDecisions(server)).toHaveLength(1);
});

test('a minimum is accepted as people type it', async ({ server }) => {
  await publishMinimum(server, { fanCount: ' ', points: '１,000P' });
  expect((await getOverview(server)).tomorrowMinimum).toEqual({ fanCount: 0, points: 1000 });
});

test.for([
  ['-5', 'bonusMinimumFormat'],
  ['1.5', 'bonusMinimumFormat'],
  ['9999999999', 'valueTooLarge'],
])('the minimum %s is refused with %s', async ([points, expectedCode], { server }) => {
  expect((await publishMinimum(server, { points })).body.fields.points.code).toBe(expectedCode);
});
