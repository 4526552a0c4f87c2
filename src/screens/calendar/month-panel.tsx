import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MonthPager } from '@/components/composites/month-pager';
import { MonthGrid, type MonthGridProps } from '@/components/containers/month-grid';
import { Surface } from '@/components/primitives/surface';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useLiveQuery } from '@/hooks/use-live-query';
import type { MonthKey } from '@/lib/calendar/months';
import type { DayKey } from '@/lib/dates/local-days';
import { useGetMonthSummariesQuery } from '@/store/calendar-queries';

/** Each month has its own query, so a swipe loads and draws only the month that it adds. */
function MonthGridWithDots(gridProps: Omit<MonthGridProps, 'summaries'>): ReactElement {
  const { currentData } = useLiveQuery(useGetMonthSummariesQuery(gridProps.month));
  return <MonthGrid {...gridProps} summaries={currentData ?? null} />;
}

interface MonthPanelProps {
  month: MonthKey;
  selectedDay: DayKey;
  onSelectDay(day: DayKey): void;
  onChangeMonth(month: MonthKey): void;
}

export function MonthPanel({
  month,
  selectedDay,
  onSelectDay,
  onChangeMonth,
}: MonthPanelProps): ReactElement {
  return (
    <Surface style={styles.panel}>
      <MonthPager
        month={month}
        onChangeMonth={onChangeMonth}
        renderMonth={(pageMonth) => (
          <MonthGridWithDots
            month={pageMonth}
            selectedDay={selectedDay}
            onSelectDay={pageMonth === month ? onSelectDay : undefined}
          />
        )}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs + 2,
  },
});
