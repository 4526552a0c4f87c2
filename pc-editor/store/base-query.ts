import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { BACKGROUND_HEADER, type ApiErrorCode, type ErrorResponse } from '@/lib/pc-link/api-types';

import { endSession, type SessionState } from './session-slice';

const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiError extends Omit<ErrorResponse, 'error'> {
  code: ApiErrorCode | 'unreachable';
  /** In the user's words. */
  message: string;
}

function getToken(state: unknown): string | null {
  return (state as { session: SessionState }).session.token;
}

const sendRequest = fetchBaseQuery({
  timeout: REQUEST_TIMEOUT_MS,
  prepareHeaders(headers, { getState, type }) {
    const token = getToken(getState());
    if (token !== null) headers.set('Authorization', `Bearer ${token}`);
    // Reads also follow from polling, so user input extends the session instead of them.
    if (type === 'query') headers.set(BACKGROUND_HEADER, '1');
  },
});

function toApiError(fetchError: FetchBaseQueryError): ApiError {
  const { error, ...details } = (fetchError.data ?? {}) as Partial<ErrorResponse>;
  if (error) return { ...details, ...error };
  return {
    code: 'unreachable',
    message: 'Can’t reach your phone. Check that PC Link is on and both are on the same network.',
  };
}

export const baseQuery: BaseQueryFn<string | FetchArgs, unknown, ApiError> = async (
  request,
  queryApi,
) => {
  const sentToken = getToken(queryApi.getState());
  const result = await sendRequest(request, queryApi, {});
  if (!result.error) return { data: result.data };

  const error = toApiError(result.error);
  // A late refusal of an earlier token says nothing about the current session.
  const isCurrentToken = sentToken !== null && sentToken === getToken(queryApi.getState());
  if (error.code === 'unauthorized' && isCurrentToken) queryApi.dispatch(endSession('expired'));
  return { error };
};
