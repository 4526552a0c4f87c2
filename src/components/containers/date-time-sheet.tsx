import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/composites/button';
import { Chip } from '@/components/composites/chip';
import { TimeChooser } from '@/components/composites/time-chooser';
import { playSelectionHaptic } from '@/components/haptics';
import { Icon, type IconName } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useDateFormatter, useUses24HourClock } from '@/hooks/use-dates';
import { useTextScale } from '@/hooks/use-text-scale';
import { useTheme } from '@/hooks/use-theme';
import { getMonthOfDay } from '@/lib/calendar/months';
import { toDayKey } from '@/lib/dates/local-days';
import { getTimeOfDay, getTimeOnDay } from '@/lib/dates/time-of-day';
import type { TimeShortcut } from '@/lib/dates/time-shortcuts';

import { DateChooser } from './date-chooser';
import { Sheet } from './sheet';

// Fits the taller page, so the sheet keeps its height when the page changes.
const PAGE_MIN_HEIGHT = 352;
// Larger text needs the icons' room.
const MAX_TEXT_SCALE_WITH_ICONS = 1.2;

interface PageTabProps {
  name: string;
  icon: IconName;
  valueText: string;
  isSelected: boolean;
  onPress(): void;
}

function PageTab({ name, icon, valueText, isSelected, onPress }: PageTabProps): ReactElement {
  const { colors } = useTheme();
  const hasIcon = useTextScale() <= MAX_TEXT_SCALE_WITH_ICONS;
  const color = isSelected ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      role="tab"
      aria-label={`${name}, ${valueText}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && { backgroundColor: colors.accent }]}
    >
      {hasIcon && <Icon name={icon} size={18} color={colors[color]} />}
      <ThemedText variant="itemTitle" color={color} style={styles.tabText}>
        {valueText}
      </ThemedText>
    </Touchable>
  );
}

interface DateTimeFieldsProps {
  value: number;
  shortcuts: TimeShortcut[];
  onChange(value: number): void;
}

function DateTimeFields({ value, shortcuts, onChange }: DateTimeFieldsProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useDateFormatter();
  const uses24HourClock = useUses24HourClock();
  const day = toDayKey(value);
  const [page, setPage] = useState<'date' | 'time'>('date');
  const [month, setMonth] = useState(getMonthOfDay(day));

  function applyShortcut(shortcut: TimeShortcut): void {
    playSelectionHaptic();
    setMonth(getMonthOfDay(toDayKey(shortcut.value)));
    onChange(shortcut.value);
  }

  return (
    <>
      <View role="tablist" style={[styles.tabs, { backgroundColor: colors.controlBackground }]}>
        <PageTab
          name="Date"
          icon="calendar-clear-outline"
          valueText={formatter.formatDate(value)}
          isSelected={page === 'date'}
          onPress={() => setPage('date')}
        />
        <PageTab
          name="Time"
          icon="time-outline"
          valueText={formatter.formatTime(value)}
          isSelected={page === 'time'}
          onPress={() => setPage('time')}
        />
      </View>
      <View style={styles.page}>
        {page === 'date' ? (
          <DateChooser
            selectedDay={day}
            month={month}
            onChangeMonth={setMonth}
            onSelectDay={(nextDay) => onChange(getTimeOnDay(nextDay, getTimeOfDay(value)))}
          />
        ) : (
          <TimeChooser
            time={getTimeOfDay(value)}
            uses24HourClock={uses24HourClock}
            onChange={(time) => onChange(getTimeOnDay(day, time))}
          />
        )}
      </View>
      <View style={styles.shortcuts}>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            background="controlBackground"
            isSelected={shortcut.value === value}
            onPress={() => applyShortcut(shortcut)}
          />
        ))}
      </View>
    </>
  );
}

interface DateTimeSheetProps {
  isVisible: boolean;
  title: string;
  /** Milliseconds since the Unix epoch. It is read each time that the sheet opens. */
  value: number;
  shortcuts: TimeShortcut[];
  onConfirm(value: number): void;
  /** Adds a button that removes an optional time. */
  onClear?(): void;
  clearLabel?: string;
  /** Reports a dismissal. The caller also hides the sheet in `onConfirm` and `onClear`. */
  onClose(): void;
}

/** The date-time picker. Nothing changes until Done is pressed. */
export function DateTimeSheet({
  isVisible,
  title,
  value,
  shortcuts,
  onConfirm,
  onClear,
  clearLabel = 'Clear',
  onClose,
}: DateTimeSheetProps): ReactElement {
  const [draftValue, setDraftValue] = useState(value);
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setDraftValue(value);
  }

  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          {onClear && (
            <Button
              label={clearLabel}
              variant="secondary"
              onPress={() => onClear()}
              style={styles.clear}
            />
          )}
          <Button label="Done" onPress={() => onConfirm(draftValue)} style={styles.done} />
        </View>
      }
    >
      <DateTimeFields value={draftValue} shortcuts={shortcuts} onChange={setDraftValue} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: radii.lg },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
  tabText: { flexShrink: 1, textAlign: 'center' },
  page: { minHeight: PAGE_MIN_HEIGHT },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  clear: { flexShrink: 1 },
  done: { flexGrow: 1 },
});
