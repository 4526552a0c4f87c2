import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusView } from '@/components/composites/status-view';
import { Surface } from '@/components/primitives/surface';
import { TYPE_BADGE_SIZE, TypeBadge } from '@/components/primitives/type-badge';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const BLANK_CARDS = [
  { type: 'idea', width: 130 },
  { type: 'memo', width: 170 },
  { type: 'emotion', width: 100 },
] as const;

export function EmptyTimeline(): ReactElement {
  const { colors } = useTheme();
  return (
    <StatusView
      title="No records yet — tap + to write your first."
      note="Everything stays on this phone."
      illustration={
        <View style={styles.illustration}>
          <View style={[styles.axis, { backgroundColor: colors.axis }]} />
          {BLANK_CARDS.map(({ type, width }) => (
            <View key={type} style={styles.row}>
              <TypeBadge type={type} />
              <Surface style={[styles.card, { width }]} />
            </View>
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  illustration: { gap: spacing.sm + 2, paddingVertical: spacing.md, marginBottom: spacing.sm },
  axis: { position: 'absolute', top: 0, bottom: 0, left: TYPE_BADGE_SIZE / 2 - 1, width: 2 },
  row: { flexDirection: 'row', gap: spacing.sm + 2 },
  card: { borderRadius: radii.md },
});
