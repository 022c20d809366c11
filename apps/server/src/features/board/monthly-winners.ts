import type { AppContext } from '../../context';

export const selectDueMonthlyWinners: (context: AppContext) => Promise<void> = () => Promise.resolve();
