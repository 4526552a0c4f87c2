import { getExportCounts, type ExportCounts } from '@/lib/export/create-export';

import { api } from './api';

export const { useGetExportCountsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getExportCounts: build.query<ExportCounts, void>({ query: () => getExportCounts }),
  }),
});
