import { useState, type ReactElement } from 'react';

import { Button } from '@/components/composites/button';
import { FileCard } from '@/components/composites/file-card';
import { PasswordField } from '@/components/composites/password-field';
import { TransferScreen } from '@/components/containers/transfer-screen';
import type { TransferTask } from '@/hooks/use-transfer-task';
import type { BackupFile } from '@/lib/backup/open-backup';
import { formatBytes } from '@/lib/format-quantity';

interface PasswordStepProps {
  task: TransferTask;
  file: BackupFile;
  onSubmit(password: string): void;
  onDiscard(): void;
}

export function PasswordStep({ task, file, onSubmit, onDiscard }: PasswordStepProps): ReactElement {
  const [password, setPassword] = useState('');
  const [isRevealed, setIsRevealed] = useState(false);
  const [isPasswordMissing, setIsPasswordMissing] = useState(false);

  function submitPassword(): void {
    if (password === '') setIsPasswordMissing(true);
    else onSubmit(password);
  }

  function changePassword(text: string): void {
    setPassword(text);
    setIsPasswordMissing(false);
    task.clearFailure();
  }

  return (
    <TransferScreen
      title="Restore"
      task={task}
      isFailureShownAtField
      footer={<Button label="Continue" onPress={submitPassword} />}
    >
      <FileCard
        icon="lock-closed-outline"
        name={file.name}
        detail={formatBytes(file.size)}
        onRemove={onDiscard}
      />
      <PasswordField
        label="Password"
        placeholder="For this backup"
        autoFocus
        autoComplete="current-password"
        enterKeyHint="go"
        submitBehavior="submit"
        value={password}
        errorMessage={
          isPasswordMissing ? 'Enter the backup’s password' : (task.failure?.message ?? null)
        }
        isRevealed={isRevealed}
        onToggleRevealed={() => setIsRevealed(!isRevealed)}
        onChangeText={changePassword}
        onSubmitEditing={submitPassword}
      />
    </TransferScreen>
  );
}
