import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/composites/button';
import { playImpactHaptic } from '@/components/haptics';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { MAX_RECORDING_DURATION_SEC, type VoiceCapture } from '@/lib/attachments/voice-capture';
import { formatDuration } from '@/lib/format-quantity';

const METER_HEIGHT = 32;
const BAR_WIDTH = 3;
const WARNING_DURATION_SEC = 30;

interface RecordingPanelProps {
  voice: VoiceCapture;
}

/** Mounted for exactly as long as a recording lasts. */
export function RecordingPanel({ voice }: RecordingPanelProps): ReactElement {
  const { colors } = useTheme();
  const { status, mode, durationSec, levels } = useSyncExternalStore(
    voice.state.subscribe,
    voice.state.get,
  );
  useAnnouncement('Recording');
  // iOS mutes haptics while the microphone is on, so they come just before and after.
  useEffect(() => {
    playImpactHaptic();
    return playImpactHaptic;
  }, []);

  const elapsedSec = Math.floor(durationSec);
  const remainingSec = MAX_RECORDING_DURATION_SEC - elapsedSec;
  const isNearLimit = remainingSec <= WARNING_DURATION_SEC;
  const indicatorColor = status === 'recording' ? colors.danger : colors.textSecondary;
  return (
    <Surface role="group" aria-label="Recording" style={styles.panel}>
      <View style={styles.row}>
        <View style={[styles.dot, { backgroundColor: indicatorColor }]} />
        <ThemedText role="timer" variant="numericLarge">
          {formatDuration(elapsedSec)}
        </ThemedText>
        <View style={styles.meter}>
          {levels.map((level, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                {
                  height: Math.max(BAR_WIDTH, level * METER_HEIGHT),
                  backgroundColor: level > 0 ? indicatorColor : colors.axis,
                },
              ]}
            />
          ))}
        </View>
      </View>
      {isNearLimit && (
        <ThemedText variant="control" color="warning">
          Stops by itself in {formatDuration(remainingSec)}
        </ThemedText>
      )}
      {mode === 'hold' ? (
        <ThemedText variant="secondary" color="textSecondary">
          Let go to add the recording
        </ThemedText>
      ) : (
        <View style={styles.row}>
          <Button
            label="Cancel"
            aria-label="Cancel recording"
            variant="secondary"
            size="small"
            onPress={() => voice.cancel()}
            style={styles.button}
          />
          <Button
            label="Stop"
            aria-label="Stop recording"
            icon="stop"
            size="small"
            onPress={voice.stop}
            style={styles.button}
          />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.md + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  // The newest level is at the end, and older ones overflow at the start.
  meter: {
    flex: 1,
    height: METER_HEIGHT,
    marginLeft: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
  button: { flex: 1 },
});
