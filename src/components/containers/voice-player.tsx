import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/composites/icon-button';
import { SeekBar } from '@/components/composites/seek-bar';
import { Icon } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { radii, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';
import { VoicePlayback } from '@/lib/attachments/voice-playback';
import type { AttachmentContent } from '@/lib/records/types';
import { useAppContext } from '@/store/app-context-provider';

const BUTTONS = {
  paused: { icon: 'play', label: 'Play recording' },
  playing: { icon: 'pause', label: 'Pause recording' },
  failed: { icon: 'refresh', label: 'Try playing again' },
} as const;

const PROBLEM_MESSAGES = {
  missing: 'This recording’s file is missing.',
  failed: 'Couldn’t play this recording.',
};

interface VoicePlayerProps {
  attachment: AttachmentContent;
  onRemove?(): void;
}

export function VoicePlayer(props: VoicePlayerProps): ReactElement {
  // The key resets the playback when a list reuses this component for another file.
  return <PlayerControls key={props.attachment.filePath} {...props} />;
}

function PlayerControls({ attachment, onRemove }: VoicePlayerProps): ReactElement {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const [playback] = useState(() => new VoicePlayback(context, attachment));
  const { status, positionSec, durationSec } = useSyncExternalStore(
    playback.state.subscribe,
    playback.state.get,
  );

  useEffect(() => navigation.addListener('blur', playback.stop), [navigation, playback]);
  useEffect(() => {
    void playback.detectMissingFile();
    return playback.stop;
  }, [playback]);

  return (
    <Surface role="group" aria-label="Voice recording" style={styles.player}>
      {status === 'missing' ? (
        <View style={[styles.button, { backgroundColor: colors.controlBackground }]}>
          <Icon name="mic-off-outline" size={18} />
        </View>
      ) : (
        <Touchable
          aria-label={BUTTONS[status].label}
          hitSlop={spacing.sm}
          onPress={() => (status === 'playing' ? playback.pause() : void playback.play())}
          style={[styles.button, { backgroundColor: colors.accent }]}
        >
          <Icon name={BUTTONS[status].icon} size={18} color={colors.onAccent} />
        </Touchable>
      )}
      <View style={styles.content}>
        {status === 'missing' || status === 'failed' ? (
          <ThemedText variant="secondary" color="textSecondary">
            {PROBLEM_MESSAGES[status]}
          </ThemedText>
        ) : (
          <SeekBar
            positionSec={positionSec}
            durationSec={durationSec}
            onSeek={(targetSec) => void playback.seek(targetSec)}
          />
        )}
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          iconSize={18}
          label="Remove recording"
          color="textSecondary"
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  player: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs + 2,
  },
  button: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
  remove: { marginHorizontal: -spacing.md },
});
