import type { AppContext } from '../../context';

export async function deleteExpiredCredentials({ db, clock }: AppContext): Promise<void> {
  for (const table of ['verificationCodes', 'quotaEvents', 'sessions'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute();
  }
}
