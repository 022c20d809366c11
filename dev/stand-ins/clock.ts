import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '@cheerline/server/db/database';
import { runExclusively } from '@cheerline/server/db/advisory-lock';
import type { Clock } from '@cheerline/server/ports';
import type { Logger } from 'pino';

const OFFSET_POLL_INTERVAL_MS = 100;

export interface AdjustableClock extends Clock {
  setTime(instant: Date): void | Promise<void>;
}

/** Returns the same instant until `setTime` is called. */
export function createFrozenClock(startTime: Date) {
  let currentTime = startTime;
  return {
    now: () => currentTime,
    setTime(instant: Date) {
      currentTime = instant;
    },
  } satisfies AdjustableClock;
}

/** Runs at normal speed from `startTime`. */
export function createRunningClock(startTime: Date) {
  let offsetMs = startTime.getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant: Date) {
      offsetMs = instant.getTime() - Date.now();
    },
  } satisfies AdjustableClock;
}

/** Runs at normal speed with an offset stored in the database, so it is shared by processes and restarts. */
export async function openPersistentClock(databaseUrl: string, logger: Logger) {
  const { pool } = await openDatabase(databaseUrl, logger);
  await runExclusively(pool, 'devClock', async () => {
    await pool.query(
      'create schema if not exists dev; create table if not exists dev.clock (offset_ms bigint)',
    );
  });

  let offsetMs = 0;
  async function loadOffset(): Promise<void> {
    const { rows } = await pool.query<{ max: number | null }>('select max(offset_ms) from dev.clock');
    offsetMs = Math.max(offsetMs, rows[0]?.max ?? 0);
  }
  await loadOffset();
  const pollTimer = setInterval(() => {
    loadOffset().catch((error: unknown) => logger.debug({ err: error }, 'Clock offset poll failed'));
  }, OFFSET_POLL_INTERVAL_MS);

  return {
    now: () => new Date(Date.now() + offsetMs),
    async setTime(instant: Date) {
      await pool.query('insert into dev.clock values ($1)', [instant.getTime() - Date.now()]);
      await loadOffset();
      // Gives every other process time to poll the new offset.
      await sleep(OFFSET_POLL_INTERVAL_MS * 1.5);
    },
    async close() {
      clearInterval(pollTimer);
      await pool.end();
    },
  };
}
