import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/primitives/progress-bar';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ChecklistProgressProps {
  doneCount: number;
  itemCount: number;
}

export function ChecklistProgress({ doneCount, itemCount }: ChecklistProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <ProgressBar fraction={doneCount / itemCount} color={colors.success} style={styles.bar} />
      <ThemedText variant="numeric" color="textSecondary" style={styles.text}>
        {`${doneCount} of ${itemCount} done`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1, minWidth: spacing.xxxl },
  text: { flexShrink: 1 },
});
