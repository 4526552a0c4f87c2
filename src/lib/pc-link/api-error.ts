import type { ApiErrorCode, ErrorResponse } from './api-types';

/** A refusal that becomes an error response. The client receives `message` and `fields`. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly fields: Omit<ErrorResponse, 'error'> = {},
  ) {
    super(message);
  }
}
