import pg from 'pg';

// SQLSTATE prefixes: connection, transaction rollback, resources, refused connection, lock timeout, operator intervention.
const TRANSIENT_SQLSTATE = /^(08|25P03|40|53|55000|55P03|57)/;
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg reports these conditions as plain errors without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

/** True when the failure is unrelated to the request's data, so that a retry can succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return SOCKET_ERROR_CODES.includes(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
