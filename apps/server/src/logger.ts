import { pino, type Logger } from 'pino';

const EMAIL_ADDRESS = /[^\s<>"'(/]+@[\w.-]+\.\w+/g;

/** Drops driver fields such as pg's `detail`, which quote row values, and masks addresses in SMTP replies. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: redactEmailAddresses(error.stack ?? error.message),
  };
}

export function redactEmailAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS, '[address]');
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
