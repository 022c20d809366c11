import type { DayKey } from '@cheerline/shared/rules/calendar';
import { createAccountStore } from './persisted-store';

/** The last closed day whose result Home has shown. */
export const dailyResultStore = createAccountStore<{ shownDayKey: DayKey | null }>('dailyResult', {
  shownDayKey: null,
});
