import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { getCountdown } from '@/lib/dates/countdown';
import { formatCount } from '@/lib/format-quantity';

const MIN_TILE_WIDTH = 64;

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

  // With large text the two pairs wrap onto separate lines.
  return (
    <View accessible role="timer" aria-label={`Opens in ${spokenTime}`} style={styles.tiles}>
      <View style={styles.pair}>
        <CountdownTile value={days} unit="Days" />
        <CountdownTile value={hours} unit="Hours" />
      </View>
      <View style={styles.pair}>
        <CountdownTile value={minutes} unit="Min" />
        <CountdownTile value={seconds} unit="Sec" />
      </View>
    </View>
  );
}

interface CountdownTileProps {
  value: number;
  unit: string;
}

function CountdownTile({ value, unit }: CountdownTileProps): ReactElement {
  const { fontScale } = useTheme();
  return (
    <Surface style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}>
      <ThemedText variant="numericLarge">{String(value).padStart(2, '0')}</ThemedText>
      <ThemedText variant="label" color="textSecondary">
        {unit}
      </ThemedText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
