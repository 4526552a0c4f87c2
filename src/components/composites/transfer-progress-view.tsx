import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { TransferProgress, TransferStage } from '@/lib/transfer/transfer-monitor';

const RING_SIZE = 168;
const RING_WIDTH = 8;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const STAGE_LABELS: Record<TransferStage, string> = {
  prepare: 'Getting ready',
  decrypt: 'Unlocking the file',
  readRecords: 'Checking records',
  writeRecords: 'Writing records',
  copyFiles: 'Copying photos and voice memos',
  commit: 'Saving records',
};

interface TransferProgressViewProps {
  progress: TransferProgress;
}

export function TransferProgressView({ progress }: TransferProgressViewProps): ReactElement {
  const { colors } = useTheme();
  const { stage, percent } = progress;
  const label = STAGE_LABELS[stage];
  useAnnouncement(label);
  const circle = { cx: '50%', cy: '50%', r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
  return (
    <View style={styles.view}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent ?? undefined}
        style={styles.ring}
      >
        <View style={styles.track}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...circle} stroke={colors.axis} />
            {percent !== null && (
              <Circle
                {...circle}
                stroke={colors.accent}
                strokeLinecap="round"
                strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
              />
            )}
          </Svg>
        </View>
        {percent === null ? (
          <ActivityIndicator aria-hidden size="large" color={colors.textSecondary} />
        ) : (
          <ThemedText variant="numericLarge">{percent}%</ThemedText>
        )}
      </View>
      <ThemedText variant="title" style={styles.text}>
        {label}
      </ThemedText>
      <ThemedText color="textSecondary" style={styles.text}>
        Keep Daystrand open until this finishes.
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xl,
  },
  // An SVG circle starts at three o'clock.
  track: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  text: { textAlign: 'center', maxWidth: 320 },
});
