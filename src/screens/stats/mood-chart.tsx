import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MoodFace } from '@/components/primitives/mood-face';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { useTheme } from '@/hooks/use-theme';
import type { DayKey } from '@/lib/dates/local-days';
import { MOOD_NAMES } from '@/lib/records/display-names';
import { MOODS } from '@/lib/records/types';
import { getTypicalMood, type MoodPoint } from '@/lib/stats/mood-series';

import { MonthLabels } from './month-labels';

const ROW_HEIGHT = 30;
const FACE_SIZE = 20;
const DOT_SIZE = 5;
const BAR_FRACTION = 0.7;
const CHART_HEIGHT = MOODS.length * ROW_HEIGHT;

function getY(mood: number): number {
  return (MOODS.length - mood + 0.5) * ROW_HEIGHT;
}

interface MoodChartProps {
  days: DayKey[];
  points: MoodPoint[];
}

export function MoodChart({ days, points }: MoodChartProps): ReactElement {
  const { colors, typeColors } = useTheme();
  const formatter = useDateFormatter();
  const [width, setWidth] = useState(DOT_SIZE);

  function describePoint(point: MoodPoint): string {
    const day = formatter.formatDay(days[point.dayIndex]!);
    return `${day}, ${MOOD_NAMES[getTypicalMood([point])!]}`;
  }

  const gridPath = MOODS.map((mood) => `M0 ${getY(mood)}H${width}`).join('');
  const dayWidth = (width - DOT_SIZE) / days.length;
  const tops = points.map(
    ({ dayIndex, averageMood }) =>
      `M${DOT_SIZE / 2 + (dayIndex + 0.5) * dayWidth} ${getY(averageMood)}`,
  );
  const barPath = tops.map((top) => `${top}V${CHART_HEIGHT - DOT_SIZE / 2}`).join('');
  // A very short line with round caps draws a dot, so all dots are one native view.
  const dotPath = tops.map((top) => `${top}h0.01`).join('');

  return (
    <View
      accessible
      role="img"
      aria-label={`Mood by day, latest first: ${points.map(describePoint).reverse().join('; ')}`}
      style={styles.chart}
    >
      <View style={styles.faces}>
        {MOODS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={FACE_SIZE} color={colors.textSecondary} />
        ))}
      </View>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
        <Svg width="100%" height={CHART_HEIGHT} fill="none">
          <Path d={gridPath} stroke={colors.controlBackground} />
          <Path
            d={barPath}
            stroke={typeColors.emotion.fill}
            strokeOpacity={0.3}
            strokeWidth={dayWidth * BAR_FRACTION}
            strokeLinecap="round"
          />
          <Path
            d={dotPath}
            stroke={typeColors.emotion.fill}
            strokeWidth={DOT_SIZE}
            strokeLinecap="round"
          />
        </Svg>
        <MonthLabels days={days} getFraction={(day) => days.indexOf(day) / days.length} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  faces: { height: CHART_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-around' },
  plot: { flex: 1, gap: spacing.xs },
});
