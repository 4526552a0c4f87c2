import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { RecordType } from '@/lib/records/types';

interface SummaryCardProps {
  summary: string;
  recordType: RecordType;
}

export function SummaryCard({ summary, recordType }: SummaryCardProps): ReactElement {
  const { foreground, tint } = useTheme().typeColors[recordType];
  const [isExpanded, setIsExpanded] = useState(true);
  return (
    <View style={[styles.card, { backgroundColor: tint }]}>
      <Touchable
        aria-label="Summary"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <ThemedText variant="label" style={{ color: foreground }}>
          Summary
        </ThemedText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={foreground} />
      </Touchable>
      {isExpanded && (
        <ThemedText testID="summary-text" selectable variant="secondary" style={styles.text}>
          {summary}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  text: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
