import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoodSelector } from '@/components/composites/mood-selector';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/lib/format-quantity';
import type { CustomMood } from '@/lib/import/preview-import';
import type { Mood } from '@/lib/records/types';

interface MoodMappingRowProps {
  customMood: CustomMood;
  selectedMood: Mood | null;
  onSelect(mood: Mood): void;
}

export function MoodMappingRow({
  customMood: { name, recordCount },
  selectedMood,
  onSelect,
}: MoodMappingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <ThemedText variant="itemTitle" numberOfLines={3} style={styles.name}>
          {name}
        </ThemedText>
        <ThemedText variant="numeric" color="textSecondary">
          {formatCount(recordCount, 'entry', 'entries')}
        </ThemedText>
      </View>
      <MoodSelector label={`Face for ${name}`} value={selectedMood} onChange={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  name: { flex: 1 },
});
