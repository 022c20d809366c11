import { randomBytes } from 'node:crypto';
import { openDatabase } from '@cheerline/server/db/database';
import { migrateDatabase } from '@cheerline/server/db/migrate';
import { createLogger } from '@cheerline/server/logger';
import { createDatabase, dropDatabase, replaceDatabaseName } from '../../dev/databases';
import { readDevEnvironment } from '../../dev/environment';

/** Creates a database on the server in `DATABASE_URL`. It is a copy of `templateUrl`, or empty without one. */
export async function createTestDatabase(templateUrl?: string) {
  const databaseUrl = replaceDatabaseName(
    readDevEnvironment().DATABASE_URL,
    `cheerline_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

/** Global setup: migrates one database, which every test then copies. Returns the teardown function. */
export default async function createTemplateDatabase() {
  const templateUrl = await createTestDatabase();
  const { db, pool } = await openDatabase(templateUrl, createLogger('error'));
  await migrateDatabase(db, pool);
  await pool.end();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
