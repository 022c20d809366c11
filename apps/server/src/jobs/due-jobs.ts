import type { AppContext } from '../context';
import { deleteExpiredCredentials } from '../features/auth/cleanup';
import { deleteUnusedMedia } from '../features/media/cleanup';
import { closeDueDays } from '../features/ranking/close-days';
import { deleteExpiredPickChanges } from '../features/board/list-photos';
import { selectDueMonthlyWinners } from '../features/board/monthly-winners';

/** Each job is idempotent, safe to run from several processes at once, and cheap when nothing is due. */
export const DUE_JOBS: ((context: AppContext) => Promise<void>)[] = [
  closeDueDays,
  selectDueMonthlyWinners,
  deleteExpiredCredentials,
  deleteExpiredPickChanges,
  deleteUnusedMedia,
];

/** Runs everything that is due by `context.clock`. One failing job does not block the others. */
export async function runDueJobs(context: AppContext): Promise<void> {
  const failedJobNames: string[] = [];
  for (const runJob of DUE_JOBS) {
    try {
      await runJob(context);
    } catch (error) {
      context.logger.error({ err: error, job: runJob.name }, 'Scheduled job failed');
      failedJobNames.push(runJob.name);
    }
  }
  if (failedJobNames.length > 0) throw new Error(`Scheduled jobs failed: ${failedJobNames.join(', ')}`);
}
