import { useState, type ReactElement } from 'react';

import { LoadErrorView, LoadingView, StatusView } from '@/components/composites/status-view';
import { Screen } from '@/components/containers/screen';
import { useLiveQuery } from '@/hooks/use-live-query';
import type { CreatedBackup } from '@/lib/backup/create-backup';
import { useGetStoredTotalsQuery } from '@/store/transfer-queries';

import { BackupForm } from './backup-form';
import { BackupResult } from './backup-result';

export function BackupScreen(): ReactElement {
  const { data: totals, isError, refetch } = useLiveQuery(useGetStoredTotalsQuery());
  const [backup, setBackup] = useState<CreatedBackup | null>(null);

  if (backup) return <BackupResult backup={backup} />;
  if (totals && totals.recordCount > 0) return <BackupForm totals={totals} onCreated={setBackup} />;
  return (
    <Screen kind="back" title="Backup">
      {totals && (
        <StatusView
          icon="shield-outline"
          title="Nothing to back up yet"
          message="Once you’ve written a record, come back to save an encrypted copy."
        />
      )}
      {!totals && isError && <LoadErrorView subject="your records" onRetry={refetch} />}
      {!totals && !isError && <LoadingView />}
    </Screen>
  );
}
