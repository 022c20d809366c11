import type { AppContext } from '../../context';

export const closeDueDays: (context: AppContext) => Promise<void> = () => Promise.resolve();
