import type { AppContext } from '../context';
import type { JobPayloads } from '../db/job-queue';
import { deliverNotification } from '../features/notifications/deliver';
import { sendPushBatch } from '../features/notifications/push';
import { runDueJobs } from './due-jobs';

type Tasks = { [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> };

export function createTasks(context: AppContext): Tasks {
  return {
    runDueJobs: () => runDueJobs(context),
    deliverNotification: (payload) => deliverNotification(context, payload),
    sendMail: (message) => context.mail.send(message),
    sendPushBatch: (payload) => sendPushBatch(context, payload),
  };
}
