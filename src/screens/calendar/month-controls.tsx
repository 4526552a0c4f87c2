import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/composites/icon-button';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { addMonths, type MonthKey } from '@/lib/calendar/months';

const ARROW_WIDTH = 36;
const ARROW_SLOP = MIN_TOUCH_SIZE - ARROW_WIDTH;

interface MonthControlsProps {
  month: MonthKey;
  onChangeMonth(month: MonthKey): void;
  onPressToday(): void;
}

export function MonthControls({
  month,
  onChangeMonth,
  onPressToday,
}: MonthControlsProps): ReactElement {
  const previousMonth = addMonths(month, -1);
  const nextMonth = addMonths(month, 1);
  return (
    <Surface hitSlop={{ left: ARROW_SLOP, right: ARROW_SLOP }} style={styles.controls}>
      <IconButton
        icon="chevron-back"
        iconSize={18}
        label="Previous month"
        disabled={previousMonth === month}
        hitSlop={{ left: ARROW_SLOP }}
        onPress={() => onChangeMonth(previousMonth)}
        style={styles.arrow}
      />
      <Touchable onPress={onPressToday} style={styles.today}>
        <ThemedText variant="control">Today</ThemedText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        iconSize={18}
        label="Next month"
        disabled={nextMonth === month}
        hitSlop={{ right: ARROW_SLOP }}
        onPress={() => onChangeMonth(nextMonth)}
        style={styles.arrow}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacing.sm + 2,
    borderRadius: radii.pill,
  },
  arrow: { width: ARROW_WIDTH },
  today: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
