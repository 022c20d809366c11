import type { Logger } from 'pino';
import { buildApp } from './app';
import type { AppContext } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { startWorker } from './jobs/worker';
import type { Ports } from './ports';
import type { AppSettings } from './settings';

/** Thousands of fans reconnect at once after a restart, which overflows Node's default of 511. */
const LISTEN_BACKLOG = 4096;

export interface ServerOptions {
  databaseUrl: string;
  logger: Logger;
  ports: Ports;
  settings: AppSettings;
}

/** Connects, migrates and builds the app. An entry point can add routes to `app` before it calls `start`. */
export async function createServer({ databaseUrl, logger, ports, settings }: ServerOptions) {
  const { db, pool } = await openDatabase(databaseUrl, logger);
  await migrateDatabase(db, pool);
  const context: AppContext = { ...ports, db, logger, settings };
  const app = await buildApp(context);
  let stopWorker: (() => Promise<void>) | undefined;

  return {
    app,
    context,
    pool,
    /** Starts the job worker and the HTTP listener, and returns the listener's URL. */
    start: async (address: { host: string; port: number }): Promise<string> => {
      stopWorker = await startWorker(context, pool);
      return app.listen({ ...address, backlog: LISTEN_BACKLOG });
    },
    /** Finishes the requests and jobs in flight, then closes the database pool. */
    stop: async (): Promise<void> => {
      await Promise.all([app.close(), stopWorker?.()]);
      await pool.end();
    },
  };
}

export type Server = Awaited<ReturnType<typeof createServer>>;
