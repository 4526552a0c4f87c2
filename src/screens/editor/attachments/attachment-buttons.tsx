import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/composites/icon-button';
import { MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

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
    <View style={styles.buttons}>
      <IconButton
        icon="image-outline"
        label="Add photos"
        disabled={isDisabled || isBusy}
        onPress={() => attachments.addPhotos('library')}
      />
      <IconButton
        icon="camera-outline"
        label="Take photo"
        disabled={isDisabled || isBusy}
        onPress={() => attachments.addPhotos('camera')}
      />
      <IconButton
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
    </View>
  );
}

const styles = StyleSheet.create({
  // Three of the toolbar's eight buttons.
  buttons: {
    width: `${(3 / 8) * 100}%`,
    minWidth: 3 * MIN_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
  held: { borderRadius: radii.pill },
});
