import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export const MARKER_COLUMN_WIDTH = spacing.xxxl;

interface MarkerColumnProps {
  children: ReactNode;
}

/** Centers a bullet, number or check mark on the first line of the body text beside it. */
export function MarkerColumn({ children }: MarkerColumnProps): ReactElement {
  const { lineHeight } = useTheme().getTextStyle('body');
  const { fontScale: systemFontScale } = useWindowDimensions();
  return (
    <View style={[styles.column, { minHeight: lineHeight * systemFontScale }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  column: {
    minWidth: MARKER_COLUMN_WIDTH,
    paddingRight: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
