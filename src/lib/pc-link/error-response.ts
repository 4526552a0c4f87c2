import { logError } from '@/lib/log-error';
import { RecordConflictError, RecordNotFoundError, RecordSealedError } from '@/lib/records/errors';
import { InvalidCursorError } from '@/lib/timeline/timeline-cursor';

import { ApiError } from './api-error';
import { toApiOpenRecord } from './api-records';
import { ERROR_STATUS_CODES, type ErrorResponse } from './api-types';
import { createJsonResponse, type HttpResponse } from './http/responses';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof RecordConflictError) {
    const record = toApiOpenRecord(error.currentRecord);
    return new ApiError('conflict', 'This record changed after you opened it.', { record });
  }
  if (error instanceof RecordSealedError) {
    return new ApiError('sealed', 'This time capsule is sealed until its release date.');
  }
  if (error instanceof RecordNotFoundError) {
    return new ApiError('notFound', 'This record was deleted or does not exist.');
  }
  if (error instanceof InvalidCursorError) {
    return new ApiError('badRequest', 'The cursor is not one that the phone returned.');
  }
  // An unexpected error's message can hold SQL or a file path, so it stays on the phone.
  logError('PC Link request', error);
  return new ApiError(
    'internalError',
    'The phone couldn’t do that. Check its storage and try again.',
  );
}

export function createErrorResponse(error: unknown): HttpResponse {
  const { code, message, fields } = toApiError(error);
  const body: ErrorResponse = { error: { code, message }, ...fields };
  const response = createJsonResponse(body, ERROR_STATUS_CODES[code]);
  if (fields.retryAfterSec) response.headers['Retry-After'] = String(fields.retryAfterSec);
  return response;
}
