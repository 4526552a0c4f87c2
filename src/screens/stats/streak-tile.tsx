import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { formatCount, formatNumber } from '@/lib/format-quantity';

interface StreakTileProps {
  title: string;
  dayCount: number;
}

export function StreakTile({ title, dayCount }: StreakTileProps): ReactElement {
  return (
    <Surface
      accessible
      role="group"
      aria-label={`${title}, ${formatCount(dayCount, 'day')}`}
      style={styles.tile}
    >
      <ThemedText variant="label" color="textSecondary">
        {title}
      </ThemedText>
      <View style={styles.value}>
        <ThemedText variant="display">{formatNumber(dayCount)}</ThemedText>
        <ThemedText variant="secondary" color="textSecondary">
          {dayCount === 1 ? 'day' : 'days'}
        </ThemedText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: spacing.md + 2, gap: spacing.xs },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs + 2,
  },
});
