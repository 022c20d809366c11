import { Logger, run, runOnce, type RunnerOptions, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../context';
import { redactEmailAddresses } from '../logger';
import { createTasks } from './tasks';

const CONCURRENCY = 2;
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
  const runner = await run({
    ...createRunnerOptions(context, pool),
    crontab: CRONTAB,
    // `runner.stop` waits for a finished job's result to be written only when these writes are batched.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  await runner.addJob('runDueJobs', {}, { maxAttempts: 1, jobKey: 'runDueJobs' });
  return () => runner.stop();
}

/** Runs queued jobs until none is runnable. */
export function drainJobQueue(context: AppContext, pool: pg.Pool): Promise<void> {
  return runOnce(createRunnerOptions(context, pool));
}
