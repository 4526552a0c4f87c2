import { useState, type ReactElement } from 'react';

import { Button } from '@/components/composites/button';
import { ChooseFileButton } from '@/components/containers/choose-file-button';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { useShowTimeline } from '@/hooks/use-show-timeline';
import { useTemporaryFiles } from '@/hooks/use-temporary-files';
import { useTransferTask } from '@/hooks/use-transfer-task';
import { describeRestoreError } from '@/lib/backup/error-messages';
import {
  inspectBackupFile,
  openBackup,
  type BackupFile,
  type OpenedBackup,
} from '@/lib/backup/open-backup';
import { previewRestore, type RestorePreview } from '@/lib/backup/preview-restore';
import { restoreBackup, type RestoreMode, type RestoreResult } from '@/lib/backup/restore-backup';
import { removeTemporaryPath } from '@/lib/transfer/temporary-files';
import type { PickedFile } from '@/services/files';
import { useAppContext } from '@/store/app-context-provider';

import { PasswordStep } from './password-step';
import { PreviewStep } from './preview-step';
import { RestoreIntroduction } from './restore-introduction';
import { RestoreSummary } from './restore-summary';

type RestoreStep =
  | { name: 'choose' }
  | { name: 'password'; file: BackupFile }
  | { name: 'preview'; file: BackupFile; backup: OpenedBackup; preview: RestorePreview }
  | { name: 'done'; preview: RestorePreview; result: RestoreResult };

export function RestoreScreen(): ReactElement {
  const context = useAppContext();
  const showTimeline = useShowTimeline();
  const temporaryFiles = useTemporaryFiles();
  const task = useTransferTask({
    describeError: describeRestoreError,
    fallbackMessage: 'Couldn’t restore. Nothing was changed. Try again.',
  });
  const [step, setStep] = useState<RestoreStep>({ name: 'choose' });

  function inspectFile(pickedFile: PickedFile): void {
    temporaryFiles.removeAll();
    temporaryFiles.trackPath(pickedFile.path);
    void task.run(async () => {
      setStep({ name: 'password', file: await inspectBackupFile(context, pickedFile) });
    });
  }

  function unlockFile(file: BackupFile, password: string): void {
    void task.run(async (options) => {
      const backup = await openBackup(context, file, password, options);
      temporaryFiles.trackPath(backup.archivePath);
      setStep({ name: 'preview', file, backup, preview: await previewRestore(context, backup) });
      // The restore needs the space of the encrypted copy.
      await removeTemporaryPath(context.services.files, file.path);
    });
  }

  function startRestore(backup: OpenedBackup, preview: RestorePreview, mode: RestoreMode): void {
    void task.run(async (options) => {
      const result = await restoreBackup(context, backup, mode, options);
      temporaryFiles.removeAll();
      setStep({ name: 'done', preview, result });
    });
  }

  function discardFile(): void {
    temporaryFiles.removeAll();
    task.clearFailure();
    setStep({ name: 'choose' });
  }

  switch (step.name) {
    case 'choose':
      return (
        <TransferScreen
          title="Restore"
          task={task}
          footer={<ChooseFileButton onPick={inspectFile} />}
        >
          <RestoreIntroduction />
        </TransferScreen>
      );
    case 'password':
      return (
        <PasswordStep
          task={task}
          file={step.file}
          onSubmit={(password) => unlockFile(step.file, password)}
          onDiscard={discardFile}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          task={task}
          file={step.file}
          preview={step.preview}
          onRestore={(mode) => startRestore(step.backup, step.preview, mode)}
          onDiscard={discardFile}
        />
      );
    case 'done':
      return (
        <TransferScreen
          title="Restore"
          task={task}
          footer={<Button label="Open Timeline" onPress={() => showTimeline()} />}
        >
          <RestoreSummary preview={step.preview} result={step.result} />
        </TransferScreen>
      );
  }
}
