import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/primitives/themed-text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Gutter } from '@/lib/markdown/blocks/types';

import { MARKER_COLUMN_WIDTH, MarkerColumn } from '../marker-column';

// Deep nesting must leave room for the text on a narrow screen.
const MAX_GUTTER_COUNT = 6;
const FULL_WIDTH_INDENT_COUNT = 3;

interface BlockGuttersProps {
  gutters: Gutter[];
  /** The space above the block. A quote's line runs through it, except at the quote's start. */
  gap: number;
  firstLineOffset: number;
}

/** The quote lines, list markers and indentation beside a block. `TaskRow` draws the checkbox. */
export function BlockGutters({ gutters, gap, firstLineOffset }: BlockGuttersProps): ReactElement {
  const { colors } = useTheme();

  function renderGutter(gutter: Gutter, index: number): ReactElement | null {
    switch (gutter.type) {
      case 'quote': {
        const lineStyle = { marginTop: gutter.isFirst ? gap : 0, backgroundColor: colors.axis };
        return <View key={index} style={[styles.quoteLine, lineStyle]} />;
      }
      case 'indent': {
        const width = index < FULL_WIDTH_INDENT_COUNT ? MARKER_COLUMN_WIDTH : spacing.sm;
        return <View key={index} style={{ width }} />;
      }
      case 'bullet':
      case 'number':
        return (
          <View key={index} style={{ paddingTop: gap + firstLineOffset }}>
            <MarkerColumn>
              {gutter.type === 'number' ? (
                <ThemedText color="textSecondary">{gutter.text}</ThemedText>
              ) : (
                <View style={[styles.bullet, { backgroundColor: colors.textSecondary }]} />
              )}
            </MarkerColumn>
          </View>
        );
      case 'checkbox':
        return null;
    }
  }

  return <>{gutters.slice(-MAX_GUTTER_COUNT).map(renderGutter)}</>;
}

const styles = StyleSheet.create({
  quoteLine: { width: 3, marginRight: spacing.md },
  bullet: { width: 5, height: 5, borderRadius: radii.pill },
});
