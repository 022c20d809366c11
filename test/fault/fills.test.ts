import { auditLedgers } from '@cheerline/server/features/audit/audit';
import { expect, test } from 'vitest';
import { startCluster, startFillLoad, sumAmountsByKey } from './cluster';

const TEST_OPTIONS = { timeout: 240_000 };
const MIDNIGHT_COUNT = 20;

function terminateConnections(database) {
  return database.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
}

test(
  'kill -9 and dropped connections under load lose no acknowledged fill and double none',
  TEST_OPTIONS,
  async () => {
    const cluster = await startCluster();
    const { db } = cluster.database;
    const load = startFillLoad(cluster);
    for (const processIndex of [0, 1]) {
      await load.waitForFills(200);
      await cluster.processes[processIndex].stop('SIGKILL');
      await cluster.startProcess(processIndex);
      for (let outage = 0; outage < 3; outage++) {
        await terminateConnections(cluster.database);
        await load.waitForFills(200);
      }
    }
    const { acknowledgedFills, retryCount } = await load.stop();

    expect(retryCount).toBeGreaterThan(0);
    for (const serverProcess of cluster.processes)
      expect((await serverProcess.sendRequest('GET', '/health')).status).toBe(200);
    const entries = await db
      .selectFrom('gaugeEntries')
      .select(['userId', 'amount'])
      .where('kind', '=', 'fan')
      .execute();
    expect(sumAmountsByKey(entries, (entry) => entry.userId)).toEqual(
      sumAmountsByKey(acknowledgedFills, (fill) => fill.userId),
    );
    expect(await auditLedgers(db)).toEqual([]);
  },
);

test(
  'across twenty midnights under load, each fill counts in the day on its receipt',
  TEST_OPTIONS,
  async () => {
    const cluster = await startCluster();
    const { db } = cluster.database;
    const load = startFillLoad(cluster);
    for (let midnight = 0; midnight < MIDNIGHT_COUNT; midnight++) {
      await load.waitForFills(60);
      const { nextMidnight } = (await cluster.processes[0].sendRequest('GET', '/dev/clock')).body;
      await Promise.all(
        cluster.processes.map((serverProcess) =>
          serverProcess.sendRequest('POST', '/dev/clock', { body: { now: nextMidnight } }),
        ),
      );
    }
    const { acknowledgedFills } = await load.stop();

    const days = await db
      .selectFrom('dailyFandoms')
      .select(['artistId', 'dayKey', 'points as amount', 'rankBonusGiven'])
      .execute();
    expect(sumAmountsByKey(days, (day) => day.artistId + day.dayKey)).toEqual(
      sumAmountsByKey(acknowledgedFills, (fill) => fill.artistId + fill.receipt.dayKey),
    );
    expect(days.some((day) => day.rankBonusGiven)).toBe(true);
    expect((await db.selectFrom('closedDays').select('dayKey').execute()).length).toBeGreaterThanOrEqual(
      MIDNIGHT_COUNT,
    );
    expect(await auditLedgers(db)).toEqual([]);
  },
);
