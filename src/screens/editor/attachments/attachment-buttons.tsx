import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ToolbarButton } from '../toolbar-button';
import type { Attachments } from './use-attachments';

const HOLD_DELAY_MS = 250;
// Larger than any screen, so that a finger that drifts off the button keeps recording.
const HOLD_RETENTION_OFFSET = 2000;

interface AttachmentButtonsProps {
  attachments: Attachments;
  isDisabled: boolean;
}

export function AttachmentButtons({
  attachments,
  isDisabled,
}: AttachmentButtonsProps): ReactElement {
  const { colors } = useTheme();
  const { capture, isBusy, recordingMode } = attachments;
  const isHeld = recordingMode === 'hold';

  function stopHeldRecording(): void {
    const { status, mode } = capture.voice.state.get();
    if (status !== 'idle' && mode === 'hold') capture.voice.stop();
  }

  return (
    <>
      <ToolbarButton
        icon="image-outline"
        label="Add photos"
        disabled={isDisabled || isBusy}
        onPress={() => attachments.addPhotos('library')}
      />
      <ToolbarButton
        icon="camera-outline"
        label="Take photo"
        disabled={isDisabled || isBusy}
        onPress={() => attachments.addPhotos('camera')}
      />
      <ToolbarButton
        icon={isHeld ? 'mic' : 'mic-outline'}
        label="Record voice"
        color={isHeld ? 'onAccent' : 'textPrimary'}
        disabled={isDisabled || recordingMode === 'handsFree'}
        cancelable={false}
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={HOLD_RETENTION_OFFSET}
        onPress={() => attachments.startRecording('handsFree')}
        onLongPress={() => attachments.startRecording('hold')}
        onPressOut={stopHeldRecording}
        style={isHeld && [styles.held, { backgroundColor: colors.danger }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  held: { borderRadius: radii.pill },
});
