import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/composites/banner';
import { Button } from '@/components/composites/button';
import { ContentTiles } from '@/components/composites/count-tiles';
import { FileCard } from '@/components/composites/file-card';
import { TransferHeading } from '@/components/composites/transfer-heading';
import { OutgoingFileButtons } from '@/components/containers/outgoing-file-buttons';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useReportFailure } from '@/hooks/use-report-failure';
import { markBackupSaved } from '@/lib/backup/backup-reminder';
import type { CreatedBackup } from '@/lib/backup/create-backup';
import { formatBytes, formatCount } from '@/lib/format-quantity';
import { useAppContext } from '@/store/app-context-provider';

import { UnsavedBackupGuard } from './unsaved-backup-guard';

interface BackupResultProps {
  backup: CreatedBackup;
}

/** A share sheet does not report whether it sent the file, so the user confirms that it did. */
export function BackupResult({ backup }: BackupResultProps): ReactElement {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const reportFailure = useReportFailure();
  const [isSaved, setIsSaved] = useState(false);
  const { file, missingFileCount } = backup;

  function confirmSaved(): void {
    setIsSaved(true);
    markBackupSaved(context, backup.snapshotAt).catch((error: unknown) => {
      reportFailure('Your backup is fine, but its date couldn’t be stored.', error);
    });
  }

  const footer = isSaved ? (
    <Button label="Done" onPress={() => navigation.goBack()} />
  ) : (
    <>
      <OutgoingFileButtons file={file} onSaved={confirmSaved} />
      <Button label="I’ve saved it" onPress={confirmSaved} />
    </>
  );
  return (
    <TransferScreen title="Backup" footer={footer}>
      {isSaved ? (
        <TransferHeading
          icon="shield-checkmark-outline"
          iconColor="success"
          title="Backup saved"
          message="Keep a copy away from this phone, and the password somewhere safe."
        />
      ) : (
        <TransferHeading
          icon="share-outline"
          title="Now save the file"
          message="It protects your records only once it’s stored outside Daystrand."
        />
      )}
      {missingFileCount > 0 && (
        <Banner
          icon="warning-outline"
          message={`${formatCount(missingFileCount, 'photo or voice memo was', 'photos or voice memos were')} missing from this phone. Everything else is in the backup.`}
        />
      )}
      <FileCard icon="lock-closed-outline" name={file.name} detail={formatBytes(file.size)} />
      <ContentTiles counts={backup} />
      <UnsavedBackupGuard isSaved={isSaved} onConfirmSaved={confirmSaved} />
    </TransferScreen>
  );
}
