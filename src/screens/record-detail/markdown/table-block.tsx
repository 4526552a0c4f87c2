import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { fontFamilies, spacing } from '@/constants/theme';
import { useTextScale } from '@/hooks/use-text-scale';
import { useTheme } from '@/hooks/use-theme';
import type { TableRow } from '@/lib/markdown/blocks/types';

import { InlineMarkdown } from './inline-markdown';
import { PanelPiece, type PanelPieceProps } from './panel-piece';

const MIN_COLUMN_WIDTH = 104;

interface TableBlockProps extends PanelPieceProps {
  rows: TableRow[];
}

/** Columns have equal widths, so the pieces of a long table line up. A wide table scrolls. */
export function TableBlock({ rows, isFirst, isLast }: TableBlockProps): ReactElement {
  const { colors } = useTheme();
  const width = (rows[0]?.cells.length ?? 1) * MIN_COLUMN_WIDTH * useTextScale();
  return (
    <PanelPiece isFirst={isFirst} isLast={isLast}>
      <ScrollView
        horizontal
        tabIndex={0}
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.grow}
      >
        <View role="table" style={[styles.grow, { width }]}>
          {rows.map(({ cells, isHeader }, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              style={[styles.row, isHeader && { backgroundColor: colors.controlBackground }]}
            >
              {cells.map(({ tokens, alignment }, columnIndex) => (
                <View
                  key={columnIndex}
                  role={isHeader ? 'columnheader' : 'cell'}
                  style={styles.cell}
                >
                  <InlineMarkdown
                    selectable
                    tokens={tokens}
                    variant="secondary"
                    isBold={isHeader}
                    style={[{ textAlign: alignment }, isHeader && styles.headerText]}
                  />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </PanelPiece>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  cell: { flex: 1, padding: spacing.sm },
  headerText: { fontFamily: fontFamilies.bold },
});
