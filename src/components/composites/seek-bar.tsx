import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ProgressBar } from '@/components/primitives/progress-bar';
import { ThemedText } from '@/components/primitives/themed-text';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatDuration } from '@/lib/format-quantity';

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ADJUSTMENT_STEP_COUNT = 10;
const DRAG_THRESHOLD = 6;
const THUMB_SIZE = 14;

interface SeekBarProps {
  positionSec: number;
  /** 0 if unknown. */
  durationSec: number;
  onSeek(positionSec: number): void;
}

/** A playback position with its time. A drag previews the position and seeks when it ends. */
export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = Math.min(draggedSec ?? positionSec, durationSec);
  const fraction = durationSec > 0 ? shownSec / durationSec : 0;
  const positionText = formatDuration(shownSec);
  const durationText = durationSec > 0 ? formatDuration(durationSec) : '–:––';

  const toSeconds = (x: number): number => Math.min(Math.max(x / width, 0), 1) * durationSec;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onSeek(toSeconds(x)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDraggedSec(toSeconds(x)))
    .onEnd(({ x }, isCompleted) => isCompleted && onSeek(toSeconds(x)))
    .onFinalize(() => setDraggedSec(null));

  function adjustPosition({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const stepSec = Math.max(1, durationSec / ADJUSTMENT_STEP_COUNT);
    onSeek(positionSec + (actionName === 'increment' ? stepSec : -stepSec));
  }

  return (
    <View style={styles.row}>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          // Unlike `role="slider"`, this gives iOS the trait that enables the adjust gesture.
          accessibilityRole="adjustable"
          aria-label="Playback position"
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSec)}
          aria-valuenow={Math.round(shownSec)}
          aria-valuetext={`${positionText} of ${durationText}`}
          accessibilityActions={ADJUSTMENT_ACTIONS}
          onAccessibilityAction={adjustPosition}
          onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
          style={styles.touchArea}
        >
          <ProgressBar fraction={fraction} color={colors.textPrimary} />
          {fraction > 0 && (
            <View
              style={[
                styles.thumb,
                { left: fraction * (width - THUMB_SIZE), backgroundColor: colors.textPrimary },
              ]}
            />
          )}
        </View>
      </GestureDetector>
      <ThemedText aria-hidden variant="numeric" color="textSecondary">
        {positionText} / {durationText}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the time moves below the bar.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  touchArea: {
    flexGrow: 1,
    flexBasis: 96,
    height: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    justifyContent: 'center',
  },
  thumb: { position: 'absolute', width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
