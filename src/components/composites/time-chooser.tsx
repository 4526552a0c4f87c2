import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { CellText } from '@/components/primitives/cell-text';
import { ThemedText } from '@/components/primitives/themed-text';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { TimeOfDay } from '@/lib/dates/time-of-day';
import { padNumber } from '@/lib/format-quantity';

import { IconButton } from './icon-button';
import { OptionGrid } from './option-grid';

const COLUMN_COUNT = 6;
const HOURS_PER_PERIOD = 12;
const MINUTES_PER_HOUR = 60;
const MINUTE_INTERVAL = 5;

const PERIOD_OPTIONS = [
  { value: 0, text: 'AM' },
  { value: HOURS_PER_PERIOD, text: 'PM' },
];

const MINUTE_OPTIONS = Array.from({ length: MINUTES_PER_HOUR / MINUTE_INTERVAL }, (_, index) => {
  const value = index * MINUTE_INTERVAL;
  return { value, text: padNumber(value), label: `Minute ${padNumber(value)}` };
});

const ALL_HOUR_OPTIONS = Array.from({ length: 2 * HOURS_PER_PERIOD }, (_, value) => ({
  value,
  text: padNumber(value),
  label: `Hour ${padNumber(value)}`,
}));

function listPeriodHours(periodStart: number) {
  return Array.from({ length: HOURS_PER_PERIOD }, (_, index) => {
    const text = String(index || HOURS_PER_PERIOD);
    return { value: periodStart + index, text, label: `Hour ${text}` };
  });
}

interface TimeChooserProps {
  time: TimeOfDay;
  uses24HourClock: boolean;
  onChange(time: TimeOfDay): void;
}

/** One tap sets the hour and one the nearest five minutes; the stepper sets the exact minute. */
export function TimeChooser({ time, uses24HourClock, onChange }: TimeChooserProps): ReactElement {
  const periodHour = time.hour % HOURS_PER_PERIOD;
  const periodStart = time.hour - periodHour;

  function stepMinute(direction: -1 | 1): void {
    const minute = (time.minute + direction + MINUTES_PER_HOUR) % MINUTES_PER_HOUR;
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(`Minute ${minute}`);
    onChange({ ...time, minute });
  }

  return (
    <View style={styles.chooser}>
      <View style={styles.header}>
        <ThemedText variant="label" color="textSecondary" style={styles.heading}>
          Hour
        </ThemedText>
        {!uses24HourClock && (
          <OptionGrid
            label="Morning or afternoon"
            options={PERIOD_OPTIONS}
            columnCount={2}
            selectedValue={periodStart}
            onSelect={(nextStart) => onChange({ ...time, hour: nextStart + periodHour })}
            style={styles.periods}
          />
        )}
      </View>
      <OptionGrid
        label="Hour"
        options={uses24HourClock ? ALL_HOUR_OPTIONS : listPeriodHours(periodStart)}
        columnCount={COLUMN_COUNT}
        selectedValue={time.hour}
        onSelect={(hour) => onChange({ ...time, hour })}
        style={styles.options}
      />
      <View style={[styles.header, styles.minuteHeader]}>
        <ThemedText variant="label" color="textSecondary" style={styles.heading}>
          Minute
        </ThemedText>
        <IconButton icon="remove" label="One minute earlier" onPress={() => stepMinute(-1)} />
        <CellText>{padNumber(time.minute)}</CellText>
        <IconButton icon="add" label="One minute later" onPress={() => stepMinute(1)} />
      </View>
      <OptionGrid
        label="Minute"
        options={MINUTE_OPTIONS}
        columnCount={COLUMN_COUNT}
        selectedValue={time.minute}
        onSelect={(minute) => onChange({ ...time, minute })}
        style={styles.options}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { flexGrow: 1 },
  header: { minHeight: spacing.xxl, flexDirection: 'row', alignItems: 'center' },
  minuteHeader: { minHeight: MIN_TOUCH_SIZE, marginTop: spacing.xs },
  heading: { flex: 1, paddingLeft: spacing.xs },
  periods: { width: '50%', marginBottom: spacing.xs },
  options: { flexGrow: 1 },
});
