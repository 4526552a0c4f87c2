import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DetailRow } from '@/components/composites/detail-row';
import { Surface } from '@/components/primitives/surface';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/lib/format-quantity';

interface ExportNotesProps {
  sealedCount: number;
}

export function ExportNotes({ sealedCount }: ExportNotesProps): ReactElement {
  return (
    <Surface style={styles.notes}>
      <DetailRow
        icon="lock-open-outline"
        title="Not encrypted"
        description="Anyone who gets the file can read it. For a protected copy, use Backup."
      />
      <DetailRow
        icon="hourglass-outline"
        title={
          sealedCount > 0
            ? `${formatCount(sealedCount, 'sealed capsule')} left out`
            : 'No sealed capsules to leave out'
        }
        description="Until a capsule opens, only a backup holds it."
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  notes: { paddingVertical: spacing.xs },
});
