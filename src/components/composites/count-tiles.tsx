import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { formatNumber } from '@/lib/format-quantity';
import type { ContentCounts } from '@/lib/transfer/stored-totals';

interface CountTilesProps {
  tiles: { label: string; count: number }[];
}

/** A row of counts. It wraps when large text or a long number needs the width. */
export function CountTiles({ tiles }: CountTilesProps): ReactElement {
  return (
    <View style={styles.row}>
      {tiles.map(({ label, count }) => (
        <Surface
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatNumber(count)}`}
          style={styles.tile}
        >
          <ThemedText variant="label" color="textSecondary">
            {label}
          </ThemedText>
          <ThemedText variant="numericLarge">{formatNumber(count)}</ThemedText>
        </Surface>
      ))}
    </View>
  );
}

interface ContentTilesProps {
  counts: ContentCounts;
}

export function ContentTiles({ counts }: ContentTilesProps): ReactElement {
  return (
    <CountTiles
      tiles={[
        { label: 'Records', count: counts.recordCount },
        { label: 'Photos', count: counts.photoCount },
        { label: 'Voice', count: counts.audioCount },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '31%', gap: spacing.xs, padding: spacing.md + 2 },
});
