import { listLabelCounts, type LabelCount, type LabelQuery } from '@/lib/records/label-counts';
import { getRecord } from '@/lib/records/read-records';
import type { StoredRecord } from '@/lib/records/types';

import { api } from './api';

export const { useGetRecordQuery, useListLabelCountsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getRecord: build.query<StoredRecord | null, string>({
      query: (recordId) => (context) => getRecord(context, recordId),
    }),
    listLabelCounts: build.query<LabelCount[], LabelQuery>({
      query: (labelQuery) => (context) => listLabelCounts(context, labelQuery),
    }),
  }),
});
