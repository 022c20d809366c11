export { ApiError, createFieldError, isClientError } from './api-error';
export { endpoints, type Endpoints } from './registry';
