import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionGrid } from '@/components/composites/option-grid';
import { PagingHeader } from '@/components/composites/paging-header';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import {
  createMonthKey,
  getMonthOrdinal,
  getMonthTime,
  getYear,
  MONTHS_PER_YEAR,
  type MonthKey,
} from '@/lib/calendar/months';
import { MAX_YEAR, MIN_YEAR } from '@/lib/records/limits';

const PERIODS_PER_PAGE = 10;
const MIN_HEIGHT = 300;

/** By the number of years on a page. The title opens the next longer page. */
const PAGE_NAMES: Record<number, string> = {
  1: 'year',
  10: 'decade',
  100: 'century',
  1000: 'millennium',
};

function getPeriodStart(year: number, yearCount: number): number {
  return year - (year % yearCount);
}

function formatPeriod(firstYear: number, yearCount: number): string {
  return yearCount === 1 ? String(firstYear) : `${firstYear}–${firstYear + yearCount - 1}`;
}

interface MonthChooserProps {
  selectedMonth: MonthKey;
  onSelect(month: MonthKey): void;
}

/** The months of a year. Zooming out to decades and centuries reaches any year in a few taps. */
export function MonthChooser({ selectedMonth, onSelect }: MonthChooserProps): ReactElement {
  const formatter = useDateFormatter();
  const [{ year, yearCount }, setPage] = useState({ year: getYear(selectedMonth), yearCount: 1 });
  const firstYear = getPeriodStart(year, yearCount);
  const optionYearCount = yearCount / PERIODS_PER_PAGE;
  const pageName = PAGE_NAMES[yearCount] ?? '';
  const zoomOut = {
    label: `choose ${pageName}`,
    onPress: () => setPage({ year, yearCount: yearCount * PERIODS_PER_PAGE }),
  };

  function createMonthOption(monthIndex: number) {
    const month = createMonthKey(year, monthIndex);
    const time = getMonthTime(month);
    return {
      value: getMonthOrdinal(month),
      text: formatter.format(time, { month: 'short' }),
      label: formatter.format(time, { month: 'long', year: 'numeric' }),
    };
  }

  function createPeriodOption(periodIndex: number) {
    const value = firstYear + periodIndex * optionYearCount;
    return { value, text: formatPeriod(value, optionYearCount) };
  }

  return (
    <View style={styles.chooser}>
      <PagingHeader
        title={formatPeriod(firstYear, yearCount)}
        pageName={pageName}
        titleAction={yearCount * PERIODS_PER_PAGE in PAGE_NAMES ? zoomOut : undefined}
        hasPrevious={firstYear > MIN_YEAR}
        hasNext={firstYear + yearCount <= MAX_YEAR}
        onStep={(direction) => setPage({ year: year + direction * yearCount, yearCount })}
      />
      {yearCount === 1 ? (
        <OptionGrid
          label="Month"
          options={Array.from({ length: MONTHS_PER_YEAR }, (_, index) => createMonthOption(index))}
          columnCount={3}
          selectedValue={getMonthOrdinal(selectedMonth)}
          onSelect={(ordinal) => onSelect(createMonthKey(0, ordinal))}
          style={styles.options}
        />
      ) : (
        <OptionGrid
          label="Year"
          options={Array.from({ length: PERIODS_PER_PAGE }, (_, index) =>
            createPeriodOption(index),
          )}
          columnCount={2}
          selectedValue={getPeriodStart(getYear(selectedMonth), optionYearCount)}
          onSelect={(periodStart) => setPage({ year: periodStart, yearCount: optionYearCount })}
          style={styles.options}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { flexGrow: 1, minHeight: MIN_HEIGHT, gap: spacing.xs },
  options: { flexGrow: 1 },
});
