import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { ThemedText } from './themed-text';

interface SectionLabelProps {
  text: string;
}

/** The heading above a `Surface`. */
export function SectionLabel({ text }: SectionLabelProps): ReactElement {
  return (
    <ThemedText role="heading" variant="label" color="textSecondary" style={styles.label}>
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
