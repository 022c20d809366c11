import { sql } from 'kysely';
import type { Transaction } from './database';
import type { MailMessage } from '../ports';

export interface JobPayloads {
  runDueJobs: unknown;
  deliverNotification: { notificationId: string; afterUserId: string | null };
  sendMail: MailMessage;
  sendPushBatch: { notificationId: string; userIds: string[] };
}

/** Enqueues a job that runs only if `trx` commits. A job that throws is retried with exponential backoff. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  trx: Transaction,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`.execute(trx);
}
