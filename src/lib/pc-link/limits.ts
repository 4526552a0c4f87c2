// The limits that the page also needs are in api-types.ts.
export const MAX_HEAD_BYTES = 16 * 2 ** 10;
export const MAX_AUTH_BODY_BYTES = 256;
/** Holds a record at every text limit, even if JSON escapes each character. */
export const MAX_RECORD_BODY_BYTES = 5 * 2 ** 20;
export const MAX_CONNECTION_COUNT = 128;
export const MAX_CONNECTION_COUNT_PER_CLIENT = 64;
/** For the whole request head, then for each chunk of the body and of the response. */
export const SOCKET_TIMEOUT_MS = 15_000;
export const MAX_SESSION_COUNT = 32;
export const MAX_UPLOAD_COUNT_PER_CLIENT = 100;
export const BLOCK_DURATION_MS = 5 * 60_000;
export const MAX_FAILURE_COUNT_PER_PIN = 20;
export const BACKGROUND_TIMEOUT_MS = 5 * 60_000;
