import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Banner } from '@/components/composites/banner';
import { Button } from '@/components/composites/button';
import { ContentTiles } from '@/components/composites/count-tiles';
import { PasswordField } from '@/components/composites/password-field';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { SectionLabel } from '@/components/primitives/section-label';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { useTransferTask } from '@/hooks/use-transfer-task';
import { createBackup, type CreatedBackup } from '@/lib/backup/create-backup';
import { describeBackupError } from '@/lib/backup/error-messages';
import { isPasswordLongEnough } from '@/lib/backup/header';
import { MIN_PASSWORD_LENGTH } from '@/lib/backup/limits';
import { formatBytes } from '@/lib/format-quantity';
import type { StoredTotals } from '@/lib/transfer/stored-totals';
import { useAppContext } from '@/store/app-context-provider';

interface BackupFormProps {
  totals: StoredTotals;
  onCreated(backup: CreatedBackup): void;
}

export function BackupForm({ totals, onCreated }: BackupFormProps): ReactElement {
  const context = useAppContext();
  const task = useTransferTask({
    describeError: describeBackupError,
    fallbackMessage: 'Couldn’t create the backup. Your records are unchanged. Try again.',
  });
  const passwordRef = useRef<TextInput>(null);
  const confirmationRef = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [isRevealed, setIsRevealed] = useState(false);
  const [invalidField, setInvalidField] = useState<'password' | 'confirmation' | null>(null);

  function submitForm(): void {
    if (!isPasswordLongEnough(password)) {
      setInvalidField('password');
      passwordRef.current?.focus();
    } else if (confirmation !== password) {
      setInvalidField('confirmation');
      confirmationRef.current?.focus();
    } else {
      void task.run(async (options) => onCreated(await createBackup(context, password, options)));
    }
  }

  return (
    <TransferScreen
      title="Backup"
      task={task}
      footer={<Button label="Create backup" onPress={submitForm} />}
    >
      <Banner
        icon="key-outline"
        message="Choose a password and keep it safe. It can’t be recovered, and nobody can open the backup without it."
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        value={password}
        errorMessage={
          invalidField === 'password' ? `Use at least ${MIN_PASSWORD_LENGTH} characters` : null
        }
        isRevealed={isRevealed}
        onToggleRevealed={() => setIsRevealed(!isRevealed)}
        onChangeText={(text) => {
          setPassword(text);
          setInvalidField(null);
        }}
        onSubmitEditing={() => confirmationRef.current?.focus()}
      />
      <PasswordField
        ref={confirmationRef}
        label="Confirm password"
        placeholder="The same again"
        autoComplete="new-password"
        enterKeyHint="done"
        submitBehavior="submit"
        value={confirmation}
        errorMessage={invalidField === 'confirmation' ? 'The passwords don’t match' : null}
        isRevealed={isRevealed}
        onChangeText={(text) => {
          setConfirmation(text);
          setInvalidField(null);
        }}
        onSubmitEditing={submitForm}
      />
      <View>
        <SectionLabel text="In this backup" />
        <ContentTiles counts={totals} />
      </View>
      <ThemedText variant="secondary" color="textSecondary" style={styles.caption}>
        About {formatBytes(totals.byteCount)} in one encrypted file, sealed capsules included.
      </ThemedText>
    </TransferScreen>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs },
});
