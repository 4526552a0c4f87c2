import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';

interface StatsPanelProps {
  title: string;
  /** Stands at the end of the title's row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function StatsPanel({ title, accessory, children }: StatsPanelProps): ReactElement {
  return (
    <Surface style={styles.panel}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </ThemedText>
        {accessory}
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md + 2, gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
