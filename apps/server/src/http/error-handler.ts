import { ApiError } from '@cheerline/shared/api';
import { getTranslator, resolveLanguage } from '@cheerline/shared/copy';
import { MAX_JSON_BODY_BYTES } from '@cheerline/shared/rules/limits';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../db/errors';
import { createNotFoundError } from '../db/not-found';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(413, 'bodyTooLarge', { maxKilobytes: MAX_JSON_BODY_BYTES / 1024 });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'malformedRequest', { cause: error.message });
  }

  request.log.error(
    { err: error, method: request.method, route: request.routeOptions.url },
    'Request failed',
  );
  return isTransientDatabaseError(error)
    ? new ApiError(503, 'serviceUnavailable', { retryAfterSeconds: 1 })
    : new ApiError(500, 'internalError');
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, code, details } = toApiError(error, request);
    const { t } = getTranslator(resolveLanguage(request.headers['accept-language']));
    if (details.retryAfterSeconds !== undefined) reply.header('retry-after', details.retryAfterSeconds);
    return reply.status(status).send({ ...details, code, message: t(`errors.${code}`, details) });
  });
  app.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
}
