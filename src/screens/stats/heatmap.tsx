import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { CellText } from '@/components/primitives/cell-text';
import { Touchable } from '@/components/primitives/touchable';
import { spacing } from '@/constants/theme';
import { useDateFormatter, useFirstWeekday } from '@/hooks/use-dates';
import { useTheme } from '@/hooks/use-theme';
import { DAYS_PER_WEEK, listWeekdayTimes, splitIntoWeeks } from '@/lib/calendar/months';
import type { DayKey } from '@/lib/dates/local-days';
import { formatCount } from '@/lib/format-quantity';
import { getHeatmapBand, type DayActivity } from '@/lib/stats/recent-days';

import { MonthLabels } from './month-labels';

// In SVG units, of which a cell with its gap has 26.
const CELL_PITCH = 26;
const CELL_INSET = 2;
const CELL_RADIUS = 6;

interface HeatmapProps {
  activities: DayActivity[];
  selectedDay: DayKey | null;
  onSelectDay(day: DayKey): void;
}

/** A column for each week and a row for each weekday. */
export function Heatmap({ activities, selectedDay, onSelectDay }: HeatmapProps): ReactElement {
  const { colors, heatmapColors } = useTheme();
  const formatter = useDateFormatter();
  const firstWeekday = useFirstWeekday();
  const days = activities.map(({ day }) => day);
  const weeks = splitIntoWeeks(days, firstWeekday);
  const slots = weeks.flat();
  const getColumn = (day: DayKey): number => Math.floor(slots.indexOf(day) / DAYS_PER_WEEK);
  const cells = activities.map((activity) => ({
    ...activity,
    column: getColumn(activity.day),
    row: slots.indexOf(activity.day) % DAYS_PER_WEEK,
  }));

  return (
    <View style={styles.heatmap}>
      <View style={styles.row}>
        <View aria-hidden style={styles.weekdays}>
          {listWeekdayTimes(firstWeekday).map((time, row) => (
            <View key={time} style={styles.weekday}>
              {row % 2 === 0 && (
                <CellText variant="label" color="textSecondary">
                  {formatter.format(time, { weekday: 'narrow' })}
                </CellText>
              )}
            </View>
          ))}
        </View>
        <View style={[styles.grid, { aspectRatio: weeks.length / DAYS_PER_WEEK }]}>
          <Svg
            aria-hidden
            viewBox={`0 0 ${weeks.length * CELL_PITCH} ${DAYS_PER_WEEK * CELL_PITCH}`}
            width="100%"
            height="100%"
            style={StyleSheet.absoluteFill}
          >
            {cells.map(({ day, recordCount, column, row }) => (
              <Rect
                key={day}
                testID={`heatmap-cell-${day}`}
                x={column * CELL_PITCH + CELL_INSET}
                y={row * CELL_PITCH + CELL_INSET}
                width={CELL_PITCH - 2 * CELL_INSET}
                height={CELL_PITCH - 2 * CELL_INSET}
                rx={CELL_RADIUS}
                fill={heatmapColors[getHeatmapBand(recordCount)]}
                stroke={day === selectedDay ? colors.textPrimary : 'none'}
                strokeWidth={CELL_INSET}
              />
            ))}
          </Svg>
          {/* A phone's screen reader cannot focus SVG shapes, so each cell has a view above it. */}
          {cells.map(({ day, recordCount, column, row }) => (
            <Touchable
              key={day}
              aria-label={`${formatter.formatDay(day)}, ${formatCount(recordCount, 'record')}`}
              onPress={() => onSelectDay(day)}
              style={[
                styles.target,
                {
                  left: `${(100 * column) / weeks.length}%`,
                  top: `${(100 * row) / DAYS_PER_WEEK}%`,
                  width: `${100 / weeks.length}%`,
                },
              ]}
            />
          ))}
        </View>
      </View>
      <View style={styles.months}>
        <MonthLabels days={days} getFraction={(day) => getColumn(day) / weeks.length} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heatmap: { gap: spacing.xs + 2, marginRight: -CELL_INSET },
  row: { flexDirection: 'row' },
  weekdays: { width: spacing.lg },
  weekday: { flex: 1, alignItems: 'flex-start', justifyContent: 'center' },
  grid: { flex: 1 },
  target: { position: 'absolute', height: `${100 / DAYS_PER_WEEK}%` },
  months: { marginLeft: spacing.lg + CELL_INSET },
});
