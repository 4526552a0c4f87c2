import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Surface } from '@/components/primitives/surface';

export interface PanelPieceProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One of the list rows that together look like a single panel. */
export function PanelPiece({
  isFirst,
  isLast,
  children,
}: PanelPieceProps & { children: ReactNode }): ReactElement {
  return (
    <Surface style={[styles.piece, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  piece: { overflow: 'hidden' },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
