import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MonthPager } from '@/components/composites/month-pager';
import { MonthGrid } from '@/components/containers/month-grid';
import { Surface } from '@/components/primitives/surface';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { getMonthOfDay, type MonthKey } from '@/lib/calendar/months';
import type { DayKey } from '@/lib/dates/local-days';
import type { MonthSummaries } from '@/store/calendar-queries';

interface MonthPanelProps {
  selectedDay: DayKey;
  summaries: MonthSummaries | undefined;
  onSelectDay(day: DayKey): void;
  onChangeMonth(month: MonthKey): void;
}

export function MonthPanel({
  selectedDay,
  summaries,
  onSelectDay,
  onChangeMonth,
}: MonthPanelProps): ReactElement {
  const month = getMonthOfDay(selectedDay);
  return (
    <Surface style={styles.panel}>
      <MonthPager
        month={month}
        onChangeMonth={onChangeMonth}
        renderMonth={(pageMonth) => (
          <MonthGrid
            month={pageMonth}
            selectedDay={pageMonth === month ? selectedDay : undefined}
            summaries={summaries?.[pageMonth] ?? null}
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
