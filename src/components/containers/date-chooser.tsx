import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthPager } from '@/components/composites/month-pager';
import { PagingHeader } from '@/components/composites/paging-header';
import { playSelectionHaptic } from '@/components/haptics';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { addMonths, getMonthTime, type MonthKey } from '@/lib/calendar/months';
import type { DayKey } from '@/lib/dates/local-days';

import { MonthChooser } from './month-chooser';
import { MonthGrid } from './month-grid';

interface DateChooserProps {
  selectedDay: DayKey;
  /** The month in view. Browsing does not change `selectedDay`. */
  month: MonthKey;
  onChangeMonth(month: MonthKey): void;
  onSelectDay(day: DayKey): void;
}

/** The date page of `DateTimeSheet`. */
export function DateChooser({
  selectedDay,
  month,
  onChangeMonth,
  onSelectDay,
}: DateChooserProps): ReactElement {
  const formatter = useDateFormatter();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function selectMonth(nextMonth: MonthKey): void {
    onChangeMonth(nextMonth);
    setIsChoosingMonth(false);
  }

  function selectDay(day: DayKey): void {
    playSelectionHaptic();
    onSelectDay(day);
  }

  if (isChoosingMonth) return <MonthChooser selectedMonth={month} onSelect={selectMonth} />;
  return (
    <View style={styles.chooser}>
      <PagingHeader
        title={formatter.format(getMonthTime(month), { month: 'long', year: 'numeric' })}
        pageName="month"
        titleAction={{ label: 'choose month and year', onPress: () => setIsChoosingMonth(true) }}
        hasPrevious={addMonths(month, -1) !== month}
        hasNext={addMonths(month, 1) !== month}
        onStep={(direction) => onChangeMonth(addMonths(month, direction))}
      />
      <MonthPager
        month={month}
        onChangeMonth={onChangeMonth}
        renderMonth={(pageMonth) => (
          <MonthGrid
            month={pageMonth}
            selectedDay={selectedDay}
            onSelectDay={pageMonth === month ? selectDay : undefined}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: spacing.sm },
});
