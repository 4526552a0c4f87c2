import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { AppContext } from '@/lib/app-context';
import { logError } from '@/lib/log-error';

/** An endpoint's `query` returns one of these. */
type Loader = (context: AppContext) => Promise<unknown>;

const runLoader: BaseQueryFn<Loader, unknown, string> = async (load, { endpoint, extra }) => {
  try {
    return { data: await load(extra as AppContext) };
  } catch (error) {
    logError(`query ${endpoint}`, error);
    return { error: String(error) };
  }
};

/**
 * Caches what is on screen. Each subject injects its endpoints, and `useLiveQuery` refreshes them.
 * Writes call `lib/` directly: its change event is the only invalidation.
 */
export const api = createApi({
  baseQuery: runLoader,
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
