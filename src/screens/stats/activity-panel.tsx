import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { useTheme } from '@/hooks/use-theme';
import type { DayKey } from '@/lib/dates/local-days';
import { formatCount } from '@/lib/format-quantity';
import type { DayActivity } from '@/lib/stats/recent-days';

import { Heatmap } from './heatmap';
import { StatsPanel } from './stats-panel';

function Legend(): ReactElement {
  const { heatmapColors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Shades stand for 0, 1, 2 to 3, and 4 or more records"
      style={styles.legend}
    >
      <ThemedText variant="label" color="textSecondary">
        0
      </ThemedText>
      {heatmapColors.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
      ))}
      <ThemedText variant="label" color="textSecondary">
        4+
      </ThemedText>
    </View>
  );
}

interface ActivityPanelProps {
  activities: DayActivity[];
}

export function ActivityPanel({ activities }: ActivityPanelProps): ReactElement {
  const formatter = useDateFormatter();
  const [selectedDay, setSelectedDay] = useState<DayKey | null>(null);
  const selected = activities.find(({ day }) => day === selectedDay);
  const activeDayCount = activities.filter(({ recordCount }) => recordCount > 0).length;

  function getCaption(): string {
    if (selected) {
      return `${formatter.formatDay(selected.day)} · ${formatCount(selected.recordCount, 'record')}`;
    }
    if (activeDayCount === 0) return 'Each day that you write fills a square.';
    return `You wrote on ${activeDayCount} of ${activities.length} days.`;
  }

  return (
    <StatsPanel title="Last 12 weeks" accessory={<Legend />}>
      <Heatmap
        activities={activities}
        selectedDay={selectedDay}
        onSelectDay={(day) => setSelectedDay(day === selectedDay ? null : day)}
      />
      <ThemedText variant="secondary" color={selected ? 'textPrimary' : 'textSecondary'}>
        {getCaption()}
      </ThemedText>
    </StatsPanel>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
