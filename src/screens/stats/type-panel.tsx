import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { ProgressBar } from '@/components/primitives/progress-bar';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { TYPE_ICONS } from '@/constants/type-icons';
import { useShowTimeline } from '@/hooks/use-show-timeline';
import { useTextScale } from '@/hooks/use-text-scale';
import { useTheme } from '@/hooks/use-theme';
import { formatCount, formatNumber } from '@/lib/format-quantity';
import { TYPE_NAMES } from '@/lib/records/display-names';
import { formatPercentage, type TypeCount } from '@/lib/stats/type-counts';

import { StatsPanel } from './stats-panel';

// Widths at the default text size. In a narrower window the bar moves below its row.
const MIN_INLINE_BAR_WINDOW_WIDTH = 330;
const NAME_WIDTH = 92;
const DIGIT_WIDTH = 8;
const PERCENTAGE_LENGTH = 4;

interface TypePanelProps {
  typeCounts: TypeCount[];
}

export function TypePanel({ typeCounts }: TypePanelProps): ReactElement {
  const { typeColors } = useTheme();
  const showTimeline = useShowTimeline();
  const textScale = useTextScale();
  const isBarInline = useWindowDimensions().width / textScale >= MIN_INLINE_BAR_WINDOW_WIDTH;
  const totalCount = typeCounts.reduce((sum, { recordCount }) => sum + recordCount, 0);
  const maxCount = Math.max(1, ...typeCounts.map(({ recordCount }) => recordCount));
  const nameSize = isBarInline ? { minWidth: NAME_WIDTH * textScale } : styles.fill;
  const countSize = { minWidth: formatNumber(maxCount).length * DIGIT_WIDTH * textScale };
  const percentageSize = { minWidth: PERCENTAGE_LENGTH * DIGIT_WIDTH * textScale };

  function renderRow({ type, recordCount, percentage }: TypeCount): ReactElement {
    const share = formatPercentage(percentage);
    const bar = (
      <ProgressBar
        fraction={recordCount / maxCount}
        color={typeColors[type].fill}
        hasTrack={recordCount === 0}
        style={isBarInline && styles.fill}
      />
    );
    return (
      <Touchable
        key={type}
        aria-label={`${TYPE_NAMES[type]}, ${formatNumber(recordCount)}, ${share} of all records`}
        accessibilityHint="Shows these records in the Timeline"
        onPress={() => showTimeline({ type })}
        style={styles.item}
      >
        <View style={styles.row}>
          <Icon name={TYPE_ICONS[type]} size={18} color={typeColors[type].foreground} />
          <ThemedText variant="control" style={nameSize}>
            {TYPE_NAMES[type]}
          </ThemedText>
          {isBarInline && bar}
          <ThemedText variant="numeric" style={[styles.number, countSize]}>
            {formatNumber(recordCount)}
          </ThemedText>
          <ThemedText
            variant="numeric"
            color="textSecondary"
            style={[styles.number, percentageSize]}
          >
            {share}
          </ThemedText>
        </View>
        {!isBarInline && bar}
      </Touchable>
    );
  }

  return (
    <StatsPanel title={`By type · ${formatCount(totalCount, 'record')}`}>
      <View style={styles.items}>{typeCounts.map(renderRow)}</View>
    </StatsPanel>
  );
}

const styles = StyleSheet.create({
  items: { marginVertical: -spacing.xs },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs + 2,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  number: { textAlign: 'right' },
});
