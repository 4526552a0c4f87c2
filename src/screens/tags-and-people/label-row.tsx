import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { ProgressBar } from '@/components/primitives/progress-bar';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { radii, spacing } from '@/constants/theme';
import { useShowTimeline } from '@/hooks/use-show-timeline';
import { useTheme } from '@/hooks/use-theme';
import { formatCount, formatNumber } from '@/lib/format-quantity';
import { LABEL_MARKERS } from '@/lib/records/display-names';
import type { LabelCount } from '@/lib/records/label-counts';

export interface LabelRowProps {
  label: LabelCount;
  /** The count that fills the bar. */
  maxRecordCount: number;
  isFirst: boolean;
  isLast: boolean;
}

export function LabelRow({ label, maxRecordCount, isFirst, isLast }: LabelRowProps): ReactElement {
  const { colors, getTextStyle } = useTheme();
  const showTimeline = useShowTimeline();
  const { kind, name, recordCount } = label;
  const text = LABEL_MARKERS[kind] + name;
  // A monospace digit is 0.6 em wide. Equal widths line the bars up.
  const countWidth = formatNumber(maxRecordCount).length * getTextStyle('numeric').fontSize * 0.62;
  return (
    <Touchable
      aria-label={`${text}, ${formatCount(recordCount, 'record')}`}
      onPress={() => showTimeline({ [kind]: name })}
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      <ThemedText variant="rowTitle" color="link" numberOfLines={2} style={styles.name}>
        {text}
      </ThemedText>
      <ProgressBar
        fraction={recordCount / maxRecordCount}
        color={colors.axis}
        hasTrack={false}
        style={styles.bar}
      />
      <ThemedText
        variant="numeric"
        color="textSecondary"
        style={[styles.count, { minWidth: Math.max(countWidth, spacing.xl) }]}
      >
        {formatNumber(recordCount)}
      </ThemedText>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  name: { flex: 2 },
  bar: { flex: 1 },
  count: { textAlign: 'right' },
});
