import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';

import { PanelPiece, type PanelPieceProps } from './panel-piece';

interface CodeBlockProps extends PanelPieceProps {
  text: string;
}

export function CodeBlock({ text, isFirst, isLast }: CodeBlockProps): ReactElement {
  return (
    <PanelPiece isFirst={isFirst} isLast={isLast}>
      <ThemedText
        selectable
        variant="numeric"
        style={[styles.code, isFirst && styles.first, isLast && styles.last]}
      >
        {text}
      </ThemedText>
    </PanelPiece>
  );
}

const styles = StyleSheet.create({
  code: { paddingHorizontal: spacing.lg },
  first: { paddingTop: spacing.md },
  last: { paddingBottom: spacing.md },
});
