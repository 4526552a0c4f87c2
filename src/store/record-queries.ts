import { listDrafts } from '@/lib/records/drafts';
import { listLabelCounts, type LabelCount, type LabelQuery } from '@/lib/records/label-counts';
import { getRecord } from '@/lib/records/read-records';
import type { RecordEdit, StoredRecord } from '@/lib/records/types';

import { api } from './api';

export const { useGetRecordQuery, useListDraftsQuery, useListLabelCountsQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getRecord: build.query<StoredRecord | null, string>({
        query: (recordId) => (context) => getRecord(context, recordId),
      }),
      listDrafts: build.query<RecordEdit[], void>({ query: () => listDrafts }),
      listLabelCounts: build.query<LabelCount[], LabelQuery>({
        query: (labelQuery) => (context) => listLabelCounts(context, labelQuery),
      }),
    }),
  });
