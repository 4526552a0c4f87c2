import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { useTextScale } from '@/hooks/use-text-scale';
import { getCountdown } from '@/lib/dates/countdown';
import { formatCount, padNumber } from '@/lib/format-quantity';

// The window width, at the default text size, below which the tiles form two rows.
const MIN_SINGLE_ROW_WINDOW_WIDTH = 312;

interface CountdownTilesProps {
  remainingMs: number;
}

export function CountdownTiles({ remainingMs }: CountdownTilesProps): ReactElement {
  const { days, hours, minutes, seconds } = getCountdown(remainingMs);
  // Without the seconds, a screen reader is not interrupted by a new label every second.
  const spokenTime =
    days + hours + minutes === 0
      ? 'less than a minute'
      : `${formatCount(days, 'day')}, ${formatCount(hours, 'hour')}, ${formatCount(minutes, 'minute')}`;

  return (
    <View accessible role="timer" aria-label={`Opens in ${spokenTime}`} style={styles.tiles}>
      <CountdownTile value={days} unit="Days" />
      <CountdownTile value={hours} unit="Hours" />
      <CountdownTile value={minutes} unit="Min" />
      <CountdownTile value={seconds} unit="Sec" />
    </View>
  );
}

interface CountdownTileProps {
  value: number;
  unit: string;
}

function CountdownTile({ value, unit }: CountdownTileProps): ReactElement {
  const isSingleRow = useWindowDimensions().width / useTextScale() >= MIN_SINGLE_ROW_WINDOW_WIDTH;
  return (
    <Surface style={[styles.tile, { minWidth: isSingleRow ? '20%' : '45%' }]}>
      <ThemedText variant="numericLarge">{padNumber(value)}</ThemedText>
      <ThemedText variant="label" color="textSecondary">
        {unit}
      </ThemedText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
