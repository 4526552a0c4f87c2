import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  hasTrack?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: show the value as text with it. */
export function ProgressBar({
  fraction,
  color,
  hasTrack = true,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, hasTrack && { backgroundColor: colors.controlBackground }, style]}>
      {fraction > 0 && (
        <View
          style={[styles.bar, styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
  fill: { minWidth: 6, maxWidth: '100%' },
});
