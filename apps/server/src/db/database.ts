import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createPreparingPool } from './prepared-statements';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 5_000;
const LOCK_TIMEOUT_MS = 8_000;
/** With the system default, a query to a host that has disappeared waits for two hours. */
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Releases the row locks of a process that hangs inside a transaction. */
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 15_000;

// pg would parse DATE to a local-time Date and BIGINT to a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** pg defaults the user name to `$USER`, which can be unset. libpq uses the OS account instead. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  return url.href;
}

export function createConnectionError(databaseUrl: string, cause: unknown): Error {
  const { host, pathname } = new URL(databaseUrl);
  // A refused dual-stack connection is an AggregateError with a code and an empty message.
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(`Cannot connect to PostgreSQL at ${host}${pathname} (DATABASE_URL): ${message || code}`, {
    cause,
  });
}

export async function openDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<{ db: Database; pool: pg.Pool }> {
  const pool = new pg.Pool({
    connectionString: addDefaultUser(databaseUrl),
    application_name: 'cheerline',
    max: POOL_SIZE,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool's listener covers idle clients only.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(databaseUrl, error);
  }

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
