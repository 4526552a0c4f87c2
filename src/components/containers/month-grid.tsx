import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CellText } from '@/components/primitives/cell-text';
import { Touchable } from '@/components/primitives/touchable';
import { radii, spacing } from '@/constants/theme';
import { useDateFormatter, useFirstWeekday, useToday } from '@/hooks/use-dates';
import { useTheme } from '@/hooks/use-theme';
import type { DaySummaries } from '@/lib/calendar/day-summaries';
import {
  getDayOfMonth,
  listMonthDays,
  listWeekdayTimes,
  splitIntoWeeks,
  type MonthKey,
} from '@/lib/calendar/months';
import { getDayStart, type DayKey } from '@/lib/dates/local-days';
import { formatCount } from '@/lib/format-quantity';
import type { RecordType } from '@/lib/records/types';

const MAX_WEEK_COUNT = 6;
const MIN_WEEK_HEIGHT = 47;
const MAX_WIDE_DOT_COUNT = 4;
const DOT_SIZE = 6;
const FULL_DATE = { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' } as const;

interface TypeDotsProps {
  types: RecordType[];
}

function TypeDots({ types }: TypeDotsProps): ReactElement {
  const { typeColors } = useTheme();
  const isCrowded = types.length > MAX_WIDE_DOT_COUNT;
  return (
    <View style={[styles.dots, isCrowded && styles.crowdedDots]}>
      {types.map((type) => (
        <View
          key={type}
          testID={`dot-${type}`}
          style={[
            styles.dot,
            isCrowded && styles.crowdedDot,
            { backgroundColor: typeColors[type].fill },
          ]}
        />
      ))}
    </View>
  );
}

export interface MonthGridProps {
  month: MonthKey;
  selectedDay: DayKey;
  /** Adds dots and record counts. Null keeps their space while they load. */
  summaries?: DaySummaries | null;
  /** Without it the days are not controls, as in a month that is only sliding into view. */
  onSelectDay?(day: DayKey): void;
}

/** Every month has the same height, so the content below it stays in place. */
export function MonthGrid({
  month,
  selectedDay,
  summaries,
  onSelectDay,
}: MonthGridProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useDateFormatter();
  const firstWeekday = useFirstWeekday();
  const today = useToday();

  function describeDay(day: DayKey): string {
    const parts = [formatter.format(getDayStart(day), FULL_DATE)];
    if (day === today) parts.push('today');
    if (summaries) parts.push(formatCount(summaries[day]?.recordCount ?? 0, 'record'));
    return parts.join(', ');
  }

  function renderDay(day: DayKey): ReactElement {
    const isSelected = day === selectedDay;
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={onSelectDay && describeDay(day)}
        aria-checked={isSelected}
        tabIndex={onSelectDay ? 0 : -1}
        onPress={() => onSelectDay?.(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.number,
            day === today && { backgroundColor: colors.axis },
            isSelected && { backgroundColor: colors.accent },
          ]}
        >
          <CellText color={isSelected ? 'onAccent' : 'textPrimary'}>{getDayOfMonth(day)}</CellText>
        </View>
        {summaries !== undefined && <TypeDots types={summaries?.[day]?.types ?? []} />}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Day" aria-hidden={!onSelectDay}>
      <View aria-hidden style={styles.weekdays}>
        {listWeekdayTimes(firstWeekday).map((time) => (
          <CellText key={time} variant="label" color="textSecondary" style={styles.weekday}>
            {formatter.format(time, { weekday: 'narrow' })}
          </CellText>
        ))}
      </View>
      <View style={styles.weeks}>
        {splitIntoWeeks(listMonthDays(month), firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, dayIndex) =>
              day === null ? <View key={dayIndex} style={styles.cell} /> : renderDay(day),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  weeks: { height: MAX_WEEK_COUNT * MIN_WEEK_HEIGHT },
  week: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  number: {
    width: 34,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  dots: { height: DOT_SIZE, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  crowdedDots: { gap: 1.5 },
  crowdedDot: { width: 4.5, height: 4.5 },
});
