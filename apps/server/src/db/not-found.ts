import { ApiError } from '@cheerline/shared/api';

/** For `executeTakeFirstOrThrow`, where a missing row is the caller's error. */
export const createNotFoundError = (): ApiError => new ApiError(404, 'notFound');
