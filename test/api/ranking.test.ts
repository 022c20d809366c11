import { expect } from 'vitest';
import { test } from '../support/api-test';
import { createFandoms, fillAmounts, fillAndCloseDays, listBonusEntries } from '../support/ranking';
import { START_DAY } from '../support/test-server';

const SECOND_DAY = '2030-03-11';
const FIRST_MIDNIGHT = new Date('2030-03-10T15:00:00Z');

async function listAllEntries(server, dayKey) {
  const entries = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await server.getJson(`/ranking?dayKey=${dayKey}&limit=2&cursor=${cursor}`);
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  return entries;
}

async function setArtistStatus(server, artistId, status) {
  const response = await server.sendRequest('PUT', `/admin/artists/${artistId}/status`, {
    caller: await server.createOperator(),
    body: { status, reason: 'The agency asked for it.' },
  });
  expect(response.status).toBe(200);
}

test("today's ranking shows points, rank and yesterday's rank", async ({ server }) => {
  const fans = await createFandoms(server, 3);
  await fillAndCloseDays(server, fans, [200, 100, 0]);
  await fillAmounts(server, fans, [0, 500, 300]);
  expect(await server.getJson('/ranking?dayKey=')).toMatchObject({
    dayKey: SECOND_DAY,
    final: false,
    items: [
      { artistId: fans[1].artistId, points: 500, rank: 1, previousRank: 2 },
      { artistId: fans[2].artistId, points: 300, rank: 2, previousRank: null },
    ],
  });
});

test('tied fandoms share a rank across pages', async ({ server }) => {
  await fillAmounts(server, await createFandoms(server, 5), [300, 500, 500, 500, 100]);
  expect((await listAllEntries(server, START_DAY)).map((entry) => entry.rank)).toEqual([1, 1, 1, 4, 5]);
});

test('tied fandoms keep their order through the close', async ({ server }) => {
  await fillAmounts(server, await createFandoms(server, 5), [300, 500, 500, 500, 300]);
  const liveEntries = await listAllEntries(server, START_DAY);
  await server.advanceDays(1);
  expect(await listAllEntries(server, START_DAY)).toEqual(liveEntries);
});

test.for([0, 1])(
  'a pinned artist is returned beyond the page, %d days later',
  async (dayCount, { server }) => {
    const fans = await createFandoms(server, 3);
    await fillAmounts(server, fans, [300, 200, 100]);
    await server.advanceDays(dayCount);
    const page = await server.getJson(
      `/ranking?dayKey=${START_DAY}&limit=1&pinnedArtistId=${fans[2].artistId}`,
    );
    expect(page.pinnedEntry).toMatchObject({ name: 'Cobalt Youth', rank: 3, points: 100 });
  },
);

test.for([0, 1])('an offset skips rows of the full list, %d days later', async (dayCount, { server }) => {
  await fillAmounts(server, await createFandoms(server, 4), [400, 300, 200, 100]);
  await server.advanceDays(dayCount);
  expect(await server.getJson(`/ranking?dayKey=${START_DAY}&offset=1&limit=2`)).toMatchObject({
    fandomCount: 4,
    items: [{ rank: 2 }, { rank: 3 }],
  });
});

test('each of many concurrent fans sees their own fill right after its receipt', async ({ server }) => {
  async function fillAndReadRepeatedly(fan) {
    for (let expectedPoints = 1; expectedPoints <= 10; expectedPoints++) {
      await server.fillGauge(fan, 1);
      const { pinnedEntry } = await server.getJson(`/ranking?pinnedArtistId=${fan.artistId}`);
      expect(pinnedEntry.points).toBe(expectedPoints);
    }
  }
  await Promise.all((await createFandoms(server, 6)).map(fillAndReadRepeatedly));
});

test("another process's write appears in the next response", async ({ server }) => {
  await fillAmounts(server, await createFandoms(server, 1), [100]);
  await server.getJson('/ranking');
  await server.db.updateTable('dailyFandoms').set({ points: 150 }).execute();
  expect((await server.getJson('/ranking')).items[0].points).toBe(150);
});

test('a write appears when it commits after a newer transaction was read', async ({ server }) => {
  const fans = await createFandoms(server, 2);
  await fillAmounts(server, fans, [100, 100]);
  await server.db.transaction().execute(async (trx) => {
    await trx
      .updateTable('dailyFandoms')
      .set({ points: 500 })
      .where('artistId', '=', fans[0].artistId)
      .execute();
    await server.fillGauge(fans[1], 100);
    await server.getJson('/ranking');
  });
  expect((await server.getJson('/ranking')).items).toMatchObject([{ points: 500 }, { points: 200 }]);
});

test("an artist's new name appears in the next response", async ({ server }) => {
  await fillAmounts(server, await createFandoms(server, 1), [100]);
  await server.getJson('/ranking');
  await server.db.updateTable('artists').set({ name: 'ORBIT8' }).execute();
  expect((await server.getJson('/ranking')).items[0].name).toBe('ORBIT8');
});

test('between midnight and the close, the day is being counted', async ({ server }) => {
  await fillAmounts(server, await createFandoms(server, 1), [100]);
  server.clock.setTime(FIRST_MIDNIGHT);
  expect(await server.getJson(`/ranking?dayKey=${START_DAY}`)).toMatchObject({
    final: false,
    phase: 'counting',
    items: [{ rank: 1 }],
  });
});

test("while yesterday is being counted, today compares with yesterday's provisional rank", async ({
  server,
}) => {
  const fans = await createFandoms(server, 2);
  await fillAmounts(server, fans, [200, 100]);
  server.clock.setTime(FIRST_MIDNIGHT);
  await fillAmounts(server, fans, [0, 10]);
  expect(await server.getJson(`/ranking/artists/${fans[1].artistId}`)).toMatchObject({
    isCounting: true,
    previousRank: 2,
    status: 'eligible',
  });
});

