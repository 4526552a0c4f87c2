import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/composites/button';
import { spacing } from '@/constants/theme';
import { useAppLock } from '@/hooks/use-app-lock';
import { useReportFailure } from '@/hooks/use-report-failure';
import type { OutgoingFile } from '@/lib/transfer/temporary-files';
import { useAppContext } from '@/store/app-context-provider';

interface OutgoingFileButtonsProps {
  file: OutgoingFile;
  /** The file was copied to a directory. The share sheet never tells whether it sent the file. */
  onSaved(): void;
}

/** Opens the share sheet when it appears, and offers it again beside a directory picker. */
export function OutgoingFileButtons({ file, onSaved }: OutgoingFileButtonsProps): ReactElement {
  const { sharing } = useAppContext().services;
  const reportFailure = useReportFailure();
  const [isSaving, setIsSaving] = useState(false);
  const isSharingRef = useRef(false);

  async function shareFile(): Promise<void> {
    // Android rejects a second request while the sheet is open.
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    await sharing.shareFile(file.path, file.mimeType).catch((error: unknown) => {
      reportFailure('Couldn’t open the share sheet. Save the file to a folder instead.', error);
    });
    isSharingRef.current = false;
  }

  async function saveFile(): Promise<void> {
    setIsSaving(true);
    const isSaved = await sharing.saveToDirectory(file.path, file.mimeType).catch((error) => {
      reportFailure('Couldn’t save the file there. Try another folder.', error);
      return false;
    });
    setIsSaving(false);
    if (isSaved) onSaved();
  }

  // A system sheet lies above the lock screen, where anyone could send the file.
  const { isHidden } = useAppLock();
  const shareOnMount = useEffectEvent(() => {
    if (!isHidden) void shareFile();
  });
  useEffect(() => shareOnMount(), []);

  return (
    <View style={styles.row}>
      <Button
        label="Share"
        icon="share-outline"
        variant="secondary"
        disabled={isSaving}
        onPress={() => void shareFile()}
        style={styles.button}
      />
      <Button
        label="Save to folder"
        icon="folder-outline"
        variant="secondary"
        isBusy={isSaving}
        onPress={() => void saveFile()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
