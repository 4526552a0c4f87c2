import { isBackupReminderDue } from '@/lib/backup/backup-reminder';
import { getStoredTotals, type StoredTotals } from '@/lib/transfer/stored-totals';

import { api } from './api';

export const { useGetStoredTotalsQuery, useIsBackupReminderDueQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getStoredTotals: build.query<StoredTotals, void>({ query: () => getStoredTotals }),
    isBackupReminderDue: build.query<boolean, void>({ query: () => isBackupReminderDue }),
  }),
});
