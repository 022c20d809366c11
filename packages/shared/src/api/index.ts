export { ApiError, createFieldError, hasErrorCode, isClientError } from './api-error';
export { endpoints, type Endpoints } from './registry';
