import { openDatabase } from '@cheerline/server/db/database';
import { migrateDatabase } from '@cheerline/server/db/migrate';
import { migrations } from '@cheerline/server/db/migrations/index';
import { createLogger } from '@cheerline/server/logger';
import { expect, onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { test } from '../support/api-test';
import { createTestDatabase } from '../support/template-database';

test('two servers can migrate an empty database at the same time', async () => {
  const databaseUrl = await createTestDatabase();
  const connections = [
    await openDatabase(databaseUrl, createLogger('silent')),
    await openDatabase(databaseUrl, createLogger('silent')),
  ];
  onTestFinished(async () => {
    await Promise.all(connections.map(({ pool }) => pool.end()));
    await dropDatabase(databaseUrl);
  });

  await Promise.all(connections.map(({ db, pool }) => migrateDatabase(db, pool)));
  const { rows } = await connections[0].pool.query('select name from kysely_migration order by name');
  expect(rows.map((row) => row.name)).toEqual(Object.keys(migrations));
});

test.for([
  ['an open gauge at its target', 'update gauges set filled = target'],
  ['a completed gauge below its target', "update gauges set status = 'completed', completed_at = now()"],
  [
    'a second open gauge',
    'insert into gauges (id, artist_id, round, target, opened_at) select gen_random_uuid(), artist_id, 2, target, now() from gauges',
  ],
  [
    'a fill that leaves a negative balance',
    "update point_transactions set balance_after = -1 where kind = 'fill'",
  ],
  ['a fan entry without a fan', 'update gauge_entries set user_id = null'],
  ['a deleted account with personal data', 'update users set deleted = true'],
  ['a hidden artist without a reason', "update artists set status = 'hidden'"],
])('the schema rejects %s', async ([, statement], { server }) => {
  await server.fillGauge(await server.createFan({ artistId: await server.createArtist(), points: 100 }), 100);
  await expect(server.pool.query(statement)).rejects.toThrow(/violates/);
});
