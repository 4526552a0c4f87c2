import { createApi } from '@reduxjs/toolkit/query/react';

import { toTimestamp } from '@/lib/dates/timestamps';
import type {
  ApiAttachment,
  ApiRecord,
  AttemptStatus,
  AuthResponse,
  LabelsResponse,
  RecordListResponse,
  StatusResponse,
  UpcomingResponse,
} from '@/lib/pc-link/api-types';
import type { RecordEdit } from '@/lib/records/types';
import type { TimelinePage } from '@/lib/timeline/list-timeline';
import { isFilterEmpty, type TimelineFilter } from '@/lib/timeline/timeline-filter';

import { toCardData, toRequestBody } from './api-content';
import { baseQuery, type ApiError } from './base-query';

const STATUS_TIMEOUT_MS = 8_000;
const FILE_TIMEOUT_MS = 120_000;

interface PhoneStatus extends StatusResponse {
  /** The phone's clock minus this computer's. */
  clockOffsetMs: number;
}

interface AttemptState {
  attemptsLeft: number;
  /** By this computer's clock. It is not in the future unless the address is blocked. */
  blockedUntil: number;
}

interface TimelineRequest {
  filter: TimelineFilter;
  isUpcomingExpanded: boolean;
}

interface LoadedPage extends TimelinePage {
  hiddenUpcomingCount: number;
}

export const api = createApi({
  baseQuery,
  tagTypes: ['Records', 'Attempts'],
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    getAttemptState: build.query<AttemptState, void>({
      query: () => '/auth',
      transformResponse: ({ attemptsLeft, retryAfterSec }: AttemptStatus) => ({
        attemptsLeft,
        blockedUntil: retryAfterSec > 0 ? Date.now() + retryAfterSec * 1000 : 0,
      }),
      providesTags: ['Attempts'],
    }),
    submitPin: build.mutation<AuthResponse, string>({
      query: (pin) => ({ url: '/auth', method: 'POST', body: { pin } }),
      invalidatesTags: ['Attempts'],
    }),
    extendSession: build.mutation<null, void>({
      query: () => ({ url: '/auth/refresh', method: 'POST' }),
    }),
    deleteSession: build.mutation<null, string>({
      query: (token) => ({
        url: '/auth',
        method: 'DELETE',
        headers: { Authorization: `Bearer ${token}` },
        keepalive: true,
      }),
    }),

    getStatus: build.query<PhoneStatus, void>({
      query: () => ({ url: '/status', timeout: STATUS_TIMEOUT_MS }),
      transformResponse: (status: StatusResponse) => ({
        ...status,
        clockOffsetMs: toTimestamp(status.now) - Date.now(),
      }),
      async onQueryStarted(_request, { dispatch, getCacheEntry, queryFulfilled }) {
        const previous = getCacheEntry();
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'rejected' || previous.data === undefined) return;
        const hasReconnected = previous.error !== undefined;
        if (hasReconnected || result.value.data.revision !== previous.data.revision) {
          dispatch(api.util.invalidateTags(['Records']));
        }
      },
    }),

    listTimeline: build.infiniteQuery<LoadedPage, TimelineRequest, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      async queryFn({ queryArg, pageParam }, _queryApi, _options, sendRequest) {
        const { filter, isUpcomingExpanded } = queryArg;
        let start: UpcomingResponse = { recordCount: 0, cursor: pageParam };
        if (pageParam === null && isFilterEmpty(filter) && !isUpcomingExpanded) {
          const upcoming = await sendRequest('/upcoming');
          if (upcoming.error) return { error: upcoming.error };
          start = upcoming.data as UpcomingResponse;
        }
        const parameters = Object.entries({ ...filter, cursor: start.cursor });
        const params = Object.fromEntries(parameters.filter(([, value]) => value));
        const page = await sendRequest({ url: '/records', params });
        if (page.error) return { error: page.error };
        const { records, nextCursor } = page.data as RecordListResponse;
        const hiddenUpcomingCount = start.recordCount;
        return { data: { records: records.map(toCardData), nextCursor, hiddenUpcomingCount } };
      },
      providesTags: ['Records'],
    }),
    listLabels: build.query<LabelsResponse, void>({
      query: () => '/labels',
      providesTags: ['Records'],
    }),
    getRecord: build.query<ApiRecord, string>({
      query: (recordId) => `/records/${recordId}`,
      providesTags: ['Records'],
    }),
    saveRecord: build.mutation<ApiRecord, RecordEdit>({
      query: ({ recordId, baseUpdatedAt, content }) =>
        baseUpdatedAt === null
          ? { url: '/records', method: 'POST', body: { ...toRequestBody(content), id: recordId } }
          : {
              url: `/records/${recordId}`,
              method: 'PUT',
              body: { ...toRequestBody(content), updatedAt: baseUpdatedAt },
            },
      invalidatesTags: ['Records'],
    }),
    deleteRecord: build.mutation<null, string>({
      query: (recordId) => ({ url: `/records/${recordId}`, method: 'DELETE' }),
      invalidatesTags: ['Records'],
    }),

    /** Resolves to a blob: URL, because an `<img>` or `<audio>` cannot send the bearer token. */
    getFileUrl: build.query<string, string>({
      query: (route) => ({
        url: route,
        timeout: FILE_TIMEOUT_MS,
        responseHandler: async (response) =>
          response.ok ? URL.createObjectURL(await response.blob()) : response.json(),
      }),
      // A file never changes, so only a failed download is repeated.
      providesTags: (url) => (url === undefined ? ['Records'] : []),
      keepUnusedDataFor: 60,
      async onCacheEntryAdded(_route, { cacheDataLoaded, cacheEntryRemoved }) {
        const [result] = await Promise.allSettled([cacheDataLoaded, cacheEntryRemoved]);
        if (result.status === 'fulfilled') URL.revokeObjectURL(result.value.data);
      },
    }),
    uploadPhoto: build.mutation<ApiAttachment, File>({
      query: (file) => ({
        url: '/attachments',
        method: 'POST',
        body: file,
        timeout: FILE_TIMEOUT_MS,
      }),
    }),
    deleteUpload: build.mutation<null, string>({
      query: (attachmentId) => ({ url: `/attachments/${attachmentId}`, method: 'DELETE' }),
    }),
  }),
});

/** RTK Query also reports exceptions from the page's own code, which have no `code` of the API. */
export function getErrorMessage(error: Partial<Pick<ApiError, 'message'>>): string {
  return error.message ?? 'Something went wrong. Try again.';
}
