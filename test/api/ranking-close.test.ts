import { lockArtists } from '@cheerline/server/features/artists/lock-artists';
import { lockUser } from '@cheerline/server/features/profile/lock-user';
import { closeDueDays } from '@cheerline/server/features/ranking/close-days';
import { addDays } from '@cheerline/shared/rules/calendar';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { createFandoms, fillAmounts, fillAndCloseDays, listBonusEntries } from '../support/ranking';
import { START_DAY } from '../support/test-server';

const SECOND_DAY = '2030-03-11';
const BEFORE_SECOND_MIDNIGHT = new Date('2030-03-11T14:59:59Z');
const SECOND_MIDNIGHT = new Date('2030-03-11T15:00:00Z');

/** Leaves `SECOND_DAY` open, with the fandom of the returned fan up from 2nd to 1st. */
async function createRisingFandom(server, secondDayAmount = 300) {
  const fans = await createFandoms(server, 2);
  await fillAndCloseDays(server, fans, [200, 100]);
  await fillAmounts(server, fans, [100, secondDayAmount]);
  return fans[1];
}

test('a rise adds 20,000P that carries the closed day', async ({ server }) => {
  const { artistId } = await createRisingFandom(server);
  await server.advanceTo(SECOND_MIDNIGHT);
  expect(await listBonusEntries(server)).toEqual([{ artistId, amount: 20_000, dayKey: SECOND_DAY }]);
  expect((await server.getJson(`/gauge/${artistId}`)).filled).toBe(20_400);
});

test('a close that fires one second early closes nothing', async ({ server }) => {
  await createRisingFandom(server);
  await server.advanceTo(BEFORE_SECOND_MIDNIGHT);
  expect((await server.getJson(`/ranking?dayKey=${SECOND_DAY}`)).final).toBe(false);
  expect(await listBonusEntries(server)).toEqual([]);
});

test('a close that fires twice gives one bonus', async ({ server }) => {
  await createRisingFandom(server);
  await server.advanceTo(SECOND_MIDNIGHT);
  await server.advanceTo(SECOND_MIDNIGHT);
  expect(await listBonusEntries(server)).toHaveLength(1);
});

test('concurrent closes give one bonus', async ({ server }) => {
  await createRisingFandom(server);
  server.clock.setTime(SECOND_MIDNIGHT);
  await Promise.all(Array.from({ length: 6 }, () => closeDueDays(server.context)));
  expect(await listBonusEntries(server)).toHaveLength(1);
});

test('the job takes no artist lock when nothing is due', async ({ server }) => {
  const { artistId } = await createRisingFandom(server);
  await server.db.transaction().execute(async (trx) => {
    await lockArtists(trx, [artistId]);
    await expect(closeDueDays(server.context)).resolves.toBeUndefined();
  });
});

test('the close takes no user lock', async ({ server }) => {
  const fan = await createRisingFandom(server);
  server.clock.setTime(SECOND_MIDNIGHT);
  await server.db.transaction().execute(async (trx) => {
    await lockUser(trx, fan.id);
    await closeDueDays(server.context);
  });
  expect(await listBonusEntries(server)).toHaveLength(1);
});

test('missed days close in order, each against the day before', async ({ server }) => {
  const fans = await createFandoms(server, 2);
  await fillAmounts(server, fans, [200, 100]);
  server.clock.setTime(new Date('2030-03-11T03:00:00Z'));
  await fillAmounts(server, fans, [100, 200]);
  server.clock.setTime(new Date('2030-03-12T03:00:00Z'));
  await fillAmounts(server, fans, [200, 100]);

  await server.advanceDays(3);
  expect(await listBonusEntries(server)).toMatchObject([
    { artistId: fans[1].artistId, dayKey: '2030-03-11' },
    { artistId: fans[0].artistId, dayKey: '2030-03-12' },
  ]);
});

test('a jump of a year closes every day', async ({ server }) => {
  await fillAmounts(server, await createFandoms(server, 1), [100]);
  await server.advanceDays(365);
  expect(await server.db.selectFrom('closedDays').select('dayKey').execute()).toHaveLength(365);
});

test('a day without fills leaves no rank to rise from', async ({ server }) => {
  await fillAndCloseDays(server, await createFandoms(server, 2), [200, 100], [0, 0], [100, 200]);
  expect(await listBonusEntries(server)).toEqual([]);
});

