import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, runOnce, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../context';
import { redactEmailAddresses } from '../logger';
import { createTasks } from './tasks';

const CONCURRENCY = 2;
const RESTART_DELAY_MS = 2_000;
// Cron only wakes `runDueJobs`, which decides by the app's clock. It fires every minute, including 00:00 KST,
// so a failed run needs no retry of its own.
const CRONTAB = '* * * * * runDueJobs ?max=1&priority=-10&jobKey=runDueJobs';

function createRunnerOptions(context: AppContext, pool: pg.Pool): RunnerOptions {
  return {
    pgPool: pool,
    taskList: createTasks(context) as TaskList,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](redactEmailAddresses(message));
    }),
  };
}

/** Starts processing jobs, first catching up on what fell due during downtime. Returns the stop function. */
export async function startWorker(context: AppContext, pool: pg.Pool): Promise<() => Promise<void>> {
  const failedPoolIds = new Set<string>();
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');

  async function startRunner(): Promise<Runner> {
    // The jobs of a failed runner would otherwise stay locked for four hours.
    await pool.query('select graphile_worker.force_unlock_workers($1)', [[...failedPoolIds]]);
    const newRunner = await run({
      ...createRunnerOptions(context, pool),
      crontab: CRONTAB,
      // `runner.stop` waits for a finished job's result to be written only when these writes are batched.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    newRunner.events.on('pool:fatalError', ({ workerPool }) => failedPoolIds.add(workerPool.id));
    return newRunner;
  }

  let runner = await startRunner();
  await runner.addJob('runDueJobs', {}, { maxAttempts: 1, jobKey: 'runDueJobs' });

  // A runner stops permanently when it cannot write a job's result, as during a database outage.
  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      await Promise.race([runner.promise, stopRequest]);
      try {
        await sleep(RESTART_DELAY_MS, undefined, { signal });
        context.logger.warn('Restarting the job runner');
        runner = await startRunner();
      } catch (error) {
        if (!signal.aborted) context.logger.error({ err: error }, 'Job runner restart failed');
      }
    }
    // `stop` rejects when the runner has already stopped by itself.
    await runner.stop().catch(() => runner.promise);
  }

  const supervision = superviseRunner();
  return () => {
    stopController.abort();
    return supervision;
  };
}

/** Runs queued jobs until none is runnable. */
export function drainJobQueue(context: AppContext, pool: pg.Pool): Promise<void> {
  return runOnce(createRunnerOptions(context, pool));
}
