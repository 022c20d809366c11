import { auditLedgers } from '@cheerline/server/features/audit/audit';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { runScript } from '../support/run-script';

/** Creates two closed days with a rank bonus and a completed round. */
async function createHistory(server) {
  const leader = await server.createFan({ artistId: await server.createArtist('Leader'), points: 1000 });
  const riser = await server.createFan({ artistId: await server.createArtist('Riser'), points: 2_000_000 });
  for (const riserAmount of [100, 1_000_000]) {
    await server.fillGauge(leader, 200);
    await server.fillGauge(riser, riserAmount);
    await server.advanceDays(1);
  }
  return leader;
}

function runAuditCommand(server) {
  return runScript('apps/server/src/ops.ts', ['audit'], { DATABASE_URL: server.databaseUrl });
}

test('the audit command exits 0 for consistent ledgers', async ({ server }) => {
  await createHistory(server);
  expect(await runAuditCommand(server)).toEqual({ exitCode: 0, output: 'Audit finished. Mismatches: 0\n' });
});

test('the audit command names a corrupted balance and exits 1', async ({ server }) => {
  const fan = await createHistory(server);
  await server.db.updateTable('users').set({ points: 601 }).where('id', '=', fan.id).execute();
  expect(await runAuditCommand(server)).toEqual({
    exitCode: 1,
    output: `Balance (user_id = ${fan.id}): stored 601, expected 600\nAudit finished. Mismatches: 1\n`,
  });
});

test.for([
  ['Running balance', 'update point_transactions set balance_after = 7'],
  ['Points credited to gauges', 'update gauge_entries set amount = 99 where amount = 100'],
  ['Points on fill receipts', 'delete from fills'],
  ['Gauge total', "update gauges set filled = filled + 1 where status = 'open'"],
  ['Gauge total by day', 'update gauge_days set amount = 1'],
  ['Gauge total by supporter', 'delete from gauge_supporters'],
  ['Supporter count', 'update gauges set supporter_count = 9'],
  [
    'Open round',
    'update artists set current_gauge_id = (select id from gauges where artist_id = artists.id and round = 1)',
  ],
  ['Campaign count', 'alter table campaigns disable trigger user; delete from campaigns'],
  ['Daily fan total', 'update daily_fan_fills set amount = 1'],
  ['Daily fandom total', 'update daily_fandoms set points = points + 1'],
  ['Daily fan count', 'update daily_fandoms set fan_count = 2'],
  ['Rank', 'update daily_fandoms set rank = 3 where rank = 2'],
  ['Closed day total', 'update closed_days set fan_points = 1'],
  ['Rank bonus', "delete from gauge_entries where kind = 'rankBonus'"],
  ['Rank bonus flag', 'update daily_fandoms set rank_bonus_given = false'],
  ['Rank bonus total', 'update rank_bonus_totals set bonus_count = 2'],
  ['New-fan bonus', 'update daily_fandoms set new_fans = 100'],
])('the "%s" check catches a corrupted row', async ([checkName, statement], { server }) => {
  await createHistory(server);
  await server.pool.query(statement);
  expect(await auditLedgers(server.db)).toContainEqual(expect.stringContaining(`${checkName} (`));
});
