import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { useTextScale } from '@/hooks/use-text-scale';
import { useTheme } from '@/hooks/use-theme';
import { getMonthTime, getYear, type MonthKey } from '@/lib/calendar/months';

// The window widths, at the default text size, at which each form fits beside the controls.
const MIN_LONG_NAME_WIDTH = 390;
const MIN_DISPLAY_WIDTH = 300;

interface MonthTitleProps {
  month: MonthKey;
  onPress(): void;
}

export function MonthTitle({ month, onPress }: MonthTitleProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useDateFormatter();
  const scaledWidth = useWindowDimensions().width / useTextScale();
  const monthForm = scaledWidth >= MIN_LONG_NAME_WIDTH ? 'long' : 'short';
  const title = formatter.format(getMonthTime(month), { month: monthForm, year: 'numeric' });
  // The locale decides where the year stands, and may write it in other digits.
  const year = String(getYear(month));
  const [textBefore, textAfter] = title.split(year);

  return (
    <Touchable
      aria-label={`${title}, choose month and year`}
      onPress={onPress}
      style={styles.title}
    >
      <ThemedText
        variant={scaledWidth >= MIN_DISPLAY_WIDTH ? 'display' : 'title'}
        style={styles.text}
      >
        {textBefore}
        {textAfter !== undefined && <Text style={{ color: colors.textSecondary }}>{year}</Text>}
        {textAfter}
      </ThemedText>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs / 2,
    marginRight: -spacing.xs,
  },
  text: { flexShrink: 1 },
});
