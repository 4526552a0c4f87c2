import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CellText } from '@/components/primitives/cell-text';
import { useDateFormatter } from '@/hooks/use-dates';
import { useTheme } from '@/hooks/use-theme';
import { getDayOfMonth, getMonthOfDay, getMonthTime } from '@/lib/calendar/months';
import type { DayKey } from '@/lib/dates/local-days';

// The part of the axis that a label may need.
const LABEL_FRACTION = 0.2;

interface MonthLabelsProps {
  days: DayKey[];
  /** Returns the day's position on the axis, from 0 to 1. */
  getFraction(day: DayKey): number;
}

/** Names each month where it begins. The first, partial month is named if it has room. */
export function MonthLabels({ days, getFraction }: MonthLabelsProps): ReactElement {
  const formatter = useDateFormatter();
  const { lineHeight } = useTheme().getTextStyle('label');
  const labels = days
    .filter((day, index) => index === 0 || getDayOfMonth(day) === 1)
    .map((day) => ({ month: getMonthOfDay(day), fraction: getFraction(day) }))
    .filter(
      ({ fraction }, index, all) =>
        (all[index + 1]?.fraction ?? Infinity) - fraction >= LABEL_FRACTION,
    );

  return (
    <View aria-hidden style={{ height: lineHeight }}>
      {labels.map(({ month, fraction }) => (
        <CellText
          key={month}
          variant="label"
          color="textSecondary"
          style={[
            styles.label,
            fraction > 1 - LABEL_FRACTION / 2 ? styles.last : { left: `${fraction * 100}%` },
          ]}
        >
          {formatter.format(getMonthTime(month), { month: 'short' })}
        </CellText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  last: { right: 0 },
});
