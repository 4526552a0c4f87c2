import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AxisRow } from '@/components/composites/axis-row';
import { Icon } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { formatNumber } from '@/lib/format-quantity';

const ICON_SIZE = 18;

interface UpcomingRowProps {
  recordCount: number;
  isExpanded: boolean;
  onPress(): void;
}

export function UpcomingRow({ recordCount, isExpanded, onPress }: UpcomingRowProps): ReactElement {
  return (
    <AxisRow
      marker={<Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={ICON_SIZE} />}
      markerOffset={(MIN_TOUCH_SIZE - ICON_SIZE) / 2}
    >
      <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
        <ThemedText variant="control" color="textSecondary">
          {isExpanded ? 'Show fewer upcoming' : `Show ${formatNumber(recordCount)} more upcoming`}
        </ThemedText>
      </Touchable>
    </AxisRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
