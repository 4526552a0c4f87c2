import type { ReactElement } from 'react';

import { ContentTiles, CountTiles } from '@/components/composites/count-tiles';
import { TransferHeading } from '@/components/composites/transfer-heading';
import type { RestorePreview } from '@/lib/backup/preview-restore';
import type { RestoreResult } from '@/lib/backup/restore-backup';

interface RestoreSummaryProps {
  preview: RestorePreview;
  result: RestoreResult;
}

export function RestoreSummary({ preview, result }: RestoreSummaryProps): ReactElement {
  const isMerge = result.mode === 'merge';
  return (
    <>
      <TransferHeading
        icon="checkmark-circle-outline"
        iconColor="success"
        title="Restore complete"
        message={
          isMerge
            ? 'This phone has every record in the backup, and your newer changes.'
            : 'This phone now matches the backup.'
        }
      />
      {isMerge ? (
        <CountTiles
          tiles={[
            { label: 'Added', count: result.addedCount },
            { label: 'Recovered', count: result.undeletedCount },
            { label: 'Updated', count: result.updatedCount },
          ]}
        />
      ) : (
        <ContentTiles counts={preview} />
      )}
    </>
  );
}