test("yesterday's provisional rank follows a change during the count", async ({ server }) => {
  const fans = await createFandoms(server, 2);
  await fillAmounts(server, fans, [200, 100]);
  server.clock.setTime(FIRST_MIDNIGHT);
  await server.getJson('/ranking');
  await setArtistStatus(server, fans[0].artistId, 'hidden');
  expect((await server.getJson(`/ranking/artists/${fans[1].artistId}`)).previousRank).toBe(1);
});

test('a closed day shows who got the bonus', async ({ server }) => {
  await fillAndCloseDays(server, await createFandoms(server, 2), [200, 100], [100, 200]);
  expect(await server.getJson(`/ranking?dayKey=${SECOND_DAY}`)).toMatchObject({
    final: true,
    items: [
      { name: 'Velvet Hour', rankBonusGiven: true },
      { name: 'ORBIT7', rankBonusGiven: false },
    ],
  });
});

test('a future day is empty and not final', async ({ server }) => {
  expect(await server.getJson('/ranking?dayKey=2031-01-01')).toMatchObject({
    final: false,
    phase: 'upcoming',
    items: [],
  });
});

test.for([
  'dayKey=2030-02-30',
  'dayKey=0000-01-01',
  'dayKey=yesterday',
  'cursor=abc',
  'limit=101',
  'offset=-1',
  'offset=1e30',
])('the query %s is refused', async (query, { server }) => {
  expect((await server.sendRequest('GET', `/ranking?${query}`)).status).toBe(400);
});

test('the preview reports when a fill makes the fandom eligible', async ({ server }) => {
  const fans = await createFandoms(server, 2);
  await fillAndCloseDays(server, fans, [200, 100]);
  await fillAmounts(server, fans, [500, 100]);
  expect(
    await server.getJson(`/ranking/artists/${fans[1].artistId}/preview?amount=400`, fans[1]),
  ).toMatchObject({
    before: { rank: 2, status: 'noRise', goal: { pointsNeeded: 400 } },
    after: { rank: 1, status: 'eligible' },
  });
});

test('the history has 30 days, including those without a rank', async ({ server }) => {
  const fans = await createFandoms(server, 2);
  await fillAndCloseDays(server, fans, [200, 100], [100, 200], [100, 0]);
  const { days } = await server.getJson(`/ranking/artists/${fans[1].artistId}/days`);
  expect(days).toHaveLength(30);
  expect(days.slice(-3)).toMatchObject([
    { dayKey: START_DAY, rank: 2, rankBonusGiven: false },
    { dayKey: SECOND_DAY, rank: 1, rankBonusGiven: true },
    { dayKey: '2030-03-12', rank: null },
  ]);
});

test('the total won by rising includes bonuses older than the chart', async ({ server }) => {
  const fans = await createFandoms(server, 2);
  await fillAndCloseDays(server, fans, [200, 100], [100, 200], [200, 100], [100, 200]);
  await server.advanceDays(40);
  expect(await server.getJson(`/ranking/artists/${fans[1].artistId}/days`)).toMatchObject({
    totalBonusCount: 2,
    totalBonusPoints: 40_000,
  });
});

test("a closed day's result gives each fandom its reason", async ({ server }) => {
  const fans = await createFandoms(server, 5);
  await fillAndCloseDays(server, fans, [400, 300, 200, 100, 0], [400, 200, 300, 0, 100]);
  const responses = await Promise.all(
    fans.map((fan) => server.getJson(`/ranking/artists/${fan.artistId}/days/${SECOND_DAY}`)),
  );
  expect(responses.map(({ result }) => result.status)).toEqual([
    'wasFirst',
    'noRise',
    'eligible',
    'noPoints',
    'new',
  ]);
});

test('an unclosed day has no result', async ({ server }) => {
  const artistId = await server.createArtist();
  expect(await server.getJson(`/ranking/artists/${artistId}/days/${START_DAY}`)).toEqual({ result: null });
});

test("a hidden artist leaves today's ranking at once", async ({ server }) => {
  const fans = await createFandoms(server, 2);
  await fillAmounts(server, fans, [200, 100]);
  await server.getJson('/ranking');
  await setArtistStatus(server, fans[0].artistId, 'hidden');
  expect((await server.getJson('/ranking')).items).toMatchObject([{ artistId: fans[1].artistId, rank: 1 }]);
});

test('an artist that is hidden at the close gets no rank and no bonus', async ({ server }) => {
  const fans = await createFandoms(server, 2);
  await fillAndCloseDays(server, fans, [200, 100]);
  await fillAmounts(server, fans, [100, 200]);
  await setArtistStatus(server, fans[1].artistId, 'hidden');
  await server.advanceDays(1);

  const { result } = await server.getJson(`/ranking/artists/${fans[1].artistId}/days/${SECOND_DAY}`);
  expect(result).toMatchObject({ rank: null, status: 'hidden' });
  expect(await listBonusEntries(server)).toEqual([]);
});

test('hiding and restoring artists leaves a closed day unchanged', async ({ server }) => {
  const fans = await createFandoms(server, 3);
  await fillAndCloseDays(server, fans, [300, 200, 100]);
  await fillAmounts(server, fans, [100, 200, 300]);
  await setArtistStatus(server, fans[2].artistId, 'hidden');
  await server.advanceDays(1);
  const closedEntries = await listAllEntries(server, SECOND_DAY);

  await setArtistStatus(server, fans[2].artistId, 'active');
  await setArtistStatus(server, fans[0].artistId, 'hidden');
  expect(await listAllEntries(server, SECOND_DAY)).toEqual(closedEntries);
});
