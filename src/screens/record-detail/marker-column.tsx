import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, textVariants } from '@/constants/theme';
import { useTextScale } from '@/hooks/use-text-scale';

export const MARKER_COLUMN_WIDTH = spacing.xxxl;

interface MarkerColumnProps {
  children: ReactNode;
}

/** Centers a bullet, number or check mark on the first line of the body text beside it. */
export function MarkerColumn({ children }: MarkerColumnProps): ReactElement {
  const minHeight = textVariants.body.lineHeight * useTextScale();
  return <View style={[styles.column, { minHeight }]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    minWidth: MARKER_COLUMN_WIDTH,
    paddingRight: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
