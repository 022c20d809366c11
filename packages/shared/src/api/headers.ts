// Every response carries both headers, so the device's clock and time zone never decide a rule.
export const SERVER_TIME_HEADER = 'x-server-time';
export const DAY_KEY_HEADER = 'x-day-key';