test('a close that fails at its last write is rolled back and can run again', async ({ server }) => {
  await createRisingFandom(server);
  await sql`alter table closed_days add constraint injected_failure check (false) not valid`.execute(
    server.db,
  );
  server.clock.setTime(SECOND_MIDNIGHT);
  await expect(closeDueDays(server.context)).rejects.toThrow('injected_failure');
  expect(await listBonusEntries(server)).toEqual([]);

  await sql`alter table closed_days drop constraint injected_failure`.execute(server.db);
  await closeDueDays(server.context);
  expect(await listBonusEntries(server)).toHaveLength(1);
});

test('each fill that races the close counts in the day on its receipt', async ({ server }) => {
  const artistId = await server.createArtist();
  const fans = await server.createFans(8, { artistId, points: 100 });
  await server.advanceTo(BEFORE_SECOND_MIDNIGHT);
  const receipts = [];
  async function fillRepeatedly(fan) {
    for (let count = 0; count < 10; count++) receipts.push((await server.fillGauge(fan, 1)).body);
  }

  // The closing process has reached midnight, while the clock of the filling process lags.
  const closingContext = { ...server.context, clock: { now: () => SECOND_MIDNIGHT } };
  await Promise.all([...fans.map(fillRepeatedly), closeDueDays(closingContext)]);

  for (const dayKey of [SECOND_DAY, '2030-03-12']) {
    const { items } = await server.getJson(`/ranking?dayKey=${dayKey}`);
    expect(items[0]?.points ?? 0).toBe(receipts.filter((receipt) => receipt.dayKey === dayKey).length);
  }
  expect((await server.getJson(`/gauge/${artistId}`)).filled).toBe(80);
});

test('a fill from a process with a lagging clock leaves the closed day unchanged', async ({ server }) => {
  const fan = await createRisingFandom(server);
  await server.advanceTo(SECOND_MIDNIGHT);
  const closedRanking = await server.getJson(`/ranking?dayKey=${SECOND_DAY}`);

  server.clock.setTime(BEFORE_SECOND_MIDNIGHT);
  expect((await server.fillGauge(fan, 50)).body.dayKey).toBe('2030-03-12');
  expect(await server.getJson(`/ranking?dayKey=${SECOND_DAY}`)).toEqual(closedRanking);
});

test('a bonus that completes a round wins its ad', async ({ server }) => {
  const { artistId } = await createRisingFandom(server, 994_900);
  await server.advanceTo(SECOND_MIDNIGHT);
  expect(await server.getJson(`/gauge/${artistId}`)).toMatchObject({ round: 2, filled: 15_000 });
  expect((await server.getJson('/campaigns')).items).toMatchObject([{ artistId, status: 'pending' }]);
});

test('a bonus counts toward the rank of neither day', async ({ server }) => {
  await createRisingFandom(server);
  await server.advanceTo(SECOND_MIDNIGHT);
  expect((await server.getJson(`/ranking?dayKey=${SECOND_DAY}`)).items[0].points).toBe(300);
  expect((await server.getJson('/ranking')).items).toEqual([]);
});

test('the close gives a new-fan bonus that is missing', async ({ server }) => {
  const artistId = await server.createArtist();
  await server.db.insertInto('dailyFandoms').values({ artistId, dayKey: START_DAY, newFans: 100 }).execute();
  await server.advanceDays(1);
  expect(await listBonusEntries(server, 'newFanBonus')).toEqual([
    { artistId, amount: 30_000, dayKey: START_DAY },
  ]);
});

test('the bonuses of 25 generated days with ties and gaps match a brute-force model', async ({ server }) => {
  const fans = await createFandoms(server, 5);
  const amountsByDay = fc.sample(fc.tuple(...fans.map(() => fc.nat(3))), { seed: 1, numRuns: 25 });
  await fillAndCloseDays(server, fans, ...amountsByDay);

  const ranksByDay = amountsByDay.map((amounts) =>
    amounts.map((own) => (own === 0 ? null : 1 + amounts.filter((other) => other > own).length)),
  );
  const expectedBonuses = ranksByDay.flatMap((ranks, dayIndex) =>
    fans
      .filter(
        (_fan, index) => ranks[index] !== null && ranks[index] < (ranksByDay[dayIndex - 1]?.[index] ?? 0),
      )
      .map((fan) => `${addDays(START_DAY, dayIndex)} ${fan.artistId}`),
  );
  const bonuses = (await listBonusEntries(server)).map((entry) => `${entry.dayKey} ${entry.artistId}`);
  expect(expectedBonuses).not.toEqual([]);
  expect(bonuses.sort()).toEqual(expectedBonuses.sort());
});
