import { Logger, runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type pg from 'pg';
import { runExclusively } from './advisory-lock';
import type { Database } from './database';
import { migrations } from './migrations';

/** Applies the app's and the job queue's migrations. Processes that start together run them one at a time. */
export function migrateDatabase(db: Database, pool: pg.Pool): Promise<void> {
  return runExclusively(pool, 'migrations', async () => {
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error(`Database migration failed: ${(error as Error).message}`, { cause: error });
  });
}
