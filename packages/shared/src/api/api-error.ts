import type { ErrorCode } from '../copy/catalog';
import type { FieldErrors } from './field-errors';

export interface ErrorDetails {
  /** Errors that a form shows beside the named fields. */
  fields?: FieldErrors;
  /** Also sent as the `Retry-After` header. */
  retryAfterSeconds?: number;
  [value: string]: unknown;
}

/** Thrown by server handlers, serialized as `{code, message, ...details}` and rethrown by the client. */
export class ApiError extends Error {
  constructor(
    /** The HTTP status, or 0 when no response arrived. */
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(`Request failed with status ${status} and code "${code}"`);
    this.name = 'ApiError';
  }
}

/** Creates an error that a form shows beside `field`. */
export function createFieldError(
  status: number,
  field: string,
  code: ErrorCode,
  values: Record<string, unknown> = {},
) {
  return new ApiError(status, code, { ...values, fields: { [field]: { ...values, code } } });
}

/** True when the server refused the request, so that it certainly had no effect. */
export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
