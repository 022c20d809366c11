import { enqueueJob } from '@cheerline/server/db/job-queue';
import { expect, vi } from 'vitest';
import { test } from '../support/api-test';
import { setDatabaseAvailability } from './database-control';

const POLL_OPTIONS = { timeout: 25_000 };

test('a job that a database outage interrupts runs after the database returns', async ({ server }) => {
  const message = { to: 'fan@example.com', subject: 'Decision', text: 'Approved' };
  const logWarning = vi.spyOn(server.context.logger, 'warn');
  await server.start({ host: '127.0.0.1', port: 0 });
  const enqueuedJob = server.db.transaction().execute((trx) => enqueueJob(trx, 'sendMail', message));
  vi.spyOn(server.context.mail, 'send').mockImplementationOnce(async () => {
    await enqueuedJob;
    await setDatabaseAvailability(server.databaseUrl, false);
    throw new Error('Simulated network failure');
  });

  await expect.poll(() => logWarning, POLL_OPTIONS).toHaveBeenCalledWith('Restarting the job runner');
  await setDatabaseAvailability(server.databaseUrl, true);

  await expect.poll(() => server.outbox.mail, POLL_OPTIONS).toEqual([message]);
});
