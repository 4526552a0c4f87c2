import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AxisRow } from '@/components/composites/axis-row';
import { Icon } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useToday } from '@/hooks/use-dates';
import { useLiveQuery } from '@/hooks/use-live-query';
import { formatCount } from '@/lib/format-quantity';
import { useCountOnThisDayQuery } from '@/store/calendar-queries';

const ICON_SIZE = 18;

/** Leads to the records from today's date in earlier years, if there are any. */
export function OnThisDayRow(): ReactElement | null {
  const today = useToday();
  const navigation = useAppNavigation();
  const { currentData: recordCount } = useLiveQuery(useCountOnThisDayQuery(today));
  if (!recordCount) return null;

  function openCalendar(): void {
    navigation.navigate('Tabs', { screen: 'Calendar', params: { onThisDay: today } });
  }

  return (
    <AxisRow
      marker={<Icon name="sparkles-outline" size={ICON_SIZE} />}
      markerOffset={(MIN_TOUCH_SIZE - ICON_SIZE) / 2}
    >
      <Touchable onPress={openCalendar} style={styles.row}>
        <ThemedText variant="control" color="textSecondary" style={styles.text}>
          On this day · {formatCount(recordCount, 'earlier record')}
        </ThemedText>
        <Icon name="chevron-forward" size={16} />
      </Touchable>
    </AxisRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
