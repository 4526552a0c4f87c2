import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/primitives/themed-text';
import { TYPE_BADGE_SIZE } from '@/components/primitives/type-badge';
import { radii, SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const DOT_SIZE = 10;
const HEADER_PADDING = spacing.sm + 2;

interface AxisRowProps {
  /** Sits on the axis. */
  marker: ReactNode;
  /** The distance from the row's top to the marker. */
  markerOffset: number;
  children: ReactNode;
}

/** A row on the time axis, with the screen margins. Adjacent rows join their lines. */
export function AxisRow({ marker, markerOffset, children }: AxisRowProps): ReactElement {
  const lineColor = { backgroundColor: useTheme().colors.axis };
  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        <View style={[styles.line, lineColor, { height: markerOffset - spacing.xs }]} />
        {marker}
        <View style={[styles.line, lineColor, styles.content]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface AxisHeaderProps {
  title: string;
  detail?: string;
}

/** A heading on the axis, such as `TODAY  SUN 10 JAN`. */
export function AxisHeader({ title, detail }: AxisHeaderProps): ReactElement {
  const { colors, getTextStyle } = useTheme();
  return (
    <AxisRow
      marker={<View style={[styles.dot, { backgroundColor: colors.textSecondary }]} />}
      markerOffset={HEADER_PADDING + (getTextStyle('label').lineHeight - DOT_SIZE) / 2}
    >
      <View accessible role="heading" style={styles.header}>
        <ThemedText variant="label">{title}</ThemedText>
        {detail !== undefined && (
          <ThemedText variant="label" color="textSecondary">
            {detail}
          </ThemedText>
        )}
      </View>
    </AxisRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm + 2, paddingHorizontal: SCREEN_MARGIN },
  axis: { width: TYPE_BADGE_SIZE, alignItems: 'center', gap: spacing.xs },
  line: { width: 2 },
  content: { flex: 1 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm + 2,
    paddingVertical: HEADER_PADDING,
  },
});
