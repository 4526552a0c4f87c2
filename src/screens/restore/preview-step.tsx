import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/composites/banner';
import { Button } from '@/components/composites/button';
import { ContentTiles } from '@/components/composites/count-tiles';
import { FileCard } from '@/components/composites/file-card';
import { ConfirmSheet } from '@/components/containers/confirm-sheet';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { spacing } from '@/constants/theme';
import type { TransferTask } from '@/hooks/use-transfer-task';
import type { BackupFile } from '@/lib/backup/open-backup';
import type { RestorePreview } from '@/lib/backup/preview-restore';
import type { RestoreMode } from '@/lib/backup/restore-backup';
import { formatBytes, formatCount } from '@/lib/format-quantity';

import { ModeOption } from './mode-option';
import { describeMerge, describeMissingFiles, describeReplacement } from './restore-messages';

interface PreviewStepProps {
  task: TransferTask;
  file: BackupFile;
  preview: RestorePreview;
  onRestore(mode: RestoreMode): void;
  onDiscard(): void;
}

export function PreviewStep({
  task,
  file,
  preview,
  onRestore,
  onDiscard,
}: PreviewStepProps): ReactElement {
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [confirmation, setConfirmation] = useState<'closed' | 'open' | 'accepted'>('closed');

  // The restore starts once the sheet has gone, so that the next step never unmounts it mid-way.
  function replaceIfAccepted(): void {
    if (confirmation !== 'accepted') return;
    setConfirmation('closed');
    onRestore('replaceAll');
  }

  const footer =
    mode === 'merge' ? (
      <Button label="Merge" onPress={() => onRestore('merge')} />
    ) : (
      <Button label="Replace all" variant="danger" onPress={() => setConfirmation('open')} />
    );
  return (
    <>
      <TransferScreen title="Restore" task={task} footer={footer}>
        <FileCard
          icon="lock-open-outline"
          name={file.name}
          detail={formatBytes(file.size)}
          onRemove={onDiscard}
        />
        <ContentTiles counts={preview} />
        {preview.missingFileCount > 0 && (
          <Banner icon="warning-outline" message={describeMissingFiles(preview.missingFileCount)} />
        )}
        <View role="radiogroup" aria-label="How to restore" style={styles.options}>
          <ModeOption
            label="Merge"
            description={describeMerge(preview.merge)}
            isSelected={mode === 'merge'}
            onSelect={() => setMode('merge')}
          />
          <ModeOption
            label="Replace all"
            description={describeReplacement(preview)}
            isSelected={mode === 'replaceAll'}
            onSelect={() => setMode('replaceAll')}
          />
        </View>
      </TransferScreen>
      <ConfirmSheet
        isVisible={confirmation === 'open'}
        title="Replace all records?"
        message={`This phone will have only the backup’s ${formatCount(preview.recordCount, 'record')}. Other records and newer changes are erased for good.`}
        confirmLabel="Replace all"
        isDestructive
        onConfirm={() => setConfirmation('accepted')}
        onCancel={() => setConfirmation('closed')}
        onHidden={replaceIfAccepted}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
