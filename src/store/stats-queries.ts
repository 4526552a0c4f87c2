import { getStats, type Stats } from '@/lib/stats/get-stats';

import { api } from './api';

export const { useGetStatsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getStats: build.query<Stats, void>({ query: () => getStats }),
  }),
});
